import { defineScene } from './support/scenes';
import { waitForLoop } from './support/radar';

defineScene('radar', async (app) => {
  await app.launch();
  await waitForLoop(app);
});
