import { defineScene } from './support/scenes';

for (const name of ['tools', 'more', 'about', 'layers', 'unknown-link']) {
  defineScene(name, (app) => app.launch({ path: `/${name}` }));
}

defineScene('layers-unlocked', (app) => app.launch({ path: '/layers', tier: 2 }));

defineScene('settings', async (app) => {
  await app.launch({ path: '/settings' });
  await app.page.getByRole('radio', { name: '50' }).click();
});
