import { type FormattedValue, formatValue, QUANTITIES, type UnitSystem } from '../units';

/** Most important first. Each `path` is stroked in a square of 24 units. */
export const REPORT_SYMBOLS = {
  tornado: { name: 'Tornado', color: '#FF5A5A', path: 'M5 6h14M7 10h11M10 14h7M10 18h3' },
  waterspout: {
    name: 'Waterspout',
    color: '#FF9ECF',
    path: 'M6 5h12M8 9h8M10 13h4M5 18.5q2.3-3 4.7 0t4.7 0t4.7 0',
  },
  funnelCloud: { name: 'Funnel cloud', color: '#FFB067', path: 'M4 7h16M5 7q7 2 7 11q0-9 7-11' },
  hail: {
    name: 'Hail',
    color: '#5BE584',
    path: 'M11 7.5a1 1 0 1 0 2 0a1 1 0 1 0-2 0M6.5 15a1 1 0 1 0 2 0a1 1 0 1 0-2 0M15.5 15a1 1 0 1 0 2 0a1 1 0 1 0-2 0',
  },
  windDamage: {
    name: 'Wind damage',
    color: '#B9A2FF',
    path: 'M5 11l7-6.5l7 6.5v8H5zM13 10l-2.5 3.5l3 1.5l-2 4',
  },
  windGust: {
    name: 'Wind gust',
    color: '#6FB8FF',
    path: 'M4 10h9a2.5 2.5 0 1 0-2.3-3.5M4 14h13a2.5 2.5 0 1 1-2.3 3.5',
  },
  flood: {
    name: 'Flood',
    color: '#3FDDC8',
    path: 'M5 9q2.3-3 4.7 0t4.7 0t4.7 0M5 15q2.3-3 4.7 0t4.7 0t4.7 0',
  },
  fire: { name: 'Wildfire', color: '#FF8A4C', path: 'M13 4q0 4 3 7a5.3 5.3 0 1 1-8.5 0l2.5 2q0-5 3-9z' },
  lightning: { name: 'Lightning', color: '#FFE066', path: 'M14 4l-7 8h10l-7 8' },
  ice: { name: 'Ice or sleet', color: '#F3B8F3', path: 'M12 5l6 7l-6 7l-6-7z' },
  snow: { name: 'Snow', color: '#DCE6F5', path: 'M12 5v14M6 8.5l12 7M6 15.5l12-7' },
  rain: { name: 'Rain', color: '#A9E4F5', path: 'M12 4.5l4.3 7a5 5 0 1 1-8.6 0z' },
  other: { name: 'Other', color: '#C3CCD9', path: 'M12 6v7M12 17.5v0.5' },
};
export type ReportType = keyof typeof REPORT_SYMBOLS;

export const REPORT_TYPES = Object.keys(REPORT_SYMBOLS) as ReportType[];
export const SYMBOL_BOX_SIZE = 24;
export const SYMBOL_STROKE_WIDTH = 2.3;
export const SYMBOL_STROKE_COLOR = '#0A111E';

interface Magnitude {
  sizeMm: number | null;
  speedMps: number | null;
  magnitudeText: string | null;
}

export function formatMagnitude(report: Magnitude, units: UnitSystem): FormattedValue | null {
  if (report.sizeMm !== null) return formatValue(report.sizeMm, QUANTITIES.depth[units]);
  if (report.speedMps !== null) return formatValue(report.speedMps, QUANTITIES.speed[units]);
  return report.magnitudeText === null ? null : { value: report.magnitudeText, unit: '' };
}

/** Gives an empty string for a report without a magnitude. */
export function formatMagnitudeText(report: Magnitude, units: UnitSystem): string {
  const magnitude = formatMagnitude(report, units);
  return magnitude ? `${magnitude.value} ${magnitude.unit}`.trim() : '';
}

/** Orders by type, and then by magnitude, most important first. */
export function compareImportance(
  first: Magnitude & { type: ReportType },
  second: Magnitude & { type: ReportType },
): number {
  const getAmount = (report: Magnitude) => report.sizeMm ?? report.speedMps ?? 0;
  return (
    REPORT_TYPES.indexOf(first.type) - REPORT_TYPES.indexOf(second.type) ||
    getAmount(second) - getAmount(first)
  );
}
