export { MoreSheet as default } from '@/ui/menu/MoreSheet';
