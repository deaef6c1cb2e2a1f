import { FAILED_FEEDS } from '../support/alerts';
import {
  fetchWarning,
  openAlertList,
  OUTSIDE_WARNINGS,
  transformAlertList,
  waitForWarnings,
} from './support/alerts';
import { type App, KTLX } from './support/App';
import { test } from './support/fixtures';
import { defineScene } from './support/scenes';

// The KTLX tornado warning has just become an emergency.
test.use({ weather: { mode: 'simulated', time: '2026-05-20T20:48:00Z' } });

async function launchInsideWarning(app: App) {
  const { center } = await fetchWarning(app);
  await app.launch({ position: center, camera: { ...center, lat: center.lat - 0.2, zoom: 8.6 } });
  await waitForWarnings(app);
  return center;
}

async function openDetail(app: App, name: RegExp) {
  await app.launch({ position: OUTSIDE_WARNINGS });
  await openAlertList(app);
  await app.page.getByRole('button', { name }).first().click();
}

defineScene('alerts-banner', async (app) => {
  await launchInsideWarning(app);
});

defineScene('alerts-banner-thunderstorm', async (app) => {
  await launchInsideWarning(app);
  await app.pressButton('Dismiss');
});

defineScene('alerts-outlines', async (app) => {
  const { center } = await fetchWarning(app);
  await transformAlertList(app, ({ alerts }) => ({
    alerts: ([0, 1, 2, 3] as const).map((threatLevel) => {
      const warning = alerts.find((alert) => alert.id.startsWith('US-KTLX-TO-W'))!;
      const shell = warning.polygon[0]![0]!.map(([lon, lat]): [number, number] => [
        lon,
        lat + 0.3 * (1 - threatLevel),
      ]);
      return { ...warning, id: `level-${threatLevel}`, threatLevel, polygon: [[shell]] };
    }),
  }));
  await app.launch({ position: OUTSIDE_WARNINGS, camera: { ...center, lat: center.lat - 0.25, zoom: 8.5 } });
  await waitForWarnings(app);
});

defineScene('alerts-watch-light-map', async (app) => {
  const state = { settings: { mapStyle: 'light' } };
  await app.launch({ position: null, camera: { ...KTLX, zoom: 6.5 }, state });
  await waitForWarnings(app);
});

defineScene('alerts-national', async (app) => {
  await app.launch({ position: null, camera: { lat: 35, lon: -95, zoom: 5 } });
  await waitForWarnings(app);
});

defineScene('alerts-detail', async (app) => {
  await launchInsideWarning(app);
  await app.pressButton(/Tornado.*Over you/);
});

defineScene('alerts-detail-watch-without-outline', async (app) => {
  await transformAlertList(app, ({ alerts }) => ({
    alerts: alerts.map((alert) =>
      alert.kind === 'watch' ? { ...alert, polygon: [], isPolygonComplete: false } : alert,
    ),
  }));
  await openDetail(app, /Tornado Watch/);
});

defineScene('alerts-detail-ended', async (app) => {
  const expires = new Date(Date.now() + app.api.clockOffsetMs + 20_000).toISOString();
  await transformAlertList(app, ({ alerts }) => ({ alerts: alerts.map((alert) => ({ ...alert, expires })) }));
  await openDetail(app, /Severe Thunderstorm Warning/);
  await app.page.getByText('This warning has expired').waitFor({ timeout: 40_000 });
});

defineScene('alerts-detail-unknown', async (app) => {
  await app.launch({ position: OUTSIDE_WARNINGS, path: '/alerts/US-KOUN-TO-W-1' });
  await app.page.getByText('No longer in effect').waitFor();
});

defineScene('alerts-inspector', async (app) => {
  await app.longPressMap(await launchInsideWarning(app));
});

defineScene('alerts-layers', async (app) => {
  await launchInsideWarning(app);
  await app.pressButton('Layers');
});

defineScene('alerts-list', async (app) => {
  await launchInsideWarning(app);
  await openAlertList(app);
});

const LIST_TRANSFORMS: Record<string, Parameters<typeof transformAlertList>[1]> = {
  empty: () => ({ alerts: [] }),
  'none-nearby': ({ alerts }) => ({
    alerts: alerts.filter((alert) => alert.rank < 2070 && alert.rank > 2000),
  }),
  unavailable: () => ({ alerts: [], feeds: FAILED_FEEDS }),
  stale: () => ({ feeds: FAILED_FEEDS }),
};

for (const [name, transform] of Object.entries(LIST_TRANSFORMS)) {
  defineScene(`alerts-list-${name}`, async (app) => {
    await transformAlertList(app, transform);
    await app.launch({ position: OUTSIDE_WARNINGS });
    await openAlertList(app);
  });
}

defineScene('alerts-world-canada-detail', async (app) => {
  const { center } = await fetchWarning(app, 'CA-');
  await app.launch({
    site: 'CASSM',
    position: center,
    camera: { ...center, lat: center.lat - 0.6, zoom: 7.5 },
  });
  await app.pressButton(/Warning.*Over you/);
});

defineScene('alerts-world-canada-outage', async (app) => {
  await transformAlertList(app, ({ feeds }) => ({
    feeds: feeds.map((feed) => ({ ...feed, isAvailable: feed.country !== 'CA' })),
  }));
  await app.launch({ site: 'KBUF', position: null });
  await app.page.getByRole('button', { name: /^Canadian warnings unavailable/ }).click();
});

defineScene('alerts-world-germany', async (app) => {
  await app.launch({ site: 'deisn', position: null });
  await app.pressButton('Warnings aren’t available in this country');
});

defineScene('alerts-world-australia', async (app) => {
  await app.launch({ position: { lat: -27.56, lon: 151.95 } });
  await waitForWarnings(app);
  await openAlertList(app);
  await app.pressButton(/Darling Downs/);
});

defineScene('alerts-list-checking', async (app) => {
  await app.page.route(
    (url) => url.origin === app.api.url && url.pathname === '/alerts',
    () => {},
  );
  await app.launch({ position: OUTSIDE_WARNINGS, path: '/alerts' });
  await app.page.getByText('Checking for warnings').waitFor();
});
