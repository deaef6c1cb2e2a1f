import { expect } from '@playwright/test';

import type { App } from './App';

export const getSlider = (app: App) => app.page.getByRole('slider', { name: 'Radar frame' });

export async function waitForFrame(app: App) {
  await app.page.getByTestId('scan-time').waitFor({ timeout: 60_000 });
}

export async function waitForLoop(app: App, frameCount = 10) {
  await expect(getSlider(app)).toHaveAttribute('aria-valuemax', String(frameCount), { timeout: 240_000 });
}
