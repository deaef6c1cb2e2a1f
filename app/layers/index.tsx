export { LayersSheet as default } from '@/ui/layers/LayersSheet';
