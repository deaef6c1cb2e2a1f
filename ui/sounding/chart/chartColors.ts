import { use } from 'react';

import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS } from '@/theme/tokens';

const LIGHT_COLORS = {
  ...COLORS.light,
  grid: '#12233F1F',
  dryAdiabat: '#B9752A52',
  moistAdiabat: '#2E7FB84D',
  mixingRatio: '#1B7F4559',
  temperature: '#D3262B',
  dewpoint: '#12813F',
  cape: '#F59B1E4D',
  cin: '#2F7FE066',
  hailZone: '#7B5BE614',
  hailKey: '#7B5BE640',
  helicity: '#0C6F9F24',
  windTo1Km: '#B81FA0',
  windTo3Km: '#D3262B',
  windTo6Km: '#12813F',
  windTo10Km: '#9A6A00',
};

export type ChartColors = typeof LIGHT_COLORS;
export type ChartColor = keyof ChartColors;

const DARK_COLORS: ChartColors = {
  ...COLORS.dark,
  grid: '#FFFFFF21',
  dryAdiabat: '#E8B07042',
  moistAdiabat: '#6FB9EC45',
  mixingRatio: '#4ADE8052',
  temperature: '#FF6B6B',
  dewpoint: '#4ADE80',
  cape: '#FF954F80',
  cin: '#4D9DFF80',
  hailZone: '#A98FFF1C',
  hailKey: '#A98FFF4D',
  helicity: '#55B9EC30',
  windTo1Km: '#F07BE0',
  windTo3Km: '#FF6B6B',
  windTo6Km: '#4ADE80',
  windTo10Km: '#FFD83D',
};

export function useChartColors(): ChartColors {
  return use(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
