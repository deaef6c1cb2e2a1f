import type { AlertFields } from './types';

const CASING_COLOR = '#05080F';

export interface HazardColors {
  /** For the map, and for icons on a dark surface. */
  outline: string;
  /** For icons on a light surface. Has a contrast of at least 4.5 with white. */
  dark: string;
}

const EMERGENCY_COLORS: HazardColors = { outline: '#FF4FD8', dark: '#B0128F' };
const PHENOMENON_COLORS: Record<AlertFields['phenomenon'], HazardColors> = {
  tornado: { outline: '#FF3B3B', dark: '#C62B2B' },
  extremeWind: { outline: '#FFB3C1', dark: '#A8385A' },
  thunderstorm: { outline: '#FFD83D', dark: '#8F6A00' },
  flashFlood: { outline: '#2EE66B', dark: '#1B7F45' },
  snowSquall: { outline: '#5FE3F5', dark: '#0B7285' },
  marine: { outline: '#FF9A3D', dark: '#B35400' },
  hurricane: { outline: '#B07CFF', dark: '#6D35C9' },
  stormSurge: { outline: '#5C8DFF', dark: '#2B55C7' },
  tropicalStorm: { outline: '#2FD6B5', dark: '#0A7A66' },
  other: { outline: '#E8EDF5', dark: '#51657F' },
};

export function getHazardColors({ phenomenon, threatLevel, hazards }: AlertFields): HazardColors {
  // Canada's red level is not a tornado emergency.
  const isEmergency = phenomenon === 'tornado' && threatLevel === 3 && !hazards.riskColor;
  return isEmergency ? EMERGENCY_COLORS : PHENOMENON_COLORS[phenomenon];
}

/** The background of a warning's icon and banner. Darkened yellow is brown, so yellow stays light. */
export function getHazardSurface(alert: AlertFields): { color: string; isLight: boolean } {
  const isLight = alert.phenomenon === 'thunderstorm';
  return { color: getHazardColors(alert)[isLight ? 'outline' : 'dark'], isLight };
}

export interface Stroke {
  color: string;
  width: number;
  isDashed?: boolean;
}

function getWarningStrokes(alert: AlertFields, color: string): Stroke[] {
  const createOutline = (width: number) => [
    { color: CASING_COLOR, width: width + 2.4 },
    { color, width },
  ];
  if (alert.threatLevel === 0) return createOutline(2.6);
  if (alert.threatLevel < 3) {
    return [...createOutline(3.8), { color: CASING_COLOR, width: 1.2, isDashed: alert.threatLevel === 1 }];
  }
  return [...createOutline(5), { color: CASING_COLOR, width: 1.4 }];
}

/** From bottom to top. No alert is filled: a watch can cover the screen, and would tint the radar's colours. */
export function getOutlineStrokes(alert: AlertFields): Stroke[] {
  const color = getHazardColors(alert).outline;
  if (alert.kind === 'warning') return getWarningStrokes(alert, color);
  const isRaised = alert.threatLevel > 0;
  const width = isRaised ? 2 : 1.2;
  return [
    { color: `${color}24`, width: width + 8 },
    { color: `${CASING_COLOR}80`, width: width + 1.2 },
    { color, width, isDashed: isRaised },
  ];
}
