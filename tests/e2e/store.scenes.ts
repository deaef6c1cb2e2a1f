import { defineScene } from './support/scenes';

defineScene('store-offer', (app) => app.launch({ path: '/store' }));

defineScene('store-terms', (app) => app.launch({ path: '/terms' }));

defineScene('store-comparison', async (app) => {
  await app.launch({ path: '/store' });
  await app.page.getByRole('heading', { name: 'Severe weather' }).scrollIntoViewIfNeeded();
});

defineScene('store-purchased', async (app) => {
  await app.launch({ path: '/store' });
  await app.pressButton('Subscribe');
});

defineScene('store-unconfirmed', async (app) => {
  await app.launch({ path: '/store?tier=1' });
  await app.failRequests('/entitlement', null);
  await app.pressButton('Subscribe');
});

const FAKE_STORE_MODES = {
  declined: 'Refuses',
  cancelled: 'Cancels',
  pending: 'Awaits approval',
  timeout: 'Times out',
  unreachable: 'Unreachable',
};

for (const [name, mode] of Object.entries(FAKE_STORE_MODES)) {
  defineScene(`store-${name}`, async (app) => {
    await app.launch({ path: '/more' });
    await app.page.getByRole('radio', { name: mode }).click();
    await app.pressButton(/^Store/);
    if (name !== 'timeout' && name !== 'unreachable') await app.pressButton('Subscribe');
    await app.page.getByText(/Your plan (has|starts)|your plan has/).waitFor();
  });
}
