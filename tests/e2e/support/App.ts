import type { Page, Request } from '@playwright/test';

import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import type { LatLon } from '@/core/geo/greatCircle';
import { type Camera, type Point, projectPosition, toMercator } from '@/core/geo/mercator';

export const KTLX: LatLon = { lat: 35.3334, lon: -97.2778 };
export const NORMAN: LatLon = { lat: 35.2226, lon: -97.4395 };

/** For a flow that taps near a storm, where a track symbol would take the tap. */
export const WITHOUT_TRACKS = { layers: { enabled: { warnings: true, watches: true } } };

const BASE_LAYERS_OFF = { warnings: false, watches: false, tracks: false };
const STORAGE_PREFIX = 'simulated:';

export interface LaunchOptions {
  path?: string;
  tier?: Tier;
  /** The device's position; null denies the permission. */
  position?: LatLon | null;
  /** The site of an earlier launch; null is a new install. */
  site?: string | null;
  camera?: LatLon & { zoom: number };
  /** Further persisted state, by slice name. A layer that `layers.enabled` leaves out is off. */
  state?: Record<string, Record<string, unknown>>;
}

/** Drives the dev entry in Chromium as a user would. */
export class App {
  /** Every request that the app has sent to the API. */
  readonly requests: Request[] = [];

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    readonly api: { url: string; clockOffsetMs: number },
  ) {
    page.on('request', (request) => request.url().startsWith(api.url) && this.requests.push(request));
  }

  async launch(options: LaunchOptions = {}) {
    const { path = '/', tier = 0, position = NORMAN, site = 'KTLX', camera = { ...KTLX, zoom: 8 } } = options;
    const context = this.page.context();
    await context.grantPermissions(position ? ['geolocation'] : []);
    if (position) await context.setGeolocation({ latitude: position.lat, longitude: position.lon });

    const entitlement = { ...BASE_ENTITLEMENT, tier };
    const layers = options.state?.layers;
    const slices = {
      entitlement: { cached: entitlement },
      ...(site && {
        sites: { selectedId: site },
        map: { camera: { ...toMercator(camera), zoom: camera.zoom } },
      }),
      ...options.state,
      ...(layers?.enabled
        ? { layers: { ...layers, enabled: { ...BASE_LAYERS_OFF, ...layers.enabled } } }
        : {}),
    };
    const records = [['fake-billing', JSON.stringify({ entitlement })]];
    for (const [name, slice] of Object.entries(slices)) {
      const entries = Object.entries({ ...slice, _persist: { version: 1, rehydrated: true } });
      records.push([
        `persist:${name}`,
        JSON.stringify(Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]))),
      ]);
    }
    // Existing records are kept, so that `page.reload()` is a restart of the app.
    await this.page.addInitScript(
      ({ coupletDevOptions, records, prefix }) => {
        Object.assign(globalThis, { coupletDevOptions });
        for (const [key, value] of records) localStorage[prefix + key] ??= value;
      },
      {
        coupletDevOptions: { apiUrl: this.api.url, clockOffsetMs: this.api.clockOffsetMs },
        records,
        prefix: STORAGE_PREFIX,
      },
    );
    await this.page.goto(this.previewUrl + path);
    await this.page.getByTestId('map').first().waitFor({ state: 'attached' });
  }

  getRequests(pathPrefix: string) {
    return this.requests.filter((request) => new URL(request.url()).pathname.startsWith(pathPrefix));
  }

  /** Answers API requests under `pathPrefix` with `status`, or drops them when it is null, until the result is called. */
  async failRequests(pathPrefix: string, status: number | null, code = 'test_failure') {
    const isMatch = (url: URL) => url.origin === this.api.url && url.pathname.startsWith(pathPrefix);
    await this.page.route(isMatch, (route) =>
      status === null ? route.abort() : route.fulfill({ status, json: { code, message: code } }),
    );
    return () => this.page.unroute(isMatch);
  }

  /** The camera where the home map last settled. */
  async getCamera(): Promise<Camera> {
    const record = await this.page.evaluate((key) => localStorage[key], `${STORAGE_PREFIX}persist:map`);
    return JSON.parse(JSON.parse(record).camera);
  }

  async getScreenPoint(position: LatLon): Promise<Point> {
    return projectPosition({ ...(await this.getCamera()), ...this.page.viewportSize()! }, position);
  }

  async tapMap(position: LatLon) {
    const { x, y } = await this.getScreenPoint(position);
    await this.page.touchscreen.tap(x, y);
  }

  async longPressMap(position: LatLon) {
    await this.touch([[await this.getScreenPoint(position)]], 700);
  }

  /** Puts fingers down at the first step, holds for `holdMs`, moves through the other steps and lifts. */
  async touch(steps: Point[][], holdMs = 0) {
    const session = await this.page.context().newCDPSession(this.page);
    for (const [index, fingers] of steps.entries()) {
      const touchPoints = fingers.map((finger, id) => ({ ...finger, id }));
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
      // The page's own timer fires after the recogniser's, however busy its thread is.
      if (index === 0 && holdMs > 0)
        await this.page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), holdMs);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name }).last().click();
  }
}
