import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';
import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import { useAppSelector } from '@/state/hooks';
import {
  selectIsDataSaverOn,
  selectIsStormRelative,
  selectShouldSuggestDataSaver,
  selectWeakEchoThreshold,
} from '@/state/radarOptions/selectors';

import { MapChip } from '../primitives/MapChip';
import { useMotionText } from './useMotionText';

function StormMotionChip() {
  const { isKnown, ...text } = useMotionText();
  return (
    <MapChip
      icon={NavigationArrowIcon}
      href="/products/motion"
      tone={isKnown ? 'accent' : 'caution'}
      {...text}
    />
  );
}

/** Names each option that alters the radar image. */
export function RadarOptionChips() {
  const isStormRelative = useAppSelector(selectIsStormRelative);
  const thresholdDbz = useAppSelector(selectWeakEchoThreshold);
  const isDataSaverOn = useAppSelector(selectIsDataSaverOn);
  const shouldSuggestDataSaver = useAppSelector(selectShouldSuggestDataSaver);
  return (
    <>
      {isStormRelative && <StormMotionChip />}
      {thresholdDbz !== null && (
        <MapChip
          icon={FunnelIcon}
          title="Filter on"
          detail={`${thresholdDbz} dBZ and up`}
          href="/products/filter"
        />
      )}
      {isDataSaverOn && <MapChip icon={LeafIcon} title="Data saver" detail="Less detail" href="/settings" />}
      {shouldSuggestDataSaver && (
        <MapChip
          icon={LeafIcon}
          title="Slow connection"
          detail="Try the data saver"
          href="/settings"
          tone="caution"
        />
      )}
    </>
  );
}
