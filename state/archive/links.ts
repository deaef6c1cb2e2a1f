import { parseRadarLink, type RadarLink } from '@/core/archive/links';
import { describeRefusal, findRefusalCode, type Refusal } from '@/core/archive/refusals';
import { formatSiteId } from '@/core/sites/sites';

import { selectNow } from '../device';
import { type RadarSite, selectSites } from '../sites/slice';
import type { RootState } from '../store';

const INVALID_LINK_TITLE = 'This link can’t be opened';
const MAX_QUOTED_ID_LENGTH = 12;

export type LinkTarget = { site: RadarSite; link: RadarLink } | { refusal: Refusal };

/** Checks the query parameters of a `couplet://radar` link against the site list and the clock. */
export function resolveRadarLink(state: RootState, parameters: unknown): LinkTarget {
  const result = parseRadarLink(parameters);
  if ('error' in result) return { refusal: { title: INVALID_LINK_TITLE, message: result.error } };
  const { link } = result;
  const siteLabel = formatSiteId(link.siteId);
  const site = selectSites(state).find(({ id }) => formatSiteId(id) === siteLabel);
  if (!site) {
    const message = `There is no radar called “${siteLabel.slice(0, MAX_QUOTED_ID_LENGTH)}”.`;
    return { refusal: { title: INVALID_LINK_TITLE, message } };
  }
  const refusalCode = findRefusalCode(site, link.timeMs ?? selectNow(state), selectNow(state));
  return refusalCode ? { refusal: describeRefusal(refusalCode, site, link.productCode) } : { site, link };
}
