import { formatLevel, type Isoline, isLevelDisplayed, placeLabels } from '@/core/grids/isolines';
import { PRODUCT_STYLES } from '@/core/grids/products';

const RECT = { x: 0, y: 0, width: 512, height: 512 };

function createHorizontalLine(value: number, y: number): Isoline {
  const coordinates = Float32Array.from({ length: 256 }, (_, index) => (index % 2 ? y : 2 * index));
  return { level: { value, level: value, unit: 'hPa' }, lines: [{ coordinates, length: 508 }] };
}

test.each([
  [{ value: 21.111, level: 70, unit: '°F' }, '70°'],
  [{ value: 38.1, level: 1.5, unit: 'in' }, '1.5 in'],
  [{ value: -50, level: -50, unit: 'J/kg' }, '−50'],
  [{ value: 10, level: 10, unit: '0.001/s' }, '0.010'],
])('the level %j is labelled %s', (level, expectedLabel) => {
  expect(formatLevel(level)).toBe(expectedLabel);
});

test('only the levels of the display unit are shown', () => {
  const levels = ['mm', 'in'].map((unit) => ({ value: 25, level: 1, unit }));
  const shown = levels.filter((level) => isLevelDisplayed(level, PRODUCT_STYLES['hail-size'], 'imperial'));
  expect(shown.map(({ unit }) => unit)).toEqual(['in']);
});

test('close lines are all labelled, without overlap', () => {
  const isolines = [createHorizontalLine(1000, 100), createHorizontalLine(1004, 105)];
  const labels = placeLabels([{ source: { z: 0, x: 0, y: 0, rect: RECT }, clip: RECT, isolines }], RECT);
  const xs = labels.map(({ x }) => x).sort((first, second) => first - second);
  expect(new Set(labels.map(({ level }) => level.value))).toEqual(new Set([1000, 1004]));
  expect(Math.min(...xs.slice(1).map((x, index) => x - xs[index]!))).toBeGreaterThanOrEqual(50);
});
