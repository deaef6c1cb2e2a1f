import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Tier } from '@/core/billing/entitlement';
import type { Schemas } from '@/services/api/types';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';
import { updateSettings } from '@/state/settings';
import { GridOptionsSheet } from '@/ui/grids/options/GridOptionsSheet';

import { createGridLayer, createGridServices, NOW_MS, VIEWPORT } from '../../support/gridLayers';
import { advanceTime, renderScreen } from '../../support/renderScreen';

async function renderOptions(layer: Schemas['GridLayer'], tier: Tier = 2, failingPrefix = '/none') {
  const server = createGridServices([layer], tier);
  server.failures.set(failingPrefix, { status: 502 });
  const services = { ...server.services, getTime: () => NOW_MS };
  const { store } = await renderScreen(<GridOptionsSheet kind={layer.kind} />, services);
  act(() => {
    store.dispatch(updateSettings({ units: 'imperial' }));
    store.dispatch(setViewport(VIEWPORT));
    store.dispatch(setLayerEnabled({ id: layer.kind, isEnabled: true }));
  });
  await advanceTime();
  return server;
}

test('a run that replaces an incomplete one says so', async () => {
  const layer = createGridLayer('model', 'wind', [0, -60]);
  await renderOptions({
    ...layer,
    forecast: { ...layer.forecast!, incompleteRunTime: '2026-05-20T22:00:00Z' },
  });

  expect(screen.getByText('22Z run incomplete, showing 21Z')).toBeOnTheScreen();
});

test('the legend of a contour has the thresholds of the chosen units', async () => {
  const contourLevels: Schemas['ContourLevel'][] = [
    { value: 20, level: 20, unit: 'mm' },
    { value: 25.4, level: 1, unit: 'in' },
  ];
  await renderOptions(createGridLayer('contour', 'hail-size', [2], { contourLevels }));

  expect(screen.getByLabelText('Legend, 1 in')).toBeOnTheScreen();
});

test('Retry loads a failed layer at once', async () => {
  const { failures } = await renderOptions(
    createGridLayer('mosaic', 'composite-reflectivity', [2]),
    2,
    '/tiles',
  );
  failures.clear();
  fireEvent.press(screen.getByText('Retry'));
  await advanceTime();

  expect(screen.getByText(/· 2 min ago$/)).toBeOnTheScreen();
});

test('the options of a locked layer make no request', async () => {
  const { getPaths } = await renderOptions(createGridLayer('satellite', 'infrared', [2]), 1);

  expect(getPaths('/layer')).toEqual([]);
});
