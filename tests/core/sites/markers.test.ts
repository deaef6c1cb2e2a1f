import { toMercator } from '@/core/geo/mercator';
import { findTappedMarker, type Marker, placeMarkers } from '@/core/sites/markers';

// One degree of longitude is 182 points at this zoom.
const VIEWPORT = { ...toMercator({ lat: 35, lon: -97 }), zoom: 8, width: 400, height: 800 };

function createMarker(id: string, lon: number, fields: Partial<Marker> = {}): Marker {
  return { id, lat: 35, lon, isSelected: false, minZoom: 0, labelMinZoom: 0, ...fields };
}

const placeTestMarkers = (...markers: Marker[]) =>
  placeMarkers(markers, VIEWPORT, { measureText: () => 30, marginPt: 0 });
const getShapes = (...markers: Marker[]) => placeTestMarkers(...markers).map(({ shape }) => shape);

test('a marker without room for its pill becomes a dot', () => {
  expect(getShapes(createMarker('KTLX', -97), createMarker('TOKC', -97.2))).toEqual(['pill', 'dot']);
});

test('a marker under a pill is hidden', () => {
  expect(getShapes(createMarker('KTLX', -97), createMarker('TOKC', -97.05))).toEqual(['pill']);
});

test('a marker is hidden below its minimum zoom', () => {
  expect(getShapes(createMarker('TOKC', -97, { minZoom: 9 }))).toEqual([]);
});

test('a tap finds the nearest marker', () => {
  const placed = placeTestMarkers(createMarker('KTLX', -97), createMarker('TOKC', -97.2));
  expect(findTappedMarker(placed, { x: 176, y: 400 })?.id).toBe('TOKC');
});

test('a tap away from every marker finds none', () => {
  expect(findTappedMarker(placeTestMarkers(createMarker('KTLX', -97)), { x: 200, y: 440 })).toBeUndefined();
});

test('the ring of the selected site leaves a tap to the layers below', () => {
  const placed = placeTestMarkers(createMarker('KTLX', -97, { isSelected: true, labelMinZoom: Infinity }));
  expect(findTappedMarker(placed, { x: 200, y: 400 })).toBeUndefined();
});
