import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';

import { PRODUCTS } from '@/core/radar/products';
import { formatSiteId } from '@/core/sites/sites';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS } from '@/state/radar/selectors';
import { retryRadar } from '@/state/radar/slice';
import { selectSite } from '@/state/sites/slice';

import { RefusalBanner } from '../archive/RefusalBanner';
import { Banner } from '../primitives/Banner';
import { openProductPicker } from './navigation';
import { SiteDownBanner } from './SiteDownBanner';

/** Says why a pane's radar is not current, and what to do about it. */
export function RadarBanner({ paneIndex = 0 }: { paneIndex?: PaneIndex }) {
  const { selectRadarProblem, selectProductCode, selectDisplayedScan } = PANE_SELECTORS[paneIndex];
  const dispatch = useAppDispatch();
  const site = useAppSelector(selectSite);
  const problem = useAppSelector(selectRadarProblem);
  const isArchive = useAppSelector(selectIsArchive);
  const product = PRODUCTS[useAppSelector(selectProductCode)];
  const hasFrame = useAppSelector((state) => selectDisplayedScan(state) !== undefined);
  if (!site || !problem) return null;
  if (problem === 'refused') return <RefusalBanner site={site} paneIndex={paneIndex} />;
  if (problem === 'noRecentData' || problem === 'feedOff') {
    return <SiteDownBanner site={site} isFeedOff={problem === 'feedOff'} />;
  }
  if (problem === 'missingProduct') {
    return (
      <Banner
        icon={ProhibitIcon}
        title={`${formatSiteId(site.id)} has no ${product.name.toLowerCase()}`}
        action={{ label: 'Products', onPress: () => openProductPicker(paneIndex) }}
      />
    );
  }
  const serviceText = isArchive ? 'The archive isn’t responding.' : 'Radar service is down.';
  const frameText = hasFrame ? 'Showing saved frames.' : 'No saved frames.';
  return (
    <Banner
      icon={CloudSlashIcon}
      title="Offline"
      message={problem === 'offline' ? frameText : `${serviceText} ${frameText}`}
      action={{ label: 'Retry', onPress: () => dispatch(retryRadar()) }}
    />
  );
}
