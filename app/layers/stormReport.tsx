export { StormReportOptions as default } from '@/ui/text/stormReport/StormReportOptions';
