export { StormMotionSheet as default } from '@/ui/radarOptions/StormMotionSheet';
