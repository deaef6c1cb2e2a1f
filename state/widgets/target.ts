import type { LatLon } from '@/core/geo/greatCircle';
import { DAY_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { selectUserPosition } from '../location/slice';
import { selectBestSite } from '../savedLocations/selectors';
import { selectSavedLocation } from '../savedLocations/slice';
import { type RadarSite, selectSite } from '../sites/slice';
import type { RootState } from '../store';
import { parseStoredJson } from '../stored/filters';
import { storedWidgetPosition } from '../stored/userData';

const POSITION_KEY = 'widgets:position';
const MAX_POSITION_AGE_MS = DAY_MS;

/** What a snapshot is centred on. `site` is undefined where no radar reaches. */
export type WidgetTarget =
  | { kind: 'saved'; position: LatLon; site: RadarSite | undefined; name: string }
  | { kind: 'device'; position: LatLon; site: RadarSite | undefined }
  | { kind: 'site'; position: LatLon; site: RadarSite };

/** Keeps the position for the background task, which has no permission to read it. Null deletes it. */
export async function storeWidgetPosition(services: Services, position: LatLon | null): Promise<void> {
  if (!position) return services.storage.removeItem(POSITION_KEY);
  return services.storage.setItem(POSITION_KEY, JSON.stringify({ position, timeMs: services.getTime() }));
}

async function readWidgetPosition({ location, storage, getTime }: Services): Promise<LatLon | null> {
  const record = storedWidgetPosition.safeParse(parseStoredJson(await storage.getItem(POSITION_KEY))).data;
  if (!record) return null;
  const { position, timeMs } = record;
  if (getTime() - timeMs <= MAX_POSITION_AGE_MS && (await location.getPermission()) === 'granted')
    return position;
  await storage.removeItem(POSITION_KEY);
  return null;
}

/** The saved location with `locationId`, or else the device's position, or else the last radar. */
export async function resolveWidgetTarget(
  state: RootState,
  services: Services,
  locationId: string,
): Promise<WidgetTarget | null> {
  const saved = selectSavedLocation(state, locationId);
  if (saved) return { kind: 'saved', position: saved, site: selectBestSite(state, saved), name: saved.name };
  const position = selectUserPosition(state) ?? (await readWidgetPosition(services));
  if (position) return { kind: 'device', position, site: selectBestSite(state, position) };
  const site = selectSite(state);
  return site && { kind: 'site', position: site, site };
}
