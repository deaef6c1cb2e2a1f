import { expect, test } from './support/fixtures';

test('acceptance check 2: at tier 0, a frame count of 50 is clamped to 10', async ({ app, page }) => {
  await app.launch();
  await app.pressButton('More');
  await app.pressButton('Settings');
  await page.getByRole('radio', { name: '50' }).click();
  await expect(page.getByRole('radio', { name: '10' })).toBeChecked();
  await expect(page.getByText('Limited to 10 frames')).toBeVisible();
});

test('a setting survives a restart', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.waitForFunction(() => localStorage['simulated:persist:settings']?.includes('metric'));
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Metric' })).toBeChecked();
});
