export { AccountPage as default } from '@/ui/account/AccountPage';
