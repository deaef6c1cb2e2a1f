import type { ColorScheme } from '@/theme/tokens';

const DARK_COLORS = {
  land: '#0A111E',
  water: '#10233F',
  urban: '#141D2E',
  river: '#17335A',
  coast: '#6F9BCB',
  county: '#A3B4CA',
  border: '#DCE5F1',
  road: '#D9C7A3',
  halo: '#060B16E6',
  city: '#FFFFFF',
  town: '#DCE5F1',
  region: '#8799B3',
  shield: '#222B3B',
  shieldOutline: '#A99E88',
  shieldText: '#EFE6D2',
};

export type MapColors = typeof DARK_COLORS;

const LIGHT_COLORS: MapColors = {
  land: '#F5F1E8',
  water: '#C6DDEC',
  urban: '#EBE4D6',
  river: '#B2D0E5',
  coast: '#3F739C',
  county: '#3B4D66',
  border: '#2A3B55',
  road: '#8F6F35',
  halo: '#FFFDF8EB',
  city: '#0B1930',
  town: '#22344F',
  region: '#5A6C85',
  shield: '#FFFFFF',
  shieldOutline: '#6F6248',
  shieldText: '#2E2A20',
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = { dark: DARK_COLORS, light: LIGHT_COLORS };
