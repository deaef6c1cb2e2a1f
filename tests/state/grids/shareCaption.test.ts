import { selectGridCaptions } from '@/state/share';

import { createGridLayer, startGridStore } from '../../support/gridLayers';

jest.useFakeTimers();

test('the shared image names only the gridded layers that are drawn, with their time', async () => {
  const { store, enable } = await startGridStore([createGridLayer('satellite', 'infrared', [2])]);
  await enable('satellite');
  await enable('contour');
  expect(selectGridCaptions(store.getState())).toEqual([expect.stringMatching(/^Infrared · .+ · .*\d:\d\d/)]);
});
