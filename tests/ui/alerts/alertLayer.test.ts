import { router } from 'expo-router';

import { projectPosition, toMercator } from '@/core/geo/mercator';
import type { Alert } from '@/state/alerts/types';
import { createAlertLayer } from '@/ui/alerts/alertLayer';

import { createAlert, createBox, createThunderstormWarning, MOORE } from '../../support/alerts';
import { renderPixels } from '../../support/skia';

const VIEWPORT = { ...toMercator(MOORE), zoom: 8, width: 300, height: 300 };
const WEST_EDGE = projectPosition(VIEWPORT, { lat: MOORE.lat, lon: -97.6 });
const CENTER = { x: 150, y: 150 };

const renderAlerts = (alerts: Alert[]) =>
  renderPixels(VIEWPORT, (canvas) => createAlertLayer().draw(canvas, VIEWPORT, alerts));

beforeEach(() => jest.mocked(router.push).mockClear());

test('a tornado warning is drawn over a thunderstorm warning with the same outline', () => {
  const tornado = createAlert();

  const getPixel = renderAlerts([tornado, createThunderstormWarning({ polygon: tornado.polygon })]);

  expect(getPixel(WEST_EDGE.x, WEST_EDGE.y)).toEqual([0xff, 0x3b, 0x3b, 0xff]);
});

test('neither a watch nor a warning tints its interior', () => {
  const getAlpha = (kind: Alert['kind']) => renderAlerts([createAlert({ kind })])(CENTER.x, CENTER.y)[3];

  expect([getAlpha('watch'), getAlpha('warning')]).toEqual([0, 0]);
});

test('each threat level has its own outline', () => {
  const outlines = ([0, 1, 2, 3] as const).map((threatLevel) => {
    const getPixel = renderAlerts([createAlert({ threatLevel })]);
    return Array.from({ length: 12 }, (_, offset) => getPixel(WEST_EDGE.x, WEST_EDGE.y + offset)).join();
  });

  expect(new Set(outlines).size).toBe(4);
});

test('an alert on the opposite side of the world draws no band across the map', () => {
  const getPixel = renderAlerts([createAlert({ kind: 'watch', polygon: createBox(82, MOORE.lat, 83, 36) })]);

  expect(getPixel(CENTER.x, CENTER.y)[3]).toBe(0);
});

test.each([
  ['inside both warnings', CENTER, 'tornado'],
  ['just outside the inner outline', { x: WEST_EDGE.x - 6, y: WEST_EDGE.y }, 'tornado'],
  ['inside only the outer warning', { x: WEST_EDGE.x - 20, y: WEST_EDGE.y }, 'thunderstorm'],
])('a tap %s opens the most severe alert there', (_, point, id) => {
  createAlertLayer().handleTap?.(point, VIEWPORT, [createAlert(), createThunderstormWarning()]);

  expect(router.push).toHaveBeenCalledWith({ pathname: '/alerts/[id]', params: { id } });
});

test('a tap outside every alert is left to other layers', () => {
  expect(createAlertLayer().handleTap?.({ x: 1, y: 1 }, VIEWPORT, [createAlert()])).toBe(false);
});
