import { KTLX } from './support/App';
import { expect, test } from './support/fixtures';
import { findTornadoReport, getTextChip, launchWithTextLayers } from './support/textLayers';

test('Text Products leads from the list to a discussion in both layouts', async ({ app, page }) => {
  await app.launch({ tier: 1 });
  await app.pressButton('More');
  await app.pressButton(/^Text products/);
  await page.getByRole('radio', { name: 'Discussions' }).click();
  await page.getByTestId('text-product').filter({ hasText: 'Mesoscale Discussion' }).first().click();

  await expect(page.getByRole('heading', { name: /^Mesoscale Discussion \d+/ })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Map of the area' })).toBeVisible();
  await expect(page.getByTestId('reflowed-text')).toContainText('SUMMARY: Supercells near');

  await page.getByRole('radio', { name: 'Original' }).click();
  await expect(page.getByTestId('original-text')).toContainText('LAT...LON');
});

test('a tap opens a storm report, and with the outlook layer the risk there', async ({ app, page }) => {
  const camera = { lat: KTLX.lat + 0.25, lon: KTLX.lon, zoom: 8 };
  await launchWithTextLayers(app, ['stormReport'], { position: null, camera });
  const report = await findTornadoReport(app);
  await app.tapMap(report);
  await expect(page.getByTestId('report-remark')).toHaveText(report.remark);
  await app.pressButton('Close');

  await app.pressButton('Layers');
  await page.getByRole('switch', { name: 'Storm reports' }).click();
  await page.getByRole('switch', { name: 'Outlooks' }).click();
  await page.getByRole('radio', { name: 'Tornado' }).click();
  await app.pressButton('Close');
  await expect(page.getByRole('button', { name: 'Close' })).toHaveCount(0);
  await expect(getTextChip(app, 'outlook')).toContainText('Up to 30% risk');

  await app.tapMap(report);
  await expect(page.getByRole('heading', { name: 'Day 1 tornado outlook' })).toBeVisible();
  await expect(page.getByText('Chance of a tornado within 25 miles of a point.')).toBeVisible();
});
