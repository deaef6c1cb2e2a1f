import { selectDisplayedStrikes } from '@/state/features/lightning';
import { selectObservationStatus } from '@/state/features/observations';
import { selectDisplayedStorms, selectProbabilityStatus } from '@/state/features/probabilities';
import * as frameTime from '@/state/radar/frameTime';
import type { AppStore } from '@/state/store';

import {
  createMetadata,
  createReport,
  createStorm,
  createStormBody,
  createStrikeBody,
  getPastTime,
} from '../../support/featureResponses';
import { startFeatureLayer } from '../../support/startFeatureLayer';

jest.useFakeTimers();
jest.mock('@/state/radar/frameTime', () => ({
  ...jest.requireActual('@/state/radar/frameTime'),
  selectPastFrameTime: jest.fn(),
  selectFrameTimes: jest.fn(),
}));

const STORM_BODY = createStormBody([
  createStorm(40, 10),
  createStorm(22, 30),
  createStorm(20, 40),
  createStorm(2, 90),
]);

beforeEach(() => {
  jest.mocked(frameTime.selectPastFrameTime).mockReturnValue(null);
  jest.mocked(frameTime.selectFrameTimes).mockReturnValue([45, 25, 5].map(getPastTime));
});

function getStateAtFrame(store: AppStore, ageMin: number) {
  jest.mocked(frameTime.selectPastFrameTime).mockReturnValue(getPastTime(ageMin));
  return { ...store.getState() };
}

test('the request covers the oldest frame and its history', async () => {
  const { getParams } = await startFeatureLayer('lightning', { data: createStrikeBody([]) });
  expect(getParams()[0].start).toBe('2026-05-20T19:40:00.000Z');
});

test('a past frame shows the strikes of the 15 minutes before it', async () => {
  const { store } = await startFeatureLayer('lightning', { data: createStrikeBody([41, 39, 25, 24]) });
  expect([...selectDisplayedStrikes(getStateAtFrame(store, 25))!.strikes.timesMs]).toEqual(
    [39, 25].map(getPastTime),
  );
});

test('a past frame shows the outlines that were current then', async () => {
  const { store } = await startFeatureLayer('probability', { data: STORM_BODY });
  expect(selectDisplayedStorms(getStateAtFrame(store, 21)).map(({ id }) => id)).toEqual(['7-22']);
});

test('the newest frame shows the newest outlines', async () => {
  const { store } = await startFeatureLayer('probability', { data: STORM_BODY });
  expect(selectDisplayedStorms(store.getState()).map(({ id }) => id)).toEqual(['7-2']);
});

test('a frame more than 10 minutes after the last file is a gap', async () => {
  const { store } = await startFeatureLayer('probability', { data: STORM_BODY });
  expect(selectProbabilityStatus(getStateAtFrame(store, 25)).kind).toBe('gap');
});

test('the valid time of observations is that of the newest report', async () => {
  const { store } = await startFeatureLayer('observation', {
    data: { ...createMetadata(), features: [createReport(50)] },
  });
  expect(selectObservationStatus(store.getState())).toEqual({ kind: 'ready', validTimeMs: getPastTime(50) });
});
