import { GRID_KINDS } from '@/core/grids/kinds';
import {
  selectGridOptions,
  selectProductId,
  setArchiveTime,
  setGridProduct,
  setModel,
  updateFieldOptions,
} from '@/state/grids/options';
import { selectIsLayerActive } from '@/state/layers';
import { type AppStore, createStore } from '@/state/store';

import { NOW_MS, startGridStore } from '../../support/gridLayers';

jest.useFakeTimers();

const getActiveKinds = (store: AppStore) =>
  GRID_KINDS.filter((kind) => selectIsLayerActive(store.getState(), kind));

async function startIsolinesOverSatellite() {
  const context = await startGridStore([]);
  await context.dispatch(setGridProduct({ kind: 'model', productId: 'pressure' }));
  await context.dispatch(updateFieldOptions({ kind: 'model', display: 'isolines' }));
  for (const kind of ['satellite', 'model', 'contour'] as const) await context.enable(kind);
  return context;
}

test.each([
  ['satellite', 'mosaic'],
  ['analysis', 'satellite'],
] as const)('the fill %s is switched off by the fill %s', async (first, second) => {
  const { store, enable } = await startGridStore([]);
  await enable(first);
  await enable(second);
  expect(getActiveKinds(store)).toEqual([second]);
});

test('isolines and contours can be on together with a fill', async () => {
  const { store } = await startIsolinesOverSatellite();
  expect(getActiveKinds(store)).toEqual(['satellite', 'model', 'contour']);
});

test('choosing a product without isolines replaces the fill', async () => {
  const { store, dispatch } = await startIsolinesOverSatellite();
  await dispatch(setGridProduct({ kind: 'model', productId: 'simulated-reflectivity' }));
  expect(getActiveKinds(store)).toEqual(['model', 'contour']);
});

test.each([
  ['wind', 'wind'],
  ['cape', 'mucape'],
  ['updraft-helicity', 'temperature'],
] as const)('a change to ECMWF turns the product %s into %s', async (productId, expectedId) => {
  const { store, dispatch } = await startGridStore([]);
  await dispatch(setGridProduct({ kind: 'model', productId }));
  await dispatch(setModel({ id: 'ecmwf', productIds: ['temperature', 'wind', 'mucape'] }));
  expect(selectProductId(store.getState(), 'model')).toBe(expectedId);
});

test('a restart keeps the options and returns to the present', async () => {
  const { services, dispatch } = await startGridStore([]);
  await dispatch(setModel({ id: 'gfs', productIds: ['wind'] }));
  await dispatch(updateFieldOptions({ kind: 'model', display: 'isolines', hasBarbs: false }));
  await dispatch(setArchiveTime(NOW_MS));
  expect(selectGridOptions((await createStore(services)).getState())).toMatchObject({
    modelId: 'gfs',
    products: { model: 'wind' },
    fields: { model: { display: 'isolines', hasBarbs: false } },
    archiveTimeMs: null,
  });
});
