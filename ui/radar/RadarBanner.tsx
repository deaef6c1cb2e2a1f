import { router } from 'expo-router';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';

import { PRODUCTS } from '@/core/radar/products';
import { formatSiteId } from '@/core/sites/sites';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectDisplayedScan, selectProductCode, selectRadarProblem } from '@/state/radar/selectors';
import { retryRadar } from '@/state/radar/slice';
import { selectSite } from '@/state/sites/slice';

import { Banner } from '../primitives/Banner';
import { SiteDownBanner } from './SiteDownBanner';

/** Says why the radar is not current, and what to do about it. */
export function RadarBanner() {
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectSite);
  const problem = useAppSelector(selectRadarProblem);
  const product = PRODUCTS[useAppSelector(selectProductCode)];
  const hasFrame = useAppSelector((state) => selectDisplayedScan(state) !== undefined);
  if (!site || !problem) return null;
  if (problem === 'noRecentData' || problem === 'feedOff') {
    return <SiteDownBanner site={site} isFeedOff={problem === 'feedOff'} />;
  }
  if (problem === 'missingProduct') {
    return (
      <Banner
        icon={ProhibitIcon}
        title={`${formatSiteId(site.id)} has no ${product.name.toLowerCase()}`}
        action={{ label: 'Products', onPress: () => router.push('/products') }}
      />
    );
  }
  const frameText = hasFrame ? 'Showing saved frames.' : 'No saved frames.';
  return (
    <Banner
      icon={CloudSlashIcon}
      title="Offline"
      message={problem === 'offline' ? frameText : `Radar service is down. ${frameText}`}
      action={{ label: 'Retry', onPress: () => dispatch(retryRadar()) }}
    />
  );
}
