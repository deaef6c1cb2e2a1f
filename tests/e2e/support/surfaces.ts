import type { App } from './App';

export async function pressKeys({ page }: App, ...keys: string[]) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Moves the TV's focus along the toolbar to `label`, and selects it. */
export async function pressTvButton(app: App, label: string) {
  await pressKeys(app, 'ArrowUp', ...Array<string>(7).fill('ArrowLeft'));
  while ((await app.page.getByTestId('tv-focus').innerText()) !== label) await pressKeys(app, 'ArrowRight');
  await pressKeys(app, 'Enter');
}
