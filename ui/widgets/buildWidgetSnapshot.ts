import { getScanTimeMs } from '@/core/radar/loop';
import { formatSiteId } from '@/core/sites/sites';
import { createLocationUrl } from '@/core/widgets/links';
import { formatWidgetTime } from '@/core/widgets/statuses';
import { buildTimeline, createUnconfiguredEntry } from '@/core/widgets/timeline';
import type { WidgetFormat, WidgetSnapshot } from '@/core/widgets/types';
import { UNITED_STATES_CAMERA } from '@/state/map';
import {
  selectActiveWarnings,
  selectFeedHealthAt,
  selectHasUnmappedWarnings,
} from '@/state/savedLocations/selectors';
import { selectSettings } from '@/state/settings';
import { loadWidgetScans } from '@/state/widgets/scans';
import { resolveWidgetTarget, type WidgetTarget } from '@/state/widgets/target';

import type { MapLayerContext } from '../map/mapLayer';
import { findDefaultName } from '../savedLocations/findDefaultName';
import { createOffscreenContext, type LayerDependencies } from '../snapshot/drawLayers';
import { getThumbnailViewport, renderFrame, renderOverlay } from './thumbnails';

/** The device's position is named by its town, because it can be hours old in the background. */
async function describeTarget(context: MapLayerContext, target: WidgetTarget, locationId: string) {
  if (target.kind === 'saved')
    return { title: target.name, url: createLocationUrl({ name: 'id', value: locationId }) };
  if (target.kind === 'device')
    return { title: `Near ${await findDefaultName(context, target.position)}`, url: createLocationUrl() };
  const { id, name } = target.site;
  return { title: `${name} radar`, url: createLocationUrl({ name: 'site', value: id }) };
}

function buildUnconfiguredSnapshot(context: MapLayerContext, locationId: string, { sizePt }: WidgetFormat) {
  const viewport = { ...UNITED_STATES_CAMERA, width: sizePt, height: sizePt };
  return {
    locationId,
    title: 'Couplet',
    url: 'couplet://sites',
    frames: [{ image: renderFrame(context, viewport, null), timeText: '' }],
    overlays: [],
    entries: [createUnconfiguredEntry(context.services.getTime())],
  };
}

/**
 * Builds what a widget or the watch shows for `locationId`. It needs no view. Warnings come from the store,
 * and the only requests are for the scans of the chosen radar.
 */
export async function buildWidgetSnapshot(
  dependencies: LayerDependencies,
  locationId: string,
  format: WidgetFormat,
): Promise<WidgetSnapshot> {
  const { store, services } = dependencies;
  const context = await createOffscreenContext(dependencies);
  const target = await resolveWidgetTarget(store.getState(), services, locationId);
  if (!target) return buildUnconfiguredSnapshot(context, locationId, format);

  const { position, site } = target;
  const scans = site ? await loadWidgetScans(store.getState(), services, site.id, format.frameCount) : [];
  const newest = scans.at(-1);
  const state = store.getState();
  const { units, timeDisplay } = selectSettings(state);
  const display = { nowMs: services.getTime(), units, timeDisplay };
  const { entries, overlayWarnings } = buildTimeline({
    ...display,
    position,
    insideLabel: target.kind === 'site' ? 'At radar' : undefined,
    siteLabel: site ? formatSiteId(site.id) : null,
    scanTimeMs: newest ? getScanTimeMs(newest.scan) : null,
    warnings: selectActiveWarnings(state),
    feedHealth: selectFeedHealthAt(state, position),
    hasUnmappedWarnings: selectHasUnmappedWarnings(state, position),
  });

  const viewport = getThumbnailViewport(position, format);
  const frames = scans.map((loaded) => ({
    image: renderFrame(context, viewport, target, loaded),
    timeText: formatWidgetTime(getScanTimeMs(loaded.scan), display),
  }));
  return {
    locationId,
    ...(await describeTarget(context, target, locationId)),
    frames: newest ? frames : [{ image: renderFrame(context, viewport, target), timeText: '' }],
    overlays: overlayWarnings.map((warnings) => renderOverlay(viewport, target, warnings)),
    entries,
  };
}
