export { OfficePickerPage as default } from '@/ui/text/products/OfficePickerPage';
