export { PinPage as default } from '@/ui/reports/form/PinPage';
