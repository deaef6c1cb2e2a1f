import { createWindBarb } from '@/core/geo/windBarb';
import { MPS_PER_KNOT } from '@/core/units';

test('65 kt is one pennant, one feather and one half feather on the staff', () => {
  const { lines, pennants } = createWindBarb(65 * MPS_PER_KNOT, 0, 10);
  expect([pennants.length, lines.map(([, end]) => end.x)]).toEqual([1, [0, 4, 2]]);
});

test('the staff points to where the wind comes from', () => {
  expect(createWindBarb(10, 270, 10).lines[0]![1]).toEqual({ x: expect.closeTo(-10), y: expect.closeTo(0) });
});

test('a calm wind has no staff', () => {
  expect(createWindBarb(1, 90, 10).lines).toEqual([]);
});
