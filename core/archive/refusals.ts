import { type ProductCode, PRODUCTS } from '../radar/products';
import { formatSiteId } from '../sites/sites';
import { formatTime, formatUtcDate } from '../time';

interface DatedSite {
  id: string;
  country: string;
  validFrom: string | null;
  validUntil: string | null;
}

const REFUSAL_CODES = [
  'future_date',
  'before_site_opened',
  'after_site_closed',
  'beyond_archive_depth',
  'product_not_recorded',
  'empty_window',
  'unreadable_volume',
] as const;

/** The server's error codes for an archive request that a retry cannot help. */
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export interface Refusal {
  title: string;
  message: string;
}

export const isRefusalCode = (code: string | null | undefined): code is RefusalCode =>
  REFUSAL_CODES.some((refusalCode) => refusalCode === code);

/** The refusals that the device can determine without a request. */
export function findRefusalCode(site: DatedSite, timeMs: number, nowMs: number): RefusalCode | null {
  const date = formatUtcDate(timeMs);
  if (timeMs > nowMs) return 'future_date';
  if (site.validFrom !== null && date < site.validFrom) return 'before_site_opened';
  return site.validUntil !== null && date > site.validUntil ? 'after_site_closed' : null;
}

// A site's dates are bounds: for some, only the year is known.
const formatDate = (date: string | null) => date && formatTime(date, 'utc', 'date');

export function describeRefusal(code: RefusalCode, site: DatedSite, productCode: ProductCode): Refusal {
  const siteLabel = formatSiteId(site.id);
  const refusals: Record<RefusalCode, Refusal> = {
    future_date: { title: 'That time is in the future', message: 'Choose an earlier date or time.' },
    before_site_opened: {
      title: `${siteLabel} didn’t exist yet`,
      message: `It has no scans before ${formatDate(site.validFrom) ?? 'it opened'}. Choose a later date or another radar.`,
    },
    after_site_closed: {
      title: `${siteLabel} had closed by then`,
      message: `It has no scans after ${formatDate(site.validUntil) ?? 'it closed'}. Choose an earlier date or another radar.`,
    },
    beyond_archive_depth: {
      title: 'The archive doesn’t go back that far',
      message:
        site.country === 'US'
          ? 'It has 30 years of base products, such as reflectivity and velocity, and 6 years of the others.'
          : 'It has the last 30 days for radars outside the US.',
    },
    product_not_recorded: {
      title: `No ${PRODUCTS[productCode].name.toLowerCase()} on this date`,
      message: `${siteLabel} didn’t record it then.`,
    },
    empty_window: {
      title: 'No scans in this period',
      message: `${siteLabel} has none on record. Try an earlier or later period, or another radar.`,
    },
    unreadable_volume: {
      title: 'These scans can’t be read',
      message: 'Every file of this period is damaged. Try an earlier or later period.',
    },
  };
  return refusals[code];
}
