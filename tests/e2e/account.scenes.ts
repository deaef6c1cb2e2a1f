import {
  createEmail,
  createSharingAccount,
  enterCredentials,
  FIVE_DEVICES,
  PASSWORD,
  signIn,
} from './support/accounts';
import type { App } from './support/App';
import { defineScene } from './support/scenes';

async function signInWithDevices(app: App, deviceNames: string[]) {
  const email = await createSharingAccount(app, deviceNames);
  await app.launch({ path: '/store' });
  await app.pressButton('Couplet account');
  await signIn(app, email);
  await app.page.getByText('Signed in').waitFor();
}

defineScene('account-sign-in', (app) => app.launch({ path: '/account' }));

defineScene('account-sign-in-refused', async (app) => {
  await app.launch({ path: '/account' });
  await signIn(app, createEmail());
});

defineScene('account-sign-up-invalid', async (app) => {
  await app.launch({ path: '/account/sign-up' });
  await enterCredentials(app, 'storm@', 'short');
  await app.pressButton('Email me a code');
});

defineScene('account-reset-offline', async (app) => {
  await app.launch({ path: '/account/reset' });
  await app.failRequests('/account', null);
  await enterCredentials(app, createEmail());
  await app.pressButton('Email me a code');
});

defineScene('account-code', async (app) => {
  await app.launch({ path: '/account/sign-up' });
  await enterCredentials(app, createEmail());
  await app.pressButton('Email me a code');
  await app.page.getByRole('textbox', { name: 'Code' }).fill('482913');
});

defineScene('account-shared', (app) => signInWithDevices(app, FIVE_DEVICES.slice(1, 3)));

defineScene('account-device-limit', (app) => signInWithDevices(app, FIVE_DEVICES));

defineScene('account-delete', async (app) => {
  await signInWithDevices(app, []);
  await app.pressButton('Delete account');
});

defineScene('account-deleted', async (app) => {
  await signInWithDevices(app, []);
  await app.pressButton('Delete account');
  await app.page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await app.pressButton('Delete my account');
});

defineScene('account-devices-failed', async (app) => {
  await app.page.route(`${app.api.url}/devices`, (route) =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await signInWithDevices(app, []);
  await app.page.getByText('Your devices could not be loaded').last().waitFor();
});
