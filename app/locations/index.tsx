export { LocationsPage as default } from '@/ui/savedLocations/LocationsPage';
