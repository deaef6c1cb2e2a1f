import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { selectSelectedPosition } from '@/state/features/selection';
import type { FeatureLayerId } from '@/state/features/windowQuery';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';
import { updateSettings } from '@/state/settings';
import { FeatureReadouts } from '@/ui/features/FeatureReadouts';
import { LightningOptions } from '@/ui/features/lightning/LightningOptions';
import { StrikeSheet } from '@/ui/features/lightning/StrikeSheet';
import { ObservationOptions } from '@/ui/features/observation/ObservationOptions';
import { StationSheet } from '@/ui/features/observation/StationSheet';
import { StormSheet } from '@/ui/features/probability/StormSheet';

import { createFakeServices } from '../../support/fakeServices';
import {
  CENTER,
  createMetadata,
  createReport,
  createStorm,
  createStormBody,
  createStrikeBody,
  NOW_MS,
  VIEWPORT,
} from '../../support/featureResponses';
import { renderScreen } from '../../support/renderScreen';
import { getLayerPath } from '../../support/startFeatureLayer';

const OBSERVATIONS = { ...createMetadata(), features: [createReport(8)] };

async function renderWithLayer(element: ReactElement, id: FeatureLayerId, data: object) {
  const services = { ...createFakeServices({ tier: 2 }), getTime: () => NOW_MS };
  services.server.handlers.set(getLayerPath(id), () => ({ data }));
  const { store } = await renderScreen(element, services);
  await act(async () => {
    store.dispatch(updateSettings({ units: 'imperial' }));
    store.dispatch(setViewport(VIEWPORT));
    store.dispatch(setLayerEnabled({ id, isEnabled: true }));
    await jest.advanceTimersByTimeAsync(500);
  });
  return store;
}

test('a station shows its decoded and raw report with the age', async () => {
  await renderWithLayer(<StationSheet reportId="KOKC-8" />, 'observation', OBSERVATIONS);
  expect(screen.getByTestId('stat-Wind')).toHaveTextContent('WindSSE 23 mph');
  expect(screen.getByText('Thunderstorm with light rain')).toBeOnTheScreen();
  expect(screen.getByText(/^METAR KOKC 202052Z/)).toBeOnTheScreen();
  expect(screen.getByText('8 min ago')).toBeOnTheScreen();
});

test('an open station is marked on the map', async () => {
  const store = await renderWithLayer(<StationSheet reportId="KOKC-8" />, 'observation', OBSERVATIONS);
  expect(selectSelectedPosition(store.getState())).toEqual(CENTER);
});

test('a link to an unknown report says that it is gone', async () => {
  await renderWithLayer(<StationSheet reportId="KOKC-500" />, 'observation', OBSERVATIONS);
  expect(screen.getByText('No longer on the map')).toBeOnTheScreen();
});

test('the station legend follows the units', async () => {
  const store = await renderWithLayer(<ObservationOptions />, 'observation', OBSERVATIONS);
  act(() => void store.dispatch(updateSettings({ units: 'metric' })));
  expect(screen.getByText('25.7 m/s')).toBeOnTheScreen();
});

test('a storm shows its hazards, trend and predictors', async () => {
  const body = createStormBody([createStorm(21, 30), createStorm(1, 85)]);
  await renderWithLayer(<StormSheet outlineId="7-1" />, 'probability', body);
  expect(screen.getByTestId('hazard-Tornado')).toHaveTextContent('Tornado0%');
  expect(screen.getByText('Up from 30% to 85% in 20 min')).toBeOnTheScreen();
  expect(screen.getByTestId('stat-Max hail size')).toHaveTextContent('Max hail size2.00 in');
});

test('a stroke from a ground network shows its current and polarity', async () => {
  const strike = { ...CENTER, timeMs: NOW_MS, peakKA: -24.4 };
  await renderWithLayer(<StrikeSheet strike={strike} />, 'lightning', createStrikeBody([0]));
  expect(screen.getByText('Peak current 24 kA')).toBeOnTheScreen();
  expect(screen.getByText('Negative polarity')).toBeOnTheScreen();
});

test('the options name a source that has stopped', async () => {
  const metadata = createMetadata(undefined, { unavailableSources: ['GOES-West'] });
  await renderWithLayer(<LightningOptions />, 'lightning', createStrikeBody([], metadata));
  expect(screen.getByText('No current data from GOES-West')).toBeOnTheScreen();
});

test('a longer strike history changes the count in the Inspector', async () => {
  const screens = (
    <>
      <LightningOptions />
      <FeatureReadouts position={CENTER} />
    </>
  );
  await renderWithLayer(screens, 'lightning', createStrikeBody([25, 20, 1]));
  fireEvent.press(screen.getByText('30 min'));
  expect(screen.getByText('3 strikes')).toBeOnTheScreen();
});

test('the Inspector never reports "No strikes" outside the coverage', async () => {
  const metadata = createMetadata(undefined, { coverage: [[-130, 20, -99, 55]] });
  await renderWithLayer(<FeatureReadouts position={CENTER} />, 'lightning', createStrikeBody([], metadata));
  expect(screen.getByTestId('layer-readout-lightning')).toHaveTextContent(
    'LightningNot available in this area',
  );
});
