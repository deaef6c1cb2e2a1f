export { OutlookOptions as default } from '@/ui/text/outlook/OutlookOptions';
