import { getTargetCamera, shiftCameraForInsets, zoomAroundPoint } from '@/core/geo/camera';
import { MAX_ZOOM, projectPosition, toMercator, unprojectPoint } from '@/core/geo/mercator';
import { getSnappedBbox } from '@/core/geo/tiles';

const SIZE = { width: 400, height: 800 };
const OKLAHOMA = { ...toMercator({ lat: 35.3, lon: -97.3 }), zoom: 8, ...SIZE };
const INSETS = { top: 100, right: 0, bottom: 300, left: 0 };

test.each([9.5, MAX_ZOOM + 3])('zooming to %d keeps the position under the focus', (zoom) => {
  const focus = { x: 50, y: 700 };
  const zoomed = { ...zoomAroundPoint(OKLAHOMA, focus, zoom), ...SIZE };
  const point = projectPosition(zoomed, unprojectPoint(OKLAHOMA, focus));
  expect(point).toEqual({ x: expect.closeTo(50), y: expect.closeTo(700) });
});

test('a target is centred in the area that the insets leave free', () => {
  const center = { lat: 41, lon: -93 };
  const viewport = { ...getTargetCamera({ center }, OKLAHOMA, INSETS), ...SIZE };
  expect(projectPosition(viewport, center)).toEqual({ x: expect.closeTo(200), y: expect.closeTo(300) });
});

test('the middle of the free area keeps its position when the insets change', () => {
  const position = unprojectPoint(OKLAHOMA, { x: 200, y: 300 });
  const camera = shiftCameraForInsets(OKLAHOMA, INSETS, { top: 0, right: 0, bottom: 0, left: 300 });
  const point = projectPosition({ ...camera, width: 800, height: 400 }, position);
  expect(point).toEqual({ x: expect.closeTo(550), y: expect.closeTo(200) });
});

test('positions on both sides of the antimeridian are fitted as one area', () => {
  const positions = [
    { lat: 52, lon: 179 },
    { lat: 52, lon: -179 },
  ];
  const viewport = { ...getTargetCamera({ positions }, OKLAHOMA, INSETS), ...SIZE };
  expect(positions.map((position) => projectPosition(viewport, position).x)).toEqual([
    expect.closeTo(0),
    expect.closeTo(400),
  ]);
});

test('the bbox of a street-level view is a whole zoom-5 tile', () => {
  expect(getSnappedBbox({ ...OKLAHOMA, zoom: 14 })).toBe('-101.25,31.95,-90,40.98');
});

test('the bbox of a view across the antimeridian has west greater than east', () => {
  expect(getSnappedBbox({ ...toMercator({ lat: 52, lon: 180 }), zoom: 8, ...SIZE })).toBe(
    '168.75,48.92,-168.75,55.78',
  );
});
