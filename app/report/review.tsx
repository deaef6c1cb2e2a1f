export { ReviewPage as default } from '@/ui/reports/form/ReviewPage';
