import { HAZARD_NAMES, HAZARDS, PROBABILITY_STOPS } from '@/core/features/storms';
import { QUANTITIES } from '@/core/units';
import { selectHazard, updateFeatureOptions } from '@/state/features/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';

import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ColorLegend } from '../../primitives/ColorLegend';
import { Section } from '../../primitives/Section';
import { FeatureOptionsSheet } from '../FeatureOptionsSheet';

const HAZARD_OPTIONS = HAZARDS.map((value) => ({ value, label: HAZARD_NAMES[value] }));

export function ProbabilityOptions() {
  const dispatch = useAppDispatch();
  return (
    <FeatureOptionsSheet
      id="probability"
      legend={<ColorLegend stops={PROBABILITY_STOPS} unit={QUANTITIES.percentage.metric} />}
    >
      <Section>
        <ChoiceRow
          label="Hazard"
          subtitle="Chance in the next hour. Guidance, not a warning."
          options={HAZARD_OPTIONS}
          value={useAppSelector(selectHazard)}
          onChange={(hazard) => dispatch(updateFeatureOptions({ hazard }))}
        />
      </Section>
    </FeatureOptionsSheet>
  );
}
