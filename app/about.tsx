export { AboutPage as default } from '@/ui/about/AboutPage';
