import { readFile } from 'node:fs/promises';

import { type App, KTLX } from './support/App';
import { expect, test } from './support/fixtures';
import { DESCENDING_FILE, importFile } from './support/palettes';
import { waitForFrame } from './support/radar';

/** The count of the screen's pixels that have exactly this colour, between the header and the panel. */
async function countPixels({ page }: App, color: number[]) {
  const png = await page.screenshot({ clip: { x: 0, y: 120, width: 390, height: 400 } });
  return page.evaluate(
    async ({ bytes, color }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer);
      const [expected] = new Uint32Array(Uint8Array.of(...color, 255).buffer);
      return pixels.filter((pixel) => pixel === expected).length;
    },
    { bytes: Array.from(png), color },
  );
}

test('acceptance check 6: descending stops are rejected with their line, and import once sorted', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/palettes', tier: 1 });
  await importFile(app, 'Storm velocity.pal', DESCENDING_FILE);
  await expect(page.getByRole('alert').last()).toContainText('Line 5Color: 50 255 0 60');
  await expect(page.getByRole('radio', { name: /Storm velocity/ })).toHaveCount(0);
  await app.pressButton('Sort stops and import');
  await expect(page.getByRole('radio', { name: /Storm velocity/ })).toBeChecked();
});

test('choosing a palette changes the map', async ({ app, page }) => {
  const classicGreen = [0x02, 0xfd, 0x02];
  await app.launch({ camera: { ...KTLX, zoom: 7.5 } });
  await waitForFrame(app);
  expect(await countPixels(app, classicGreen)).toBe(0);
  await app.pressButton('More');
  await app.pressButton(/Palettes/);
  await page.getByRole('radio', { name: /Classic/ }).click();
  await app.pressButton('Back');
  await expect(page.getByRole('heading', { name: 'Palettes' })).toBeHidden();
  await expect.poll(() => countPixels(app, classicGreen)).toBeGreaterThan(50);
});

test('a stop that is edited and saved appears in the export', async ({ app, page }) => {
  await app.launch({ path: '/palettes', tier: 1 });
  await app.pressButton(/New palette/);
  await app.pressButton('Add stop');
  await page.getByLabel('Value in dBZ').fill('-5');
  await page.getByLabel('Hex color').fill('#102030');
  await page.getByLabel('Opacity in %').fill('20');
  await app.pressButton('Save');
  await app.pressButton('Actions for Couplet copy');
  const download = page.waitForEvent('download');
  await app.pressButton('Export');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('\n\nColor4: -5  16 32 48 51\n');
});
