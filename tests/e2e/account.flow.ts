import { randomUUID } from 'node:crypto';

import {
  createEmail,
  createSharingAccount,
  enterCredentials,
  FIVE_DEVICES,
  launchNewDevice,
  readMailedCode,
  signIn,
} from './support/accounts';
import { expect, test } from './support/fixtures';

test('restoring purchases on a new device shows tier 2', async ({ app, page }) => {
  const customer = randomUUID();
  await launchNewDevice(app, '/store', 'apple', customer);
  await app.pressButton('Subscribe for $99.99 a year');
  await expect(page.getByText('Tier 2 is unlocked')).toBeVisible();

  await launchNewDevice(app, '/store', 'apple', customer);
  await expect(page.getByText('Couplet Base')).toBeVisible();
  await app.pressButton('Restore purchases');
  await expect(page.getByText('Couplet Tier 2')).toBeVisible();
});

test('an account brings a Google Play subscription to a new iPhone', async ({ app, page }) => {
  const email = createEmail();
  await launchNewDevice(app, '/store', 'google');
  await app.pressButton('Subscribe for $99.99 a year');
  await expect(page.getByText('Tier 2 is unlocked')).toBeVisible();
  await app.pressButton('Couplet account');
  await app.pressButton('Create an account');
  await enterCredentials(app, email);
  await app.pressButton('Email me a code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await readMailedCode(app, email));
  await app.pressButton('Create account');
  await expect(page.getByText('Android · This device').last()).toBeVisible();

  await launchNewDevice(app, '/account', 'apple');
  await signIn(app, email);
  await expect(page.getByText('Couplet Tier 2')).toBeVisible();
  await expect(page.getByText(/^Shared from your account, until/)).toBeVisible();
});

test('a sixth device gets the tier only after another is removed', async ({ app, page }) => {
  const email = await createSharingAccount(app, FIVE_DEVICES);
  await launchNewDevice(app, '/account', 'google');
  await signIn(app, email);
  await expect(page.getByText('Device limit reached – remove a device.')).toBeVisible();
  await expect(page.getByText('Couplet Base')).toBeVisible();

  await app.pressButton('Remove Moto G');
  await app.pressButton('Remove device');
  await expect(page.getByText('Couplet Tier 2')).toBeVisible();
});
