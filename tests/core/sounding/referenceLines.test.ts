import type { SeriesPoint } from '@/core/sounding/profile';
import {
  createDryAdiabat,
  createMoistAdiabat,
  getMixingRatioDewpointC,
} from '@/core/sounding/referenceLines';

const getValue = (line: SeriesPoint[], pressureHpa: number) =>
  line.find((point) => point.pressureHpa === pressureHpa)!.value;

// The expected values are MetPy's dry_lapse, moist_lapse and dewpoint.
test('a dry adiabat agrees with MetPy', () => {
  expect(getValue(createDryAdiabat(20), 500)).toBeCloseTo(-32.67, 1);
});

test('a moist adiabat agrees with MetPy within 0.5 °C at 200 hPa', () => {
  expect(getValue(createMoistAdiabat(24), 200)).toBeCloseTo(-50.77, 0);
});

test('a mixing ratio line agrees with MetPy', () => {
  expect(getMixingRatioDewpointC(8, 850)).toBeCloseTo(8.1, 1);
});
