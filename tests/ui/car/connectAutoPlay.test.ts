import { HybridAutoPlay, MapTemplate, type MapTemplateConfig } from '@iternio/react-native-auto-play';

import type { CarServices } from '@/services/car/types';
import { connectAutoPlay } from '@/ui/car/connectAutoPlay';

import { createFakeServices } from '../../support/fakeServices';

const mockController = { pan: jest.fn(), zoom: jest.fn(), locate: jest.fn(), close: jest.fn() };

jest.mock('@iternio/react-native-auto-play', () => ({
  HybridAutoPlay: { addListener: jest.fn() },
  MapTemplate: jest.fn(() => ({ setRootTemplate: jest.fn() })),
}));
jest.mock('@/ui/car/openCarScreen', () => ({ openCarScreen: async () => mockController }));
jest.mock('@/ui/car/buttonImages', () => ({ BUTTON_IMAGES: {} }));

async function emitEvents(...eventNames: string[]) {
  connectAutoPlay(createFakeServices(), {} as CarServices);
  const listeners = Object.fromEntries(jest.mocked(HybridAutoPlay.addListener).mock.calls);
  for (const eventName of eventNames) listeners[eventName]!();
  await new Promise(setImmediate);
  return jest.mocked(MapTemplate).mock.calls[0]?.[0] as MapTemplateConfig;
}

it('offers the pan button without which Android Auto has no gestures', async () => {
  const { mapButtons } = await emitEvents('didConnect');
  expect(mapButtons?.map(({ type }) => type)).toContain('pan');
});

it('zooms one level for a pinch to half the size', async () => {
  const config = await emitEvents('didConnect');
  config.onDidUpdateZoomGestureWithCenter?.({ x: 0, y: 0 }, 0.5);
  expect(mockController.zoom).toHaveBeenCalledWith(-1);
});

it('ignores the negative scale that CarPlay derives from a fast pinch', async () => {
  const config = await emitEvents('didConnect');
  config.onDidUpdateZoomGestureWithCenter?.({ x: 0, y: 0 }, -0.2);
  expect(mockController.zoom).not.toHaveBeenCalled();
});

it('closes the screen when the car disconnects', async () => {
  await emitEvents('didConnect', 'didDisconnect');
  expect(mockController.close).toHaveBeenCalledTimes(1);
});

it('creates no template for a car that disconnects while the screen opens', async () => {
  await emitEvents('didConnect', 'didDisconnect');
  expect(MapTemplate).not.toHaveBeenCalled();
});
