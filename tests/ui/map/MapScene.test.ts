import { selectMapStyle, updateSettings } from '@/state/settings';
import { createFillPaint } from '@/ui/map/drawing';
import type { MapLayer } from '@/ui/map/mapLayer';
import { MapScene, type SceneFrame } from '@/ui/map/MapScene';

import { loadTestTypefaces, renderPixels } from '../../support/skia';
import { startStore } from '../../support/startStore';

const VIEWPORT = { x: 0.5, y: 0.5, zoom: 5, width: 4, height: 4 };

jest.useFakeTimers();

function createLayer(color: string, overrides: Partial<MapLayer> = {}): MapLayer {
  return {
    selectInput: () => null,
    draw: jest.fn((canvas) => canvas.drawPaint(createFillPaint(color))),
    ...overrides,
  };
}

async function startScene(layers: MapLayer[]) {
  const { store, services } = await startStore();
  const frames: SceneFrame[] = [];
  const context = { store, services, typefaces: loadTestTypefaces() };
  const scene = new MapScene(
    layers.map((layer) => () => layer),
    context,
    (frame) => frames.push(frame),
  );
  scene.setViewport(VIEWPORT);
  jest.advanceTimersByTime(16);
  return { store, scene, frames };
}

test('a later layer is drawn over an earlier one', async () => {
  const { frames } = await startScene([createLayer('#FF0000'), createLayer('#0000FF')]);
  const getPixel = renderPixels(VIEWPORT, (canvas) => canvas.drawPicture(frames[0]!.picture));
  expect(getPixel(1, 1)).toEqual([0, 0, 255, 255]);
});

test('only the layer whose input changed is drawn again', async () => {
  const layers = [createLayer('#FF0000'), createLayer('#0000FF', { selectInput: selectMapStyle })];
  const { store } = await startScene(layers);
  store.dispatch(updateSettings({ mapStyle: 'light' }));
  jest.advanceTimersByTime(16);
  expect(layers.map((layer) => jest.mocked(layer.draw).mock.calls.length)).toEqual([1, 2]);
});

test('a tap that the top layer uses does not reach the layer below', async () => {
  const handleTap = jest.fn();
  const { scene } = await startScene([
    createLayer('red', { handleTap }),
    createLayer('blue', { handleTap: () => true }),
  ]);
  scene.handleTap({ x: 1, y: 1 }, VIEWPORT);
  expect(handleTap).not.toHaveBeenCalled();
});
