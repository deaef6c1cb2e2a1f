export { LightningOptions as default } from '@/ui/features/lightning/LightningOptions';
