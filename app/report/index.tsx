export { TypePage as default } from '@/ui/reports/form/TypePage';
