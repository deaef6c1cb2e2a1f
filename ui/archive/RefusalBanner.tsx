import { router } from 'expo-router';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';

import { describeRefusal, isRefusalCode } from '@/core/archive/refusals';
import { useAppSelector } from '@/state/hooks';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS } from '@/state/radar/selectors';
import type { RadarSite } from '@/state/sites/slice';

import { Banner } from '../primitives/Banner';
import { openProductPicker } from '../radar/navigation';

/** Says why the archive has no frames for a pane. */
export function RefusalBanner({ site, paneIndex }: { site: RadarSite; paneIndex: PaneIndex }) {
  const { selectPollFailure, selectProductCode } = PANE_SELECTORS[paneIndex];
  const code = useAppSelector(selectPollFailure)?.code;
  const productCode = useAppSelector(selectProductCode);
  if (!isRefusalCode(code)) return null;
  const action =
    code === 'product_not_recorded'
      ? { label: 'Products', onPress: () => openProductPicker(paneIndex) }
      : { label: 'Change', onPress: () => router.push('/archive') };
  return <Banner icon={CalendarXIcon} {...describeRefusal(code, site, productCode)} action={action} />;
}
