export { NotFoundPage as default } from '@/ui/root/NotFoundPage';
