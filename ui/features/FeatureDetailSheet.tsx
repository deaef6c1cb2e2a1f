import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { formatAgeOrDate } from '@/core/layers/status';
import { formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import type { WindowLayerId } from '@/state/features/windowQuery';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

import { returnToMap, Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { FeatureGate } from '../store/FeatureGate';
import { useDataCredit } from './hooks';
import { useMapSelection } from './useMapSelection';

interface FeatureDetailSheetProps {
  id: WindowLayerId;
  title: string;
  /** Undefined when the item is no longer among the layer's data. */
  item: (LatLon & { timeMs: number }) | undefined;
  leading?: ReactNode;
  ringRadiusPt?: number;
  children: ReactNode;
}

export function ItemTime({ timeMs }: { timeMs: number }) {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const age = useAppSelector((state) => formatAgeOrDate(timeMs, selectNow(state), timeDisplay));
  return (
    <>
      {formatTime(timeMs, timeDisplay)} · <Text variant="captionStrong">{age}</Text>
    </>
  );
}

/** The sheet that a tap on a station, a storm, a strike, a report or a discussion opens. */
export function FeatureDetailSheet({
  id,
  title,
  item,
  leading,
  ringRadiusPt,
  children,
}: FeatureDetailSheetProps) {
  const credit = useDataCredit(id);
  useMapSelection(item, ringRadiusPt);
  return (
    <Sheet title={title} leading={leading} subtitle={item && <ItemTime timeMs={item.timeMs} />} isPartial>
      <FeatureGate feature={id}>
        {!item ? (
          <StateView
            icon={ClockCounterClockwiseIcon}
            title="No longer on the map"
            message="Newer data has replaced it. Tap the map again for the latest."
            action={{ label: 'Back to the map', onPress: returnToMap }}
          />
        ) : (
          <>
            {children}
            <Text variant="caption" color="textSecondary">
              {credit}
            </Text>
          </>
        )}
      </FeatureGate>
    </Sheet>
  );
}
