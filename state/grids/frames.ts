import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { findNearestFrame, findObservedFrame, thinFrames } from '@/core/grids/frames';
import { createByKind, type GridKind } from '@/core/grids/kinds';

import { selectArchiveWindow, selectIsArchive } from '../archive/slice';
import { selectIsLayerActive } from '../layers';
import { selectFrameTimes, selectPastFrameTime } from '../radar/frameTime';
import type { RootState } from '../store';
import { selectListing } from './data';
import type { GridFrame, GridLayer } from './endpoints';
import { selectArchiveTime, selectGridOptions } from './options';

const NO_FRAMES: GridFrame[] = [];

/** Keeps one result. The default would keep one for each frame time and viewport. */
export const createLatestSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

/** Null for a layer that is off, locked, loading or refused. */
export function selectGridLayer(state: RootState, kind: GridKind): GridLayer | null {
  return (selectIsLayerActive(state, kind) && selectListing(state, kind)?.layer) || null;
}

/**
 * A model has its own slider. So have the satellite and the mosaic while the radar has no loop.
 * In the radar's archive, every layer follows the radar.
 */
export function selectHasOwnTimeline(state: RootState, kind: GridKind): boolean {
  if (selectIsArchive(state)) return false;
  if (kind === 'model') return true;
  return (kind === 'satellite' || kind === 'mosaic') && selectFrameTimes(state).length < 2;
}

export function selectFollowsRadar(state: RootState, kind: GridKind): boolean {
  return !selectHasOwnTimeline(state, kind) && selectArchiveTime(state, kind) === null;
}

/** The time that the radar loop or the layer's own slider asks for, or null for the layer's default. */
export function selectRequestedTime(state: RootState, kind: GridKind): number | null {
  if (selectHasOwnTimeline(state, kind)) return selectGridOptions(state).selectedTimes[kind] ?? null;
  return selectFollowsRadar(state, kind) ? selectPastFrameTime(state) : null;
}

function findFrame(layer: GridLayer, timeMs: number): GridFrame | undefined {
  return layer.forecast ? findNearestFrame(layer.frames, timeMs) : findObservedFrame(layer, timeMs);
}

function createFrameSelectors(kind: GridKind) {
  const selectLayer = (state: RootState) => selectGridLayer(state, kind);

  /** The newest observation, the archive's frame or the forecast hour nearest to the present. */
  const selectDefaultFrame = createLatestSelector(
    selectLayer,
    (state: RootState) => selectArchiveTime(state, kind) ?? selectListing(state, kind)?.receivedMs ?? 0,
    (state: RootState) => selectArchiveWindow(state)?.timeMs,
    // The maximum allows for a device clock that is behind the server's.
    (layer, timeMs, windowTimeMs) =>
      layer ? findFrame(layer, windowTimeMs ?? Math.max(timeMs, Date.parse(layer.validTime))) : undefined,
  );

  /** The frame that belongs on the map, or undefined for a gap. */
  const selectTargetFrame = createLatestSelector(
    selectLayer,
    selectDefaultFrame,
    (state: RootState) => selectRequestedTime(state, kind),
    (layer, defaultFrame, timeMs) => (layer && timeMs !== null ? findFrame(layer, timeMs) : defaultFrame),
  );

  /** The steps of the layer's own slider. */
  const selectTimelineFrames = createLatestSelector(
    (state: RootState) => (selectHasOwnTimeline(state, kind) ? selectLayer(state) : null),
    (layer) => (layer?.forecast ? layer.frames : thinFrames(layer?.frames ?? NO_FRAMES)),
  );

  /** The frames that the radar loop shows, newest first. */
  const selectRadarLoopFrames = createLatestSelector(
    (state: RootState) => (selectFollowsRadar(state, kind) ? selectLayer(state) : null),
    selectFrameTimes,
    selectIsArchive,
    (layer, timesMs, isArchive) => {
      // The newest frame of a live loop shows the default frame.
      const pastTimesMs = isArchive ? timesMs : timesMs.slice(0, -1);
      const frames = layer ? pastTimesMs.flatMap((timeMs) => findFrame(layer, timeMs) ?? []) : [];
      return [...new Set(frames)].reverse();
    },
  );

  return { selectDefaultFrame, selectTargetFrame, selectTimelineFrames, selectRadarLoopFrames };
}

export const FRAME_SELECTORS = createByKind(createFrameSelectors);
