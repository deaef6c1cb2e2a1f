export { ReportLayout as default } from '@/ui/reports/form/ReportLayout';
