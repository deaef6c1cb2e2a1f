import { getDestination } from '@/core/geo/greatCircle';

import { waitForWindow } from './support/archive';
import { expect, replaySamples, test } from './support/fixtures';

const KLIX = { lat: 30.3367, lon: -89.8254 };

replaySamples();

test('acceptance check 9: a link opens the real Level II volume of the day before Katrina', async ({
  app,
  page,
}) => {
  await app.launch({ tier: 2, position: null, path: '/radar?site=KLIX&time=2005-08-28T18:02Z' });
  await waitForWindow(app);
  await expect(page.getByTestId('site-header')).toContainText(/KLIX.*1:01 PM CDT.*Aug 28, 2005/s);
  await app.longPressMap(getDestination(KLIX, 180, 10_000));
  await expect(page.getByTestId('inspector-value')).toContainText(/[\d.]+\s+dBZ/);
});
