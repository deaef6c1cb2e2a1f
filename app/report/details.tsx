export { DetailsPage as default } from '@/ui/reports/form/DetailsPage';
