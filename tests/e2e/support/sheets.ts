import type { App } from './App';
import { createDrag } from './radar';

const SHEET_ANIMATION_MS = 2000;

/** Drags a partial sheet to its full height. Scrolling to a control below the screen would displace it instead. */
export async function expandSheet(app: App) {
  const { width, height } = app.page.viewportSize()!;
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
  await app.touch(createDrag({ x: width / 2, y: 0.42 * height + 12 }, { x: width / 2, y: 60 }));
  await app.page.waitForTimeout(SHEET_ANIMATION_MS);
}
