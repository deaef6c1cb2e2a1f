import { createDraft, createTable } from '@/core/palettes/customPalette';
import { REFLECTIVITY_PALETTE } from '@/core/radar/palettes';

import { DESCENDING_FILE, importFile } from './support/palettes';
import { defineScene } from './support/scenes';

const TABLE = createTable(REFLECTIVITY_PALETTE, 'REF', 'metric');
const PALETTE = { ...createDraft('Night chase', TABLE, 'REF'), id: 'night', updatedAt: '' };
const STATE = { palettes: { custom: [PALETTE], choices: { REF: PALETTE.id } } };

defineScene('palettes', async (app) => {
  await app.launch({ path: '/palettes' });
  await app.page.getByRole('radio', { name: /Color-blind safe/ }).click();
});

defineScene('palettes-products', async (app) => {
  await app.launch({ path: '/palettes?product=infrared' });
  await app.pressButton(/Change product/);
});

defineScene('palettes-layer', async (app) => {
  await app.launch({ path: '/palettes?product=infrared', tier: 2 });
  await app.pressButton('Show on the map');
  await app.page.getByText('Loading…').last().waitFor({ state: 'hidden' });
});

defineScene('palettes-downgraded', async (app) => {
  await app.launch({ path: '/palettes', state: STATE });
  await app.pressButton('Actions for Night chase');
  await app.page.getByText(/kept while they are locked/).scrollIntoViewIfNeeded();
});

defineScene('palettes-rejected', async (app) => {
  await app.launch({ path: '/palettes', tier: 1 });
  await importFile(app, 'Storm velocity.pal', DESCENDING_FILE);
});

defineScene('palettes-imported', async (app) => {
  await app.launch({ path: '/palettes', tier: 1 });
  await importFile(app, 'Storm velocity.pal', DESCENDING_FILE);
  await app.pressButton('Sort stops and import');
  await app.pressButton('Show on the map');
});

defineScene('palette-editor', (app) =>
  app.launch({ path: '/palettes/edit?product=REF&id=night', tier: 1, state: STATE }),
);

defineScene('palette-editor-details', async (app) => {
  await app.launch({ path: '/palettes/edit?product=REF&copy=classic', tier: 1 });
  await app.page.getByRole('radio', { name: 'Two colors' }).click();
  await app.page.getByLabel('Name').fill('');
  await app.pressButton('Save');
});

defineScene('palette-editor-locked', (app) =>
  app.launch({ path: '/palettes/edit?product=REF&copy=default' }),
);
