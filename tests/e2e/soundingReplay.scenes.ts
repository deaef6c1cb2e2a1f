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
  await app.page.getByTestId('hodograph').evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
});

defineScene('sounding-norman-1999-zoomed', async (app) => {
  await openSounding(app);
  await chooseLaunch(app, '1999-05-04', '00Z');
  await app.pressButton('Zoom to the lowest levels');
  await app.page.getByTestId('skew-t').tap({ position: { x: 150, y: 270 } });
});
