import { replaySamples } from './support/fixtures';
import { defineScene } from './support/scenes';
import { chooseLaunch, openSounding } from './support/soundings';

replaySamples();

defineScene('sounding-norman-1999', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '1999-05-04', '00Z');
});

defineScene('sounding-norman-1999-hodograph', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '1999-05-04', '00Z');
  await app.page.getByRole('heading', { name: 'Storm motion' }).scrollIntoViewIfNeeded();
});
