import fc from 'fast-check';

import { getTargetCamera, zoomAroundPoint } from '@/core/geo/camera';
import { getBearingDeg, getDestination, getDistanceM, normalizeLongitude } from '@/core/geo/greatCircle';
import { MAX_ZOOM, MIN_ZOOM, projectPosition, toMercator, unprojectPoint } from '@/core/geo/mercator';
import { getSnappedBbox } from '@/core/geo/tiles';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const positions = fc.record({ lat: between(-70, 70), lon: between(-180, 180) });
const points = fc.record({ x: between(0, 390), y: between(0, 844) });
const viewports = fc
  .tuple(positions, between(MIN_ZOOM + 2, MAX_ZOOM))
  .map(([center, zoom]) => ({ ...toMercator(center), zoom, width: 390, height: 844 }));

describe('for any position', () => {
  test('a destination lies at its distance and bearing', () => {
    fc.assert(
      fc.property(positions, between(0, 360), between(100, 1_000_000), (origin, bearingDeg, distanceM) => {
        const destination = getDestination(origin, bearingDeg, distanceM);
        expect(getDistanceM(origin, destination)).toBeCloseTo(distanceM, 1);
        expect(normalizeLongitude(getBearingDeg(origin, destination) - bearingDeg)).toBeCloseTo(0, 3);
      }),
    );
  });

  test('distances obey the triangle inequality', () => {
    fc.assert(
      fc.property(positions, positions, positions, (first, second, third) => {
        const detourM = getDistanceM(first, second) + getDistanceM(second, third);
        expect(getDistanceM(first, third)).toBeLessThanOrEqual(detourM + 1);
      }),
    );
  });
});

describe('for any viewport', () => {
  test('projection reverses unprojection', () => {
    fc.assert(
      fc.property(viewports, points, (viewport, point) => {
        const { x, y } = projectPosition(viewport, unprojectPoint(viewport, point));
        expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.01);
      }),
    );
  });

  test('a pinch keeps its focus in place', () => {
    fc.assert(
      fc.property(viewports, points, between(MIN_ZOOM + 2, MAX_ZOOM), (viewport, focus, zoom) => {
        const zoomed = { ...viewport, ...zoomAroundPoint(viewport, focus, zoom) };
        const { x, y } = projectPosition(zoomed, unprojectPoint(viewport, focus));
        expect(Math.hypot(x - focus.x, y - focus.y)).toBeLessThan(0.01);
      }),
    );
  });

  test('fitting two positions shows both', () => {
    const insets = { top: 10, right: 10, bottom: 10, left: 10 };
    fc.assert(
      fc.property(
        viewports,
        positions,
        between(0, 360),
        between(0, 500_000),
        (viewport, first, ...offset) => {
          const targets = [first, getDestination(first, ...offset)];
          const fitted = { ...viewport, ...getTargetCamera({ positions: targets }, viewport, insets) };
          for (const { x, y } of targets.map((target) => projectPosition(fitted, target))) {
            expect([x >= 0 && x <= viewport.width, y >= 0 && y <= viewport.height]).toEqual([true, true]);
          }
        },
      ),
    );
  });

  test('the snapped bbox contains every visible point', () => {
    fc.assert(
      fc.property(viewports, points, (viewport, point) => {
        const [west, south, east, north] = getSnappedBbox(viewport).split(',').map(Number) as [
          number,
          number,
          number,
          number,
        ];
        const { lat, lon } = unprojectPoint(viewport, point);
        const getOffset = (edge: number) => (edge - west + 360 + 1e-9) % 360;
        expect([lat >= south && lat <= north, getOffset(lon) <= getOffset(east) + 1e-6]).toEqual([
          true,
          true,
        ]);
      }),
    );
  });
});
