import { useState } from 'react';

import { formatRun } from '@/core/grids/frames';
import { formatTime } from '@/core/time';
import { MISSING_VALUE } from '@/core/units';
import { FRAME_SELECTORS, selectGridLayer } from '@/state/grids/frames';
import { selectGridOptions, setModelRun } from '@/state/grids/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { selectIsLayerActive } from '@/state/layers';
import { selectTimeDisplay } from '@/state/settings';

import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { GridTimeline, useHasTimeline } from '../GridTimeline';
import { describeIncompleteRun } from '../notices';

export function RunSection() {
  const dispatch = useAppDispatch();
  const { modelId, runTime } = useAppSelector(selectGridOptions);
  const isActive = useAppSelector((state) => selectIsLayerActive(state, 'model'));
  const forecast = useAppSelector((state) => selectGridLayer(state, 'model')?.forecast);
  const frame = useAppSelector(FRAME_SELECTORS.model.selectTargetFrame);
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const hasTimeline = useHasTimeline('model');
  // The runs stay listed while the chosen one loads or fails, so that the user can choose again.
  const [lastForecast, setLastForecast] = useState(forecast);
  if (forecast && forecast !== lastForecast) setLastForecast(forecast);

  const listedModelId = modelId ?? lastForecast?.model;
  const runs = lastForecast && lastForecast.model === listedModelId ? lastForecast.runs : [];
  if (!isActive || !listedModelId) return null;
  const options = [
    { value: null, label: 'Latest' },
    ...runs.map(({ time, isComplete }) => ({
      value: time,
      label: isComplete ? formatRun(time) : `${formatRun(time)} (incomplete)`,
    })),
  ];
  return (
    <Section>
      <ChoiceRow
        label="Run"
        subtitle={
          describeIncompleteRun(forecast) ??
          `Showing ${forecast ? formatRun(forecast.run.time) : MISSING_VALUE}`
        }
        options={options}
        value={runTime}
        onChange={(chosen) => dispatch(setModelRun({ modelId: listedModelId, runTime: chosen }))}
      />
      {hasTimeline && frame && (
        <ListRow
          title="Forecast hour"
          subtitle={`Valid ${formatTime(frame.timeMs, timeDisplay, 'weekdayTime')}`}
        >
          <GridTimeline kind="model" />
        </ListRow>
      )}
    </Section>
  );
}
