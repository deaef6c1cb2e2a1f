export { RadarPickerScreen as default } from '@/ui/sites/RadarPickerScreen';
