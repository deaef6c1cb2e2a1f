export { TermsPage as default } from '@/ui/store/TermsPage';
