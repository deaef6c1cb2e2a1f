export { ProductPicker as default } from '@/ui/radar/ProductPicker';
