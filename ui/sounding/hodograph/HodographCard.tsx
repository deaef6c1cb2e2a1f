import { WindIcon } from 'phosphor-react-native/src/icons/Wind';

import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';

import { Card } from '../../primitives/Card';
import { StateView } from '../../primitives/StateView';
import { ChartFrame } from '../chart/ChartFrame';
import { CursorReadout } from '../chart/CursorReadout';
import { Legend, type LegendItem } from '../chart/Legend';
import { getMotion } from '../formatting';
import { getHodographValues } from '../readoutValues';
import { describeWinds } from '../summaries';
import { HEIGHT_BANDS } from './bands';
import { Hodograph, type HodographProps } from './Hodograph';

const BAND_ITEMS = HEIGHT_BANDS.map(({ bottomM, topM, color }): LegendItem => ({
  label: `${bottomM / 1000}–${topM / 1000} km`,
  color,
  shape: 'line',
}));

export function HodographCard(props: HodographProps) {
  const units = useAppSelector(selectUnits);
  const { sounding, previous, cursor } = props;
  if (!cursor.samples.some((sample) => sample.wind)) {
    return (
      <Card>
        <StateView
          icon={WindIcon}
          title="No winds in this sounding"
          message="The balloon reported no wind, so there is no hodograph, shear or helicity. Try another launch or a nearby station."
        />
      </Card>
    );
  }
  const legend = [...BAND_ITEMS];
  if (sounding.indices.srh0To3Km !== null)
    legend.push({ label: '0–3 km helicity', color: 'helicity', shape: 'area' });
  if (previous) legend.push({ label: 'Previous launch', color: 'textSecondary', shape: 'faintLine' });
  return (
    <Card>
      <CursorReadout
        title="Hodograph"
        cursor={cursor}
        getValues={(sample) => getHodographValues(sample, getMotion(sounding.indices, 'rightMover'), units)}
      />
      <ChartFrame heightRatio={0.85} testID="hodograph" summary={describeWinds(sounding, units)}>
        {(size) => <Hodograph size={size} {...props} />}
      </ChartFrame>
      <Legend items={legend} />
    </Card>
  );
}
