import { z } from 'zod';

import { PRODUCT_CODES, type ProductCode } from '../radar/products';

const LINK_BASE = 'couplet://radar';
const MAX_TILT_DEG = 90;

/** What a link opens. Without `timeMs` it opens live data. */
export interface RadarLink {
  siteId: string;
  productCode: ProductCode;
  tilt: number | null;
  timeMs: number | null;
}

const TILT_MESSAGE = 'The link’s tilt isn’t an angle in degrees.';
const SITE_MESSAGE = 'The link doesn’t name a radar.';
const PRODUCT_MESSAGE = 'The link names a product that Couplet doesn’t have.';

const PARAMETER_SCHEMA = z.object({
  site: z.string(SITE_MESSAGE).min(1, SITE_MESSAGE),
  product: z
    .string(PRODUCT_MESSAGE)
    .toUpperCase()
    .pipe(z.enum(PRODUCT_CODES, PRODUCT_MESSAGE))
    .default('REF'),
  tilt: z.coerce.number(TILT_MESSAGE).min(-1, TILT_MESSAGE).max(MAX_TILT_DEG, TILT_MESSAGE).optional(),
  time: z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'The link’s time isn’t a date and time such as 2013-05-20T20:16Z.',
    )
    .optional(),
});

/** Returns the link, or the message for its first invalid parameter. */
export function parseRadarLink(parameters: unknown): { link: RadarLink } | { error: string } {
  const result = PARAMETER_SCHEMA.safeParse(parameters);
  if (!result.success) return { error: result.error.issues[0]?.message ?? SITE_MESSAGE };
  const { site, product, tilt = null, time } = result.data;
  return { link: { siteId: site, productCode: product, tilt, timeMs: time ? Date.parse(time) : null } };
}

export function formatRadarLink({ siteId, productCode, tilt, timeMs }: RadarLink): string {
  const parameters = [
    `site=${siteId}`,
    `product=${productCode}`,
    tilt !== null && `tilt=${tilt}`,
    timeMs !== null && `time=${new Date(timeMs).toISOString().slice(0, 19)}Z`,
  ];
  return `${LINK_BASE}?${parameters.filter(Boolean).join('&')}`;
}
