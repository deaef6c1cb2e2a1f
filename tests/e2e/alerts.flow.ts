import { fromMercator } from '@/core/geo/mercator';

import { fetchWarning, openAlertList, OUTSIDE_WARNINGS, waitForWarnings } from './support/alerts';
import { WITHOUT_TRACKS } from './support/App';
import { expect, test } from './support/fixtures';

test('acceptance check 4: tapping a warning polygon shows its event, times and text', async ({
  app,
  page,
}) => {
  const { center } = await fetchWarning(app);
  await app.launch({ position: OUTSIDE_WARNINGS, camera: { ...center, zoom: 9 }, state: WITHOUT_TRACKS });
  await waitForWarnings(app);

  await app.tapMap(center);

  await expect(page.getByRole('heading', { name: /Tornado (Warning|Emergency)/ })).toBeVisible();
  await expect(page.getByText(/Simulated NWS\s\d+:\d\d to \d+:\d\d\sPM CDT\s· .*left/)).toBeVisible();
  await expect(page.getByTestId('alert-text')).toContainText('TAKE COVER NOW!');
});

test('Zoom on a distant warning changes the radar and the camera', async ({ app, page }) => {
  await app.launch({ position: OUTSIDE_WARNINGS });
  await waitForWarnings(app);
  await openAlertList(app);

  await app.pressButton(/Show more/);
  await app.pressButton(/Flash Flood Emergency/);
  await app.pressButton('Zoom');

  await expect.poll(async () => fromMercator(await app.getCamera()).lon).toBeCloseTo(-92.5, 0);
  await openAlertList(app);
  await expect(page.getByRole('heading', { name: /^Near KLZK/ })).toBeVisible();
});

test('a warning over the user shows its banner once, whichever radar is selected', async ({ app, page }) => {
  const { center } = await fetchWarning(app, 'US-KLZK-FF-W');
  await app.launch({ position: center });
  await expect(page.getByTestId('warning-banner')).toContainText('Over you');

  await page.reload();

  await openAlertList(app);
  await expect(page.getByText('Over you').first()).toBeVisible();
  await expect(page.getByTestId('warning-banner')).toHaveCount(0);
});

test('the full text of a warning is readable after a restart offline', async ({ app, page }) => {
  await app.launch({ position: OUTSIDE_WARNINGS });
  await waitForWarnings(app);
  await app.failRequests('/', null);

  await page.reload();

  await expect(
    page.getByRole('alert').getByText(/Warnings unavailable since \d+:\d\d\sPM\sCDT/),
  ).toBeVisible();
  await openAlertList(app);
  await app.pressButton(/Show more/);
  await app.pressButton(/Flash Flood Emergency/);
  await expect(page.getByTestId('alert-text')).toContainText('Water rescues are in progress');
});

test('a warning cannot be tapped while its layer is off', async ({ app, page }) => {
  const { center } = await fetchWarning(app);
  await app.launch({ position: OUTSIDE_WARNINGS, camera: { ...center, zoom: 9 }, state: WITHOUT_TRACKS });
  await waitForWarnings(app);
  await app.pressButton('Layers');
  await page.getByRole('switch', { name: 'Warnings' }).click();
  await app.pressButton('Close');

  await app.tapMap(center);

  await expect(page.getByRole('heading', { name: /^Tornado Watch \d+/ })).toBeVisible();
});

test('a Canadian warning over the user shows its risk level and credit', async ({ app, page }) => {
  const { center } = await fetchWarning(app, 'CA-');
  await app.launch({ position: center });

  await app.pressButton(/(Yellow|Orange|Red) .*Warning.*Over you/);

  await expect(page.getByText('Risk level')).toBeVisible();
  await expect(page.getByText('Source: simulated weather')).toBeAttached();
});
