import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectMinReflectivityDbz } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';

import { ChoiceRow } from '../primitives/ChoiceRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';

const THRESHOLDS = [
  { value: null, label: 'Off' },
  ...[15, 20, 25, 30, 40].map((value) => ({ value, label: String(value) })),
];

export function WeakEchoSheet() {
  const dispatch = useAppDispatch();
  const thresholdDbz = useAppSelector(selectMinReflectivityDbz);
  return (
    <Sheet title="Weak-echo filter" subtitle="For reflectivity and composite reflectivity">
      <Section footer="Clears insects and clutter, but can also hide gust fronts and snow. The Inspector still reads every gate.">
        <ChoiceRow
          label="Hide echoes below (dBZ)"
          options={THRESHOLDS}
          value={thresholdDbz}
          onChange={(minReflectivityDbz) => dispatch(updateRadarOptions({ minReflectivityDbz }))}
        />
      </Section>
    </Sheet>
  );
}
