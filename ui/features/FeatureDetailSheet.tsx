import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { formatAge, formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import type { FeatureLayerId } from '@/state/features/windowQuery';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';

import { returnToMap, Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { FeatureGate } from '../store/FeatureGate';
import { useDataCredit } from './hooks';
import { useMapSelection } from './useMapSelection';

interface FeatureDetailSheetProps {
  id: FeatureLayerId;
  title: string;
  /** Undefined when the item is no longer among the layer's data. */
  item: (LatLon & { timeMs: number }) | undefined;
  children: ReactNode;
}

function ItemTime({ timeMs }: { timeMs: number }) {
  const age = useAppSelector((state) => formatAge(timeMs, selectNow(state)));
  return (
    <>
      {formatTime(timeMs, useAppSelector(selectTimeDisplay))} · <Text variant="captionStrong">{age}</Text>
    </>
  );
}

/** The sheet that a tap on a station, a storm or a strike opens. */
export function FeatureDetailSheet({ id, title, item, children }: FeatureDetailSheetProps) {
  const credit = useDataCredit(id);
  useMapSelection(item);
  return (
    <Sheet title={title} subtitle={item && <ItemTime timeMs={item.timeMs} />} isPartial>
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
