import { router } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';

import { useAppDispatch } from '@/state/hooks';
import { setPlaying } from '@/state/radar/slice';

import { ListRow } from '../primitives/ListRow';

export function ShareToolRow() {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title="Share image"
      subtitle="The map with its time and legend"
      icon={ExportIcon}
      onPress={() => {
        dispatch(setPlaying(false));
        router.replace('/share');
      }}
    />
  );
}
