import { router } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';

import { formatSiteId } from '@/core/sites/sites';
import { formatAge } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectReplacementSite, selectSiteOutage } from '@/state/sites/availability';
import { type RadarSite, setSite } from '@/state/sites/slice';
import type { RootState } from '@/state/store';

import { Banner } from '../primitives/Banner';

function selectLastDataAge(state: RootState): string | null {
  const lastDataTime = selectSiteOutage(state)?.lastDataTime;
  return lastDataTime ? formatAge(lastDataTime, selectNow(state)) : null;
}

/** Says that `site` delivers no data, and offers the radar with the lowest beam over the same area. */
export function SiteDownBanner({ site, isFeedOff }: { site: RadarSite; isFeedOff: boolean }) {
  const dispatch = useAppDispatch();
  const replacement = useAppSelector(selectReplacementSite);
  const isKnownOutage = useAppSelector(selectSiteOutage) !== undefined;
  const lastDataAge = useAppSelector(selectLastDataAge);
  const siteLabel = formatSiteId(site.id);
  const downTitle = isKnownOutage ? `${siteLabel} is down` : `No recent data from ${siteLabel}`;
  const sentences = [
    isFeedOff && 'This service doesn’t carry its licensed feed.',
    lastDataAge && `Last scan ${lastDataAge}.`,
    replacement
      ? `${formatSiteId(replacement.id)} has the lowest beam here.`
      : 'No other radar covers this area.',
  ];
  return (
    <Banner
      icon={BroadcastIcon}
      title={isFeedOff ? `${siteLabel} is unavailable` : downTitle}
      message={sentences.filter(Boolean).join(' ')}
      action={
        replacement
          ? { label: `Use ${formatSiteId(replacement.id)}`, onPress: () => dispatch(setSite(replacement.id)) }
          : { label: 'Radars', onPress: () => router.push('/sites') }
      }
    />
  );
}
