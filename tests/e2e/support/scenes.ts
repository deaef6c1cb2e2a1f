import type { App } from './App';
import { test } from './fixtures';
import { scaleText, setFontScale } from './largeText';

const VARIANTS = {
  'phone-light': { width: 390, height: 844, colorScheme: 'light' },
  'phone-dark': { width: 390, height: 844, colorScheme: 'dark' },
  'small-light': { width: 320, height: 640, colorScheme: 'light' },
  'landscape-dark': { width: 844, height: 390, colorScheme: 'dark' },
  'tablet-light': { width: 1080, height: 810, colorScheme: 'light' },
  // Last, because scaled text stays scaled. Its height differs so that the window always changes.
  'large-text': { width: 390, height: 845, colorScheme: 'light' },
} as const;
const LARGE_FONT_SCALE = 2;

const ANIMATION_DURATION_MS = 1200;

/**
 * Writes screenshots/<name>.<variant>.png for the state that `arrange` leaves on the screen.
 * VARIANTS, a regular expression in the environment, selects some of the variants.
 */
export function defineScene(name: string, arrange: (app: App) => Promise<void>) {
  test(name, async ({ app, page }) => {
    await arrange(app);
    for (const [variant, { colorScheme, ...size }] of Object.entries(VARIANTS)) {
      if (!new RegExp(process.env.VARIANTS ?? '').test(variant)) continue;
      await page.emulateMedia({ colorScheme });
      const hasLargeText = variant === 'large-text';
      if (hasLargeText) await setFontScale(page, LARGE_FONT_SCALE);
      await page.setViewportSize(size);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      if (hasLargeText) {
        await scaleText(page, LARGE_FONT_SCALE);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      }
      await page.screenshot({ path: `screenshots/${name}.${variant}.png`, timeout: 90_000 });
    }
  });
}
