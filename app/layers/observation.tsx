export { ObservationOptions as default } from '@/ui/features/observation/ObservationOptions';
