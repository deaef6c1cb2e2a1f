import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { type LayerId, selectIsLayerActive, setLayerEnabled } from '@/state/layers';

import { Toggle } from '../primitives/Toggle';

export function LayerToggle({ id, label }: { id: LayerId; label: string }) {
  const dispatch = useAppDispatch();
  const isActive = useAppSelector((state) => selectIsLayerActive(state, id));
  return (
    <Toggle
      label={label}
      value={isActive}
      onChange={(isEnabled) => dispatch(setLayerEnabled({ id, isEnabled }))}
    />
  );
}
