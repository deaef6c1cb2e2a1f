import { FAILED_FEEDS } from '../support/alerts';
import { fetchWarning, transformAlertList } from './support/alerts';
import { type App, KTLX, type LaunchOptions } from './support/App';
import { expect, test } from './support/fixtures';
import { waitForFrame } from './support/radar';
import { pressKeys, pressTvButton } from './support/surfaces';

/** In points: an 800 by 480 and a 1920 by 720 CarPlay display, and Android Auto's smallest. */
const CAR_VARIANTS = {
  'carplay-dark': { width: 400, height: 240, colorScheme: 'dark' },
  'carplay-wide-light': { width: 640, height: 240, colorScheme: 'light' },
  'android-auto-dark': { width: 533, height: 320, colorScheme: 'dark' },
} as const;
/** Android TV's points. The screenshot is 1920 by 1080 pixels. */
const TV_VARIANTS = { tv: { width: 960, height: 540, colorScheme: 'dark' } } as const;
const SETTLE_DURATION_MS = 1200;

function defineSurfaceScene(name: string, arrange: (app: App) => Promise<unknown>) {
  test(name, async ({ app, page }) => {
    const variants = Object.entries(name.startsWith('car') ? CAR_VARIANTS : TV_VARIANTS);
    for (const [index, [variant, { colorScheme, ...size }]] of variants.entries()) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(size);
      if (index === 0) await arrange(app);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
    }
  });
}

async function launchCar(app: App, options: LaunchOptions, expectedStatus: string | RegExp = /\d:\d\d/) {
  await app.launch({ path: '/car', ...options });
  await expect(app.page.getByTestId('car-status')).toContainText(expectedStatus, { timeout: 60_000 });
}

async function launchTv(app: App, state: LaunchOptions['state'] = {}) {
  await app.launch({
    path: '/tv',
    camera: { ...KTLX, zoom: 8.3 },
    state: { settings: { frames: 4 }, ...state },
  });
  await waitForFrame(app);
  await pressKeys(app, ' ');
}

defineSurfaceScene('car-inside-warning', async (app) =>
  launchCar(app, { position: (await fetchWarning(app)).center }),
);

defineSurfaceScene('car-near-warning', (app) => launchCar(app, { position: { lat: 35.47, lon: -97.52 } }));

defineSurfaceScene('car-no-warnings', async (app) => {
  await transformAlertList(app, () => ({ alerts: [] }));
  await launchCar(app, {});
});

defineSurfaceScene('car-stale-without-location', async (app) => {
  await transformAlertList(app, () => ({ feeds: FAILED_FEEDS }));
  await launchCar(app, { position: null });
  await app.page.clock.setFixedTime(Date.now() + 16 * 60_000);
  await expect(app.page.getByTestId('car-status')).toContainText('Out of date');
});

defineSurfaceScene('car-offline', async (app) => {
  await app.failRequests('/', null);
  await launchCar(app, {}, 'Radar unavailable');
});

defineSurfaceScene('tv-first-launch', (app) => app.launch({ path: '/tv', site: null }));

defineSurfaceScene('tv-toolbar', async (app) => {
  await launchTv(app);
  await pressKeys(app, 'ArrowRight', 'ArrowRight');
});

defineSurfaceScene('tv-full-screen', async (app) => {
  await launchTv(app);
  await pressKeys(app, 'Escape');
});

for (const label of ['Radar', 'Products', 'Layers', 'Warnings', 'Move']) {
  defineSurfaceScene(`tv-${label.toLowerCase()}`, async (app) => {
    await launchTv(app);
    await pressTvButton(app, label);
    await pressKeys(app, 'ArrowDown');
  });
}

defineSurfaceScene('tv-light-no-warnings', async (app) => {
  await transformAlertList(app, () => ({ alerts: [] }));
  await launchTv(app, { settings: { frames: 4, mapStyle: 'light' }, radar: { productCode: 'HCA' } });
});

defineSurfaceScene('tv-offline', async (app) => {
  await app.failRequests('/', null);
  await app.launch({ path: '/tv' });
});
