import type { AlertFields } from './types';

export const CASING_COLOR = '#05080F';

export interface HazardColors {
  /** For the map, and for icons on a dark surface. */
  outline: string;
  /** Has a contrast of at least 4.5 with white. */
  fill: string;
}

const EMERGENCY_COLORS: HazardColors = { outline: '#FF4FD8', fill: '#B0128F' };
const PHENOMENON_COLORS: Record<AlertFields['phenomenon'], HazardColors> = {
  tornado: { outline: '#FF3B3B', fill: '#C62B2B' },
  extremeWind: { outline: '#FFB3C1', fill: '#A8385A' },
  thunderstorm: { outline: '#FFD83D', fill: '#8F6A00' },
  flashFlood: { outline: '#2EE66B', fill: '#1B7F45' },
  snowSquall: { outline: '#5FE3F5', fill: '#0B7285' },
  marine: { outline: '#FF9A3D', fill: '#B35400' },
  hurricane: { outline: '#B07CFF', fill: '#6D35C9' },
  stormSurge: { outline: '#5C8DFF', fill: '#2B55C7' },
  tropicalStorm: { outline: '#2FD6B5', fill: '#0A7A66' },
  other: { outline: '#E8EDF5', fill: '#51657F' },
};

export function getHazardColors({ phenomenon, threatLevel }: AlertFields): HazardColors {
  return phenomenon === 'tornado' && threatLevel === 3 ? EMERGENCY_COLORS : PHENOMENON_COLORS[phenomenon];
}

export interface Stroke {
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface OutlineStyle {
  fillColor: string | null;
  /** From bottom to top. */
  strokes: Stroke[];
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

export function getOutlineStyle(alert: AlertFields): OutlineStyle {
  const color = getHazardColors(alert).outline;
  if (alert.kind === 'warning') return { fillColor: null, strokes: getWarningStrokes(alert, color) };
  const isRaised = alert.threatLevel > 0;
  const width = isRaised ? 2 : 1.2;
  return {
    fillColor: `${color}${isRaised ? '1F' : '0F'}`,
    strokes: [
      { color: `${CASING_COLOR}80`, width: width + 1.2 },
      { color, width, isDashed: isRaised },
    ],
  };
}
