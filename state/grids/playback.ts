import type { GridKind } from '@/core/grids/kinds';

import { selectIsForeground } from '../device';
import { selectSettings } from '../settings';
import type { AppStore, AppThunk, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { FRAME_SELECTORS } from './frames';
import { selectGridOptions, setGridTime } from './options';
import { selectGridStatus } from './status';

/** A forecast hour changes more than a radar frame does, so it stays longer. */
const FORECAST_STEP_FACTOR = 2;
const LAST_FRAME_STEP_FACTOR = 5;

/** The position of the layer's own slider. */
export function selectTimelineIndex(state: RootState, kind: GridKind): number {
  const { selectTimelineFrames, selectTargetFrame } = FRAME_SELECTORS[kind];
  const timeMs = selectTargetFrame(state)?.timeMs ?? Infinity;
  return Math.max(
    0,
    selectTimelineFrames(state).findLastIndex((frame) => frame.timeMs <= timeMs),
  );
}

/** Choosing the newest observation also follows the ones that arrive later. */
export function seekGridFrame(kind: GridKind, index: number): AppThunk {
  return (dispatch, getState) => {
    const { selectTimelineFrames, selectDefaultFrame } = FRAME_SELECTORS[kind];
    const frame = selectTimelineFrames(getState())[index];
    const isLive = kind !== 'model' && frame === selectDefaultFrame(getState());
    dispatch(setGridTime({ kind, timeMs: isLive ? undefined : frame?.timeMs }));
  };
}

function selectPendingStep(state: RootState) {
  const kind = selectGridOptions(state).playingKind;
  if (!kind || !selectIsForeground(state) || selectGridStatus(state, kind).kind === 'loading') return null;
  const frameCount = FRAME_SELECTORS[kind].selectTimelineFrames(state).length;
  if (frameCount < 2) return null;
  const nextIndex = (selectTimelineIndex(state, kind) + 1) % frameCount;
  const stepFactor = kind === 'model' ? FORECAST_STEP_FACTOR : 1;
  const delayMs = selectSettings(state).loopMs * (nextIndex === 0 ? LAST_FRAME_STEP_FACTOR : stepFactor);
  return { kind, nextIndex, delayMs };
}

/** Plays a layer's own timeline. It waits for each frame to load. */
export function startGridPlayback(store: AppStore): Unsubscribe {
  return watchState(store, selectPendingStep, (step) => {
    if (!step) return;
    const timer = setTimeout(() => store.dispatch(seekGridFrame(step.kind, step.nextIndex)), step.delayMs);
    return () => clearTimeout(timer);
  });
}
