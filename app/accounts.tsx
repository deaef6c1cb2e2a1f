export { AccountsPage as default } from '@/ui/linkedAccounts/AccountsPage';
