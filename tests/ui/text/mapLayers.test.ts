import { Skia } from '@shopify/react-native-skia';
import { router } from 'expo-router';

import { projectPosition } from '@/core/geo/mercator';
import { REPORT_SYMBOLS } from '@/core/text/stormReports';
import type { PaidLayerId } from '@/state/layers';
import type { MapLayerFactory } from '@/ui/map/mapLayer';
import { createMarkLayer } from '@/ui/text/markLayer';
import { placeMarks, selectMarkInput } from '@/ui/text/marks';
import { createOutlookFillLayer, createOutlookLineLayer } from '@/ui/text/outlook/outlookLayers';

import { CENTER, createMetadata, VIEWPORT } from '../../support/featureResponses';
import { loadTestTypefaces, renderPixels } from '../../support/skia';
import {
  createDiscussion,
  createOutlook,
  createOutlookBody,
  createStormReport,
  startTextLayer,
} from '../../support/textResponses';

jest.useFakeTimers();

const MIDDLE = projectPosition(VIEWPORT, CENTER);

async function startLayer(createLayer: MapLayerFactory, id: PaidLayerId, data: object) {
  const { store, services } = await startTextLayer(id, data);
  const layer = createLayer({ store, services, typefaces: loadTestTypefaces(), redraw: () => {} });
  const input = layer.selectInput(store.getState());
  return {
    marks: placeMarks(VIEWPORT, selectMarkInput(store.getState())),
    getPixel: renderPixels(VIEWPORT, (canvas) => layer.draw(canvas, VIEWPORT, input)),
    tap: (point: { x: number; y: number }) => layer.handleTap?.(point, VIEWPORT, input),
  };
}

const getLastRoute = () => jest.mocked(router.push).mock.lastCall?.[0];

test('hatching covers only the significant area', async () => {
  const body = createOutlookBody(createOutlook({ SIGN: 0.1 }));
  const { getPixel } = await startLayer(createOutlookFillLayer, 'outlook', body);
  const countPainted = (y: number) =>
    Array.from({ length: 18 }, (_, index) => getPixel(91 + index, y)[3]).filter(Boolean).length;
  expect(countPainted(MIDDLE.y)).toBeGreaterThan(0);
  expect(countPainted(MIDDLE.y)).toBeLessThan(12);
  expect(countPainted(5)).toBe(0);
});

test('a tap outside the risk areas is left to the layers below', async () => {
  const { tap } = await startLayer(
    createOutlookLineLayer,
    'outlook',
    createOutlookBody(createOutlook({ HIGH: 0.1 })),
  );
  expect([tap({ x: 2, y: 2 }), tap(MIDDLE)]).toEqual([false, true]);
});

test('the label of a discussion opens it', async () => {
  const body = { ...createMetadata(), features: [createDiscussion()] };
  const { marks, tap } = await startLayer(createMarkLayer, 'discussion', body);
  tap(marks.labels[0]!);
  expect(getLastRoute()).toMatchObject({
    pathname: '/features/discussion',
    params: { id: 'discussion-655' },
  });
});

test('a tornado hides a hail report at the same position', async () => {
  const features = [createStormReport(5), createStormReport(20, { type: 'tornado', sizeMm: null })];
  const { tap } = await startLayer(createMarkLayer, 'stormReport', { ...createMetadata(), features });
  tap(MIDDLE);
  expect(getLastRoute()).toMatchObject({ params: { id: 'tornado-20' } });
});

test('a report has the colour of its type', async () => {
  const body = { ...createMetadata(), features: [createStormReport(5)] };
  const { getPixel } = await startLayer(createMarkLayer, 'stormReport', body);
  expect(getPixel(MIDDLE.x + 8, MIDDLE.y)).toEqual([0x5b, 0xe5, 0x84, 255]);
});

test.each(Object.entries(REPORT_SYMBOLS))('the symbol for %s is a valid path', (_type, { path }) => {
  expect(Skia.Path.MakeFromSVGString(path)?.countPoints()).toBeGreaterThan(1);
});
