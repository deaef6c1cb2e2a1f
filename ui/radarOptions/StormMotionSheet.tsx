import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import {
  DIRECTION_STEP_DEG,
  formatMotionDirection,
  type MotionVector,
  SPEED_STEP_MPS,
} from '@/core/radar/stormMotion';
import { formatValueWithUnit, QUANTITIES } from '@/core/units';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectAppliedMotion, selectManualMotion } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';
import { selectUnits } from '@/state/settings';

import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { Sheet } from '../primitives/Sheet';
import { Toggle } from '../primitives/Toggle';
import { SliderRow } from './SliderRow';
import { useMotionText } from './useMotionText';

const MAX_SLIDER_SPEED_MPS = 45;
/** Where the sliders start when no motion is known. */
const TYPICAL_MOTION: MotionVector = { fromDeg: 240, speedMps: 12 };

function MotionSliders({ motion }: { motion: MotionVector }) {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const updateMotion = (change: Partial<MotionVector>) =>
    dispatch(updateRadarOptions({ manualMotion: { ...motion, ...change } }));
  return (
    <>
      <SliderRow
        label="Moving from"
        valueText={formatMotionDirection(motion.fromDeg)}
        value={motion.fromDeg}
        min={0}
        max={360}
        step={DIRECTION_STEP_DEG}
        onChange={(fromDeg) => updateMotion({ fromDeg })}
      />
      <SliderRow
        label="Speed"
        valueText={formatValueWithUnit(motion.speedMps, QUANTITIES.speed[units])}
        value={motion.speedMps}
        min={0}
        max={MAX_SLIDER_SPEED_MPS}
        step={SPEED_STEP_MPS}
        onChange={(speedMps) => updateMotion({ speedMps })}
      />
    </>
  );
}

export function StormMotionSheet() {
  const dispatch = useAppDispatch();
  const manualMotion = useAppSelector(selectManualMotion);
  const { fromDeg, speedMps } = useAppSelector(selectAppliedMotion) ?? TYPICAL_MOTION;
  const { title, detail } = useMotionText();
  const setIsManual = (isManual: boolean) =>
    dispatch(updateRadarOptions({ manualMotion: isManual ? { fromDeg, speedMps } : null }));
  return (
    <Sheet title="Storm motion" subtitle="Subtracted from the velocity">
      <Section
        footer={manualMotion ? undefined : 'Taken from a warning in range, or else from the storm tracks.'}
      >
        {!manualMotion && <ListRow title={title} subtitle={detail} icon={NavigationArrowIcon} />}
        <ListRow
          title="Set by hand"
          control={<Toggle label="Set by hand" value={manualMotion !== null} onChange={setIsManual} />}
        />
        {manualMotion && <MotionSliders motion={manualMotion} />}
      </Section>
    </Sheet>
  );
}
