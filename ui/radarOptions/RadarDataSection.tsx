import { LeafIcon } from 'phosphor-react-native/src/icons/Leaf';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsDataSaverOn } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Toggle } from '../primitives/Toggle';
import { ProviderRows } from './ProviderRows';

export function RadarDataSection() {
  const dispatch = useAppDispatch();
  const isDataSaverOn = useAppSelector(selectIsDataSaverOn);
  return (
    <>
      <Section title="Weak signal">
        <ListRow
          title="Data saver"
          subtitle="Smaller, coarser frames that keep the strongest values."
          icon={LeafIcon}
          control={
            <Toggle
              label="Data saver"
              value={isDataSaverOn}
              onChange={(isOn) => dispatch(updateRadarOptions({ isDataSaverOn: isOn }))}
            />
          }
        />
      </Section>
      <Section
        title="US radar provider"
        footer="If your provider fails or falls behind, another takes over. The map’s header names the one in use."
      >
        <ProviderRows />
      </Section>
    </>
  );
}
