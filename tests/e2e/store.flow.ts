import { expect, test } from './support/fixtures';

const MOSAIC_ON = { layers: { enabled: { mosaic: true } } };

test('a purchase from a locked row unlocks the row', async ({ app, page }) => {
  await app.launch({ path: '/layers' });
  await app.pressButton('Radar mosaic');
  await app.pressButton('Subscribe for $99.99 a year');
  await app.pressButton('Back');
  await expect(page.getByRole('switch', { name: 'Radar mosaic' })).toBeVisible();
});

test('a 403 from the server opens Store', async ({ app, page }) => {
  await app.failRequests('/layer/', 403, 'feature_locked');
  await app.launch({ tier: 2, state: MOSAIC_ON });
  await expect(page.getByText('This subscription could not be confirmed')).toBeVisible();
});

test('the developer menu sets the entitlement', async ({ app, page }) => {
  await app.launch({ path: '/more' });
  await page.getByRole('radio', { name: 'Tier 1' }).click();
  await page.getByRole('radio', { name: 'Family' }).click();
  await app.pressButton('You have Tier 1');
  await expect(page.getByText('Shared by your family')).toBeVisible();
});
