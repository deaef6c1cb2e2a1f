import { formatSiteId } from '../sites/sites';
import { formatAge } from '../time';
import { convertToDisplay, formatCount, formatNumber, QUANTITIES, type UnitSystem } from '../units';
import { hasTilts, type ProductCode, PRODUCTS } from './products';

const DIRECTIONS = ['north', 'northeast', 'east', 'southeast', 'south', 'southwest', 'west', 'northwest'];
const DISTANCE_UNIT_NAMES = { metric: 'kilometer', imperial: 'mile' };

interface SpokenScan {
  scanTime: string;
  tilt: number;
  isRawVelocity: boolean;
}

interface RadarSummary {
  site: { id: string; name: string };
  productCode: ProductCode;
  scan: SpokenScan | undefined;
  isStale: boolean;
}

interface WarningSummary {
  alert: { title: string };
  distanceM: number;
  /** Null when the warning covers the origin. */
  bearingDeg: number | null;
  origin: 'user' | 'radar';
}

export function describeRadar({ site, productCode, scan, isStale }: RadarSummary, nowMs: number): string {
  const subject = `${formatSiteId(site.id)}, ${site.name}. ${PRODUCTS[productCode].name}`;
  if (!scan) return `${subject}, no data.`;
  const phrases = [
    subject,
    scan.isRawVelocity && 'raw',
    hasTilts(productCode) && `${formatNumber(scan.tilt, 1)} degree tilt`,
    `scanned ${formatAge(scan.scanTime, nowMs)}`,
    isStale && 'out of date',
  ];
  return `${phrases.filter(Boolean).join(', ')}.`;
}

function describeDistance(distanceM: number, units: UnitSystem): string {
  const distance = convertToDisplay(distanceM, QUANTITIES.distance[units]);
  const unitName = DISTANCE_UNIT_NAMES[units];
  if (distance < 1) return `less than 1 ${unitName}`;
  return formatCount(Math.round(distance), unitName);
}

export function describeNearestWarning(warning: WarningSummary, units: UnitSystem): string {
  const { alert, distanceM, bearingDeg, origin } = warning;
  if (bearingDeg === null) return `${alert.title} at ${origin === 'user' ? 'your location' : 'the radar'}.`;
  const direction = DIRECTIONS[Math.round(bearingDeg / 45) % DIRECTIONS.length];
  const offset = `${describeDistance(distanceM, units)} ${direction}`;
  return `Nearest warning: ${alert.title}, ${offset} of ${origin === 'user' ? 'you' : 'the radar'}.`;
}
