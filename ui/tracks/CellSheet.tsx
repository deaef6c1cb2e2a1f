import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { useMemo } from 'react';

import { formatAge, formatTime } from '@/core/time';
import { getPathOrigins } from '@/core/tracks/towns';
import { selectMapClock } from '@/state/radar/frameTime';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { chooseTrack, startMeasuring } from '@/state/tracks/distance';
import type { StormCell } from '@/state/tracks/endpoint';
import { selectCell, selectTrackHistory } from '@/state/tracks/selectors';

import { useMapSelection } from '../features/useMapSelection';
import { IconButton } from '../primitives/IconButton';
import { returnToMap, Sheet } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { CellAttributes } from './CellAttributes';
import { TownList } from './TownList';

function CellDetails({ cell }: { cell: StormCell }) {
  const dispatch = useAppDispatch();
  const provider = useAppSelector((state) => selectTrackHistory(state)?.provider);
  const time = formatTime(cell.timeMs, useAppSelector(selectTimeDisplay));
  const age = useAppSelector((state) => formatAge(cell.timeMs, selectMapClock(state)));
  const origins = useMemo(() => getPathOrigins(cell), [cell]);
  useMapSelection(cell);
  const measureFromCell = () => {
    dispatch(startMeasuring());
    dispatch(chooseTrack(cell));
    returnToMap();
  };
  return (
    <Sheet
      isPartial
      title={`Storm cell ${cell.cellId}`}
      subtitle={`${time} · ${age}`}
      trailing={<IconButton icon={RulerIcon} label="Measure from this cell" onPress={measureFromCell} />}
    >
      <CellAttributes cell={cell} />
      {origins.length > 0 && <TownList origins={origins} />}
      <Text variant="caption" color="textSecondary">
        Detected automatically by the radar; this is not a warning. Data: {provider}
      </Text>
    </Sheet>
  );
}

export function CellSheet({ trackId }: { trackId: string | undefined }) {
  const cell = useAppSelector((state) => selectCell(state, trackId));
  if (cell) return <CellDetails cell={cell} />;
  return (
    <Sheet title="Storm cell">
      <StateView
        icon={ClockCounterClockwiseIcon}
        title="This track is out of date"
        message="Tap the storm on the map for its latest track."
        action={{ label: 'Back to the map', onPress: returnToMap }}
      />
    </Sheet>
  );
}
