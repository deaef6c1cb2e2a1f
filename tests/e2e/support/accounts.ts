import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { FakeStoreState } from '@/dev/FakeStore';

import type { App } from './App';

export const PASSWORD = 'correct horse battery';

export const createEmail = () => `storm.${randomUUID().slice(0, 6)}@example.org`;

/** Launches a new install whose store is signed in as `customer`. */
export async function launchNewDevice(
  app: App,
  path: string,
  storeName: FakeStoreState['storeName'],
  customer: string = randomUUID(),
) {
  if (app.page.url() !== 'about:blank') {
    // A file of the same origin, so that the app cannot write its state again.
    await app.page.goto(new URL('/metadata.json', app.page.url()).href);
    await app.page.evaluate(() => localStorage.clear());
  }
  await app.page.addInitScript(
    (record) => (localStorage['simulated:fake-store'] = record),
    JSON.stringify({ storeName, customer }),
  );
  await app.launch({ path });
}

export async function readMailedCode(app: App, email: string): Promise<string> {
  const readSubjectCode = async () => {
    const response = await app.page.request.get(`${app.api.url}/dev/mail`, { params: { recipient: email } });
    return /Subject: (\d{6})/.exec(await response.text())?.[1] ?? '';
  };
  await expect.poll(readSubjectCode, { timeout: 60_000 }).not.toBe('');
  return readSubjectCode();
}

export async function enterCredentials(app: App, email: string, password = PASSWORD) {
  await app.page.getByRole('textbox', { name: 'Email' }).last().fill(email);
  await app.page
    .getByLabel(/^(New p|P)assword$/)
    .last()
    .fill(password);
}

export async function signIn(app: App, email: string) {
  await enterCredentials(app, email);
  await app.pressButton('Sign in');
}

/** Creates, through the API, an account that shares an App Store subscription with the named devices. */
export async function createSharingAccount(app: App, deviceNames: string[]): Promise<string> {
  const email = createEmail();
  async function post(path: string, data: object, headers = {}) {
    return app.page.request.post(app.api.url + path, { data, headers, failOnStatusCode: true });
  }
  await post('/account/codes', { email, purpose: 'signUp' });
  const credentials = { email, password: PASSWORD, code: await readMailedCode(app, email) };
  const { accessToken } = await (await post('/account', credentials)).json();
  const headers = { Authorization: `Bearer ${accessToken}` };
  const purchasePath = `/dev/stores/apple/customers/${randomUUID()}/purchases`;
  const { receipt } = await (await post(purchasePath, { productId: 'tier2.annual' })).json();
  await post('/entitlement', { receipts: [{ store: 'apple', value: receipt }] }, headers);
  for (const name of deviceNames) {
    const form = { email, password: PASSWORD };
    const session = await (await app.page.request.post(`${app.api.url}/account/session`, { form })).json();
    const device = { id: randomUUID(), name, platform: name.startsWith('i') ? 'ios' : 'android' };
    await post('/devices', device, { Authorization: `Bearer ${session.accessToken}` });
  }
  return email;
}

export const FIVE_DEVICES = ['iPhone', 'iPad', 'Galaxy Tab S10', 'Chase van tablet', 'Moto G'];
