import { selectStationProduct, type StationProduct, updateFeatureOptions } from '@/state/features/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import type { ChipOption } from '../../primitives/ChipGroup';
import { ChoiceRow } from '../../primitives/ChoiceRow';
import { Section } from '../../primitives/Section';
import { FeatureOptionsSheet } from '../FeatureOptionsSheet';
import { StationLegend } from './StationLegend';

const PRODUCTS: ChipOption<StationProduct>[] = [
  { value: 'plot', label: 'Full plot' },
  { value: 'temperature', label: 'Temp' },
  { value: 'dewpoint', label: 'Dewpoint' },
  { value: 'wind', label: 'Wind' },
];

export function ObservationOptions() {
  const dispatch = useAppDispatch();
  return (
    <FeatureOptionsSheet id="observation" legend={<StationLegend />}>
      <Section>
        <ChoiceRow
          label="Show"
          subtitle="Zoom in for more stations. Tap one for its report."
          options={PRODUCTS}
          value={useAppSelector(selectStationProduct)}
          onChange={(stationProduct) => dispatch(updateFeatureOptions({ stationProduct }))}
        />
      </Section>
    </FeatureOptionsSheet>
  );
}
