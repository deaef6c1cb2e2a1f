export { RadarDataSection } from './RadarDataSection';
