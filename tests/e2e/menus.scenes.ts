import { defineScene } from './support/scenes';

for (const name of ['tools', 'more', 'about', 'layers', 'store', 'unknown-link']) {
  defineScene(name, (app) => app.launch({ path: `/${name}` }));
}

defineScene('layers-unlocked', (app) => app.launch({ path: '/layers', tier: 2 }));

defineScene('settings', async (app) => {
  await app.launch({ path: '/settings' });
  await app.page.getByRole('radio', { name: '50' }).click();
});

defineScene('store-purchased', async (app) => {
  await app.launch({ path: '/store?tier=1' });
  await app.pressButton('Subscribe');
});

defineScene('store-unreachable', async (app) => {
  await app.launch({ path: '/more' });
  await app.page.getByRole('radio', { name: 'Unreachable' }).click();
  await app.pressButton('Store');
});
