import { expect } from '@playwright/test';

import { getDestination } from '@/core/geo/greatCircle';
import type { Point } from '@/core/geo/mercator';

import { type App, KTLX } from './App';

const GESTURE_STEP_COUNT = 10;

/** The centre of the debris ball in Py-ART's rendering: 22.5 km west and 1.3 km south of the radar. */
export const MOORE_DEBRIS = getDestination(KTLX, 266.7, 22_540);

export const getSlider = (app: App) => app.page.getByRole('slider', { name: 'Radar frame' });

export async function waitForFrame(app: App) {
  await app.page.getByTestId('scan-time').waitFor({ timeout: 60_000 });
}

export async function waitForLoop(app: App, frameCount = 10) {
  await expect(getSlider(app)).toHaveAttribute('aria-valuemax', String(frameCount), { timeout: 240_000 });
}

/** The first number in an element's text. */
export async function readNumber(app: App, testId: string, pattern = /[\d,.]+/) {
  const element = app.page.getByTestId(testId);
  await expect(element).toContainText(pattern);
  return Number((await element.innerText()).match(pattern)![0].replaceAll(',', ''));
}

/** The steps of a finger that moves in a straight line, for `app.touch`. */
export function createDrag(from: Point, to: Point): Point[][] {
  return Array.from({ length: GESTURE_STEP_COUNT + 1 }, (_, step) => [
    {
      x: from.x + ((to.x - from.x) * step) / GESTURE_STEP_COUNT,
      y: from.y + ((to.y - from.y) * step) / GESTURE_STEP_COUNT,
    },
  ]);
}

/** The steps of two fingers that move from `fromRadius` to `toRadius` on either side of `center`. */
export function createPinch({ x, y }: Point, fromRadius: number, toRadius: number): Point[][] {
  const rightSteps = createDrag({ x: x + fromRadius, y }, { x: x + toRadius, y });
  return rightSteps.map(([right]) => [{ x: 2 * x - right!.x, y }, right!]);
}

/** The red, green and blue of one screen pixel. */
export async function readScreenColor({ page }: App, point: Point) {
  const png = await page.screenshot({
    clip: { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 },
  });
  const [red, green, blue] = await page.evaluate(async (bytes) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  }, Array.from(png));
  return { red: red!, green: green!, blue: blue! };
}
