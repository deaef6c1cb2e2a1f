export { SharePage as default } from '@/ui/share/SharePage';
