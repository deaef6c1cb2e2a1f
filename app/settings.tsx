export { SettingsPage as default } from '@/ui/settings/SettingsPage';
