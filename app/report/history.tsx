export { HistoryPage as default } from '@/ui/reports/history/HistoryPage';
