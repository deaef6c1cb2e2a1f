import { fillArchiveForm, getArchiveBar, openTool, waitForWindow } from './support/archive';
import { expect, test } from './support/fixtures';
import { getSlider } from './support/radar';

const SHORT_LOOP = { settings: { frames: 1 } };

test('acceptance check 9: a date in 2005 loads into the loop, and Live returns', async ({ app, page }) => {
  await app.launch({ tier: 2, state: SHORT_LOOP });
  await openTool(app, /^Archive/);
  await fillArchiveForm(app, '2005-08-28T18:02', 'KLIX');
  await app.pressButton('Load scans');
  await waitForWindow(app);
  await expect(page.getByTestId('site-header')).toContainText(/KLIX.*Aug 28, 2005/s);
  expect(Number(await getSlider(app).getAttribute('aria-valuemax'))).toBeGreaterThan(5);

  await app.pressButton('Return to live');
  await expect(getArchiveBar(app)).toBeHidden();
  await expect(page.getByTestId('site-header')).toContainText(/KTLX.*(ago|just now)/s);
});

test('an archive link opens Store at a lower tier, and its frame after the purchase', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/radar?site=KLIX&product=REF&time=2005-08-28T18:02Z', state: SHORT_LOOP });
  await expect(page).toHaveURL(/store\?tier=2/);
  expect(app.requests.filter((request) => request.url().includes('2005'))).toEqual([]);

  await page
    .getByRole('button', { name: /^Subscribe/ })
    .first()
    .click();
  await expect(page.getByTestId('site-header')).toContainText(/KLIX.*Aug 28, 2005/s);
  await expect(getArchiveBar(app)).toBeVisible();
});
