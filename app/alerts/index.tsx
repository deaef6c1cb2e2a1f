export { AlertListSheet as default } from '@/ui/alerts/AlertListSheet';
