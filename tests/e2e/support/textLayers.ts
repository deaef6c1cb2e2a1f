import { toLatLon } from '@/core/alerts/geometry';
import { getDistanceM } from '@/core/geo/greatCircle';
import { HOUR_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';

import { type App, KTLX, type LaunchOptions } from './App';
import { expect } from './fixtures';

type TextLayerId = 'outlook' | 'statement' | 'discussion' | 'stormReport';

const MAX_REPORT_AGE_MS = 2.9 * HOUR_MS;

export const getTextChip = (app: App, id: TextLayerId) => app.page.getByTestId(`layer-status-${id}`);

export function launchWithTextLayers(app: App, ids: TextLayerId[], options: LaunchOptions = {}) {
  const layers = { enabled: Object.fromEntries(ids.map((id) => [id, true])), opacities: {} };
  return app.launch({ tier: 1, ...options, state: { layers, ...options.state } });
}

export async function waitForTextLayer(app: App, id: TextLayerId) {
  await expect(getTextChip(app, id)).toContainText(' · ', { timeout: 60_000 });
}

/** The nearest tornado, whose symbol no other report can hide. */
export async function findTornadoReport(app: App) {
  await waitForTextLayer(app, 'stormReport');
  const response = await app.getRequests('/layer/stormReport').at(-1)!.response();
  const { features, validTime }: Schemas['StormReportCollection'] = await response!.json();
  const reports = features
    .map(({ geometry, properties }) => ({ ...properties, ...toLatLon(geometry.coordinates) }))
    .filter(
      ({ type, time }) => type === 'tornado' && Date.parse(validTime) - Date.parse(time) < MAX_REPORT_AGE_MS,
    );
  // The northern storm track is clear of the control panel.
  return reports
    .filter(({ lat }) => lat > KTLX.lat)
    .sort((first, second) => getDistanceM(first, KTLX) - getDistanceM(second, KTLX))[0]!;
}
