import {
  createViewport,
  findNearestIndex,
  FULL_VIEWPORT,
  stackLabels,
  thinByScale,
  toPlotPoint,
} from '@/core/sounding/viewport';

const SIZE = { width: 300, height: 400 };

test('a zoom keeps the plot position under the fingers', () => {
  const focus = { x: 200, y: 300 };
  expect(toPlotPoint(createViewport(SIZE, 3, focus, focus), focus)).toEqual(focus);
});

test('a zoom out stops at the whole plot', () => {
  expect(createViewport(SIZE, 0.5, { x: 200, y: 300 }, { x: 10, y: 390 })).toEqual(FULL_VIEWPORT);
});

test('the nearest point skips positions without a value', () => {
  expect(findNearestIndex([{ x: 0, y: 0 }, null, { x: 0, y: 9 }], { x: 0, y: 5 })).toBe(2);
});

test('a crowded item appears only at a scale that separates it', () => {
  expect(thinByScale([{ y: 0 }, { y: 1 }, { y: 10 }, { y: 20 }], 15)).toEqual([
    { y: 0, minScale: 1 },
    { y: 20, minScale: 1 },
    { y: 10, minScale: 2 },
  ]);
});

test('the label of a coinciding level moves up', () => {
  expect(stackLabels([{ y: 300 }, { y: 300 }, { y: 100 }], 12).map((item) => item.labelOffset)).toEqual([
    0, -12, 0,
  ]);
});
