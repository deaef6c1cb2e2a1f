import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';

import { useAppDispatch } from '@/state/hooks';
import { startMeasuring } from '@/state/tracks/distance';

import { ListRow } from '../../primitives/ListRow';
import { returnToMap } from '../../primitives/Sheet';

export function DistanceToolRow() {
  const dispatch = useAppDispatch();
  const openTool = () => {
    dispatch(startMeasuring());
    returnToMap();
  };
  return (
    <ListRow
      title="Distance"
      subtitle="Distance, bearing and storm arrival time"
      icon={RulerIcon}
      onPress={openTool}
    />
  );
}
