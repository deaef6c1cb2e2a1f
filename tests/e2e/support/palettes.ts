import type { App } from './App';

export const DESCENDING_FILE = [
  '; Storm velocity',
  'Product: BV',
  'Units: KTS',
  'Color: 100 255 220 120',
  'Color: 50 255 0 60',
  'Color: 0 90 90 100',
  'Color: -50 0 220 200',
  'Color: -100 220 255 255',
].join('\r\n');

export async function importFile(app: App, name: string, content: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/Import a file/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
