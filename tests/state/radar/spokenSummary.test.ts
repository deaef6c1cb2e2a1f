import { MINUTE_MS } from '@/core/time';
import type { Alert } from '@/state/alerts/types';
import { selectSpokenSummary } from '@/state/radar/spokenSummary';
import { updateSettings } from '@/state/settings';

import { createAlert, createAlertList, createBox } from '../../support/alerts';
import { createRadarServices, startRadar } from './startRadar';

async function getSummary(alerts: Alert[] | null, scanAgeMs = 2 * MINUTE_MS) {
  const { services, server, radar } = createRadarServices();
  radar.publishScan(Date.now() - scanAgeMs);
  if (alerts) server.handlers.set('/alerts', () => ({ data: createAlertList(alerts) }));
  const { store } = await startRadar(services);
  store.dispatch(updateSettings({ units: 'imperial' }));
  return selectSpokenSummary(store.getState());
}

test('names the site, the product and the age', async () => {
  expect(await getSummary([])).toBe(
    'KTLX, Oklahoma City. Reflectivity, 0.5 degree tilt, scanned 2 min ago. No active warnings.',
  );
});

test('says that a stale frame is out of date', async () => {
  expect(await getSummary([], 20 * MINUTE_MS)).toContain('scanned 20 min ago, out of date.');
});

test('gives the distance and direction of the nearest warning', async () => {
  const alert = createAlert({ polygon: createBox(-98, 35.2, -97.5, 35.5) });
  expect(await getSummary([alert])).toContain(
    'Nearest warning: Tornado Warning, 13 miles west of the radar.',
  );
});

test('says that a warning covers the origin', async () => {
  const alert = createAlert({ polygon: createBox(-98, 35, -97, 36) });
  expect(await getSummary([alert])).toContain('Tornado Warning at the radar.');
});

test('does not report the absence of warnings while their feed is unreachable', async () => {
  expect(await getSummary(null)).not.toContain('No active warnings');
});
