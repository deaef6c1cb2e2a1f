import { defineScene } from './support/scenes';

defineScene('tools', async (app) => {
  await app.launch();
  await app.pressButton('Tools');
});
