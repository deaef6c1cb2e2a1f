import type { Page } from '@playwright/test';

/** Takes effect in `useWindowDimensions` at the next change of the viewport size. */
export async function setFontScale(page: Page, coupletFontScale: number) {
  await page.evaluate((scale) => void Object.assign(globalThis, scale), { coupletFontScale });
}

/** Scales every text as a phone does: font size and line height, up to its `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((fontScale) => {
    type Fiber = { return: Fiber | null; memoizedProps?: { maxFontSizeMultiplier?: number } | null };
    // The prop does not reach the DOM, so it is read from the nearest component that has it.
    const findMaxScale = (fiber: Fiber | null): number =>
      fiber ? (fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxScale(fiber.return)) : Infinity;
    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach((element, index) => {
      const fiber: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      const scale = Math.min(fontScale, findMaxScale(fiber));
      const { fontSize, lineHeight } = sizes[index]!;
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    });
  }, fontScale);
}
