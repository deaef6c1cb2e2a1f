import { getWorldSize, toMercator } from '@/core/geo/mercator';
import { CENTER_GRID_PT, getSharedViewport } from '@/core/share/viewport';

import { MOORE } from '../../support/alerts';

const VIEWPORT = { ...toMercator(MOORE), zoom: 8, width: 390, height: 844 };
const INSETS = { top: 60, right: 10, bottom: 220, left: 10 };

test('the image shows the part of the map that the controls leave free', () => {
  const shared = getSharedViewport(VIEWPORT, INSETS);

  expect(shared).toMatchObject({ width: 370, height: 564, zoom: 8 });
  expect(Math.abs((VIEWPORT.y - shared.y) * getWorldSize(8) - 80)).toBeLessThanOrEqual(CENTER_GRID_PT / 2);
});

test('maps centred a kilometre apart give the same image', () => {
  const shifted = { ...VIEWPORT, ...toMercator({ ...MOORE, lon: MOORE.lon + 0.01 }) };

  expect(getSharedViewport(shifted, INSETS)).toEqual(getSharedViewport(VIEWPORT, INSETS));
});
