import { HODOGRAPH_TOP_M } from '@/core/sounding/hodograph';

import type { ChartColor } from '../chart/chartColors';

export const HEIGHT_BANDS: { bottomM: number; topM: number; color: ChartColor }[] = [
  { bottomM: 0, topM: 1000, color: 'windTo1Km' },
  { bottomM: 1000, topM: 3000, color: 'windTo3Km' },
  { bottomM: 3000, topM: 6000, color: 'windTo6Km' },
  { bottomM: 6000, topM: HODOGRAPH_TOP_M, color: 'windTo10Km' },
];
