import { getStationPosition } from '@/core/features/stations';
import { getStormCenter } from '@/core/features/storms';
import { getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import type { Schemas } from '@/services/api/types';
import type { FeatureLayerId } from '@/state/features/windowQuery';

import { type App, type LaunchOptions, NORMAN } from './App';
import { expect } from './fixtures';

export const LAYER_PATHS = {
  lightning: '/lightning',
  observation: '/layer/observation',
  probability: '/layer/probability',
};

/** Where the mature simulated storm passes, clear of any radar's marker. */
export const STORM_AREA: LatLon = { lat: 35.13, lon: -97.36 };

const VALID_TIME_PATTERN = /\d:\d\d [AP]M [A-Z]+ · /;

const MIN_STATION_SPACING_M = 10_000;

export const getChip = (app: App, id: FeatureLayerId) => app.page.getByTestId(`layer-status-${id}`);

export function launchWithLayers(app: App, ids: FeatureLayerId[], options: LaunchOptions = {}) {
  const enabled = Object.fromEntries(ids.map((id) => [id, true]));
  return app.launch({ tier: 2, ...options, state: { layers: { enabled, opacities: {} }, ...options.state } });
}

export async function waitForData(app: App, id: FeatureLayerId) {
  await expect(getChip(app, id)).toContainText(VALID_TIME_PATTERN, { timeout: 60_000 });
}

async function readLastBody<Body extends { isComplete: boolean }>(
  app: App,
  id: FeatureLayerId,
): Promise<Body> {
  let body: Body | undefined;
  await expect(async () => {
    body = await (await app.getRequests(LAYER_PATHS[id]).at(-1)?.response())?.json();
    expect(body?.isComplete).toBe(true);
  }).toPass({ timeout: 60_000 });
  await waitForData(app, id);
  return body!;
}

const findNearest = <Item extends LatLon>(items: Item[], target: LatLon) =>
  items.reduce((best, item) => (getDistanceM(item, target) < getDistanceM(best, target) ? item : best));

/** The simulated storms move while the tests run, so positions come from what the app received. */
export async function findStorm(app: App, target = NORMAN) {
  const { features, validTime } = await readLastBody<Schemas['ProbabilityCollection']>(app, 'probability');
  const storms = features
    .filter(({ properties }) => properties.time === validTime)
    .map((feature) => ({ ...getStormCenter(feature), ...feature.properties }));
  return findNearest(storms, target);
}

export async function findStation(app: App, target = NORMAN) {
  const { features } = await readLastBody<Schemas['ObservationCollection']>(app, 'observation');
  const reports = features.map((feature) => ({ ...getStationPosition(feature), ...feature.properties }));
  // A station with a close neighbour may be thinned out, and then cannot be tapped.
  const isIsolated = (report: (typeof reports)[number]) =>
    reports.every(
      (other) => other.stationId === report.stationId || getDistanceM(other, report) > MIN_STATION_SPACING_M,
    );
  return findNearest(
    reports.filter(isIsolated).sort((first, second) => second.time.localeCompare(first.time)),
    target,
  );
}

export async function findStrike(app: App, target = STORM_AREA) {
  const { lon, lat, timestamps } = await readLastBody<Schemas['LightningStrikes']>(app, 'lightning');
  const strikes = timestamps.map((timestamp, index) => ({ timestamp, lon: lon[index]!, lat: lat[index]! }));
  return findNearest(
    strikes.filter(({ timestamp }) => timestamp > timestamps.at(-1)! - 120),
    target,
  );
}
