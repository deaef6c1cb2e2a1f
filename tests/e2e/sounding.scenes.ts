import { defineScene } from './support/scenes';
import { chooseLaunch, openSounding, waitForCharts } from './support/soundings';

defineScene('sounding', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-20', '00Z');
  await app.page.getByTestId('skew-t').tap({ position: { x: 200, y: 290 } });
});

defineScene('sounding-overlay', async (app) => {
  await openSounding(app, { state: { sounding: { isComparing: true }, settings: { units: 'metric' } } });
  await waitForCharts(app);
  await app.page.getByText(/^Previous, /).waitFor();
});

defineScene('sounding-indices', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-20', '00Z');
  await app.pressButton(/^Significant tornado/);
  await app.page.getByText(/^Tap a value/).scrollIntoViewIfNeeded();
});

defineScene('sounding-date', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-16', '18Z special');
  await app.page.getByTestId('launch-time').click();
});

defineScene('sounding-no-winds', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-18', '12Z');
  await app.page.getByText('No winds in this sounding').scrollIntoViewIfNeeded();
});

defineScene('sounding-gap', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '2026-05-17', '00Z');
  await app.pressButton('Later launch');
  await app.page.getByText('No sounding at this time').waitFor();
});

defineScene('sounding-loading', async (app) => {
  await app.page.route(/\/sounding\?/, () => {});
  await openSounding(app);
});

defineScene('sounding-offline', async (app) => {
  await openSounding(app);
  await waitForCharts(app);
  await app.failRequests('/sounding', null);
  await app.page.reload();
  await app.page.getByText('This is the last sounding you viewed.').waitFor();
});

defineScene('sounding-error', async (app) => {
  await app.failRequests('/sounding', 502);
  await app.launch({ tier: 2, path: '/sounding' });
  await app.page.getByText('Soundings are unavailable').waitFor();
});

defineScene('sounding-locked', async (app) => {
  await app.launch({ tier: 1, path: '/sounding' });
});

defineScene('sounding-stations', async (app) => {
  await openSounding(app);
  await app.pressButton(/^Station KOUN/);
  await app.page.getByText('Fort Worth').first().waitFor();
});

defineScene('sounding-stations-offline', async (app) => {
  await app.failRequests('/sounding', null);
  await app.launch({ tier: 2, path: '/sounding/stations' });
  await app.page.getByText('You are offline').waitFor();
});
