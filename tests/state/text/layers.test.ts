import { describeLayerStatus } from '@/core/layers/status';
import { MINUTE_MS } from '@/core/time';
import { setArchiveWindow } from '@/state/archive/slice';
import { selectDisplayedStrikes, selectLightningStatus } from '@/state/features/lightning';
import { selectObservationStatus } from '@/state/features/observations';
import type { AppStore } from '@/state/store';
import { selectDiscussionStatus, selectDisplayedDiscussions } from '@/state/text/discussions';
import { selectOutlookKey, setReportHistory, updateOutlookKey } from '@/state/text/options';
import { selectOutlookStatus, selectRiskAreas } from '@/state/text/outlooks';
import { selectDisplayedReports, selectStormReportStatus } from '@/state/text/stormReports';

import {
  createMetadata,
  createStrikeBody,
  formatPastTime,
  getPastTime,
  NOW_MS,
} from '../../support/featureResponses';
import { startFeatureLayer } from '../../support/startFeatureLayer';
import {
  createDiscussion,
  createOutlook,
  createOutlookBody,
  createStormReport,
  startTextLayer,
} from '../../support/textResponses';

jest.useFakeTimers();

/** The age of the end of the archive window, which is one hour long. */
const ARCHIVE_AGE_MIN = 100_000;
const ARCHIVE_METADATA = createMetadata([[ARCHIVE_AGE_MIN + 500, ARCHIVE_AGE_MIN]]);

const createCollection = (...features: object[]) => ({ ...createMetadata([[400, 0]]), features });
const getReportIds = (store: AppStore) => selectDisplayedReports(store.getState()).map(({ id }) => id);
const getRiskNames = (store: AppStore) => selectRiskAreas(store.getState()).map(({ shortName }) => shortName);

/** Shows the time `offsetMin` after the start of the archive window. */
async function showArchiveTime(store: AppStore, offsetMin: number) {
  const [startMs, endMs] = [getPastTime(ARCHIVE_AGE_MIN + 60), getPastTime(ARCHIVE_AGE_MIN)];
  store.dispatch(setArchiveWindow({ startMs, endMs, timeMs: startMs + offsetMin * MINUTE_MS }));
  await jest.advanceTimersByTimeAsync(500);
}

test.each(['outlook', 'discussion', 'stormReport'] as const)('%s makes no request at tier 0', async (id) => {
  const { getParams } = await startTextLayer(id, {}, 0);
  expect(getParams()).toEqual([]);
});

test('an outlook without areas is a state of its own', async () => {
  const { store } = await startTextLayer('outlook', createOutlookBody(createOutlook({})));
  expect(describeLayerStatus(selectOutlookStatus(store.getState()), NOW_MS, 'utc')).toBe(
    'No risk area · 1 h ago',
  );
});

test('an outlook leaves the map when it expires offline', async () => {
  const body = createOutlookBody(createOutlook({ HIGH: 1 }, { expires: formatPastTime(-1) }));
  const { store, disconnect } = await startTextLayer('outlook', body);
  expect(getRiskNames(store)).toEqual(['High']);
  disconnect();
  await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(getRiskNames(store)).toEqual([]);
  expect(selectOutlookStatus(store.getState())).toEqual({ kind: 'offline', validTimeMs: null });
});

test('another outlook type never shows the areas of the previous one', async () => {
  const { store, disconnect } = await startTextLayer(
    'outlook',
    createOutlookBody(createOutlook({ HIGH: 1 })),
  );
  disconnect();
  store.dispatch(updateOutlookKey({ type: 'rainfall' }));
  expect(getRiskNames(store)).toEqual([]);
});

test('a type with fewer days lowers the chosen day', async () => {
  const { store } = await startTextLayer('outlook', createOutlookBody());
  store.dispatch(updateOutlookKey({ day: 6 }));
  store.dispatch(updateOutlookKey({ type: 'tornado' }));
  expect(selectOutlookKey(store.getState())).toEqual({ type: 'tornado', day: 2 });
});

test('the archive changes outlook with the displayed time, from one request', async () => {
  const { store, setData, getParams } = await startTextLayer('outlook', createOutlookBody());
  const createIssuance = (label: string, ageMin: number) =>
    createOutlook({ [label]: 1 }, { issued: formatPastTime(ageMin), validFrom: formatPastTime(ageMin) });
  setData(
    createOutlookBody(
      createIssuance('SLGT', ARCHIVE_AGE_MIN + 200),
      createIssuance('MDT', ARCHIVE_AGE_MIN + 30),
    ),
  );
  await showArchiveTime(store, 10);
  expect(getRiskNames(store)).toEqual(['Slight']);
  await showArchiveTime(store, 50);
  expect(getRiskNames(store)).toEqual(['Moderate']);
  expect(getParams().map(({ time }) => time)).toEqual([undefined, formatPastTime(ARCHIVE_AGE_MIN)]);
});

test('a discussion expires by the clock while offline', async () => {
  const body = createCollection(createDiscussion({ expires: formatPastTime(-1) }));
  const { store, disconnect } = await startTextLayer('discussion', body);
  expect(selectDisplayedDiscussions(store.getState())).toHaveLength(1);
  disconnect();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(selectDisplayedDiscussions(store.getState())).toEqual([]);
  expect(selectDiscussionStatus(store.getState())).toEqual({ kind: 'offline', validTimeMs: NOW_MS });
});

test('reports older than the chosen history are hidden', async () => {
  const { store } = await startTextLayer(
    'stormReport',
    createCollection(createStormReport(30), createStormReport(90)),
  );
  store.dispatch(setReportHistory(1));
  expect(getReportIds(store)).toEqual(['hail-30']);
});

test('a report that arrives hours after its event appears', async () => {
  const { store, setData, getParams } = await startTextLayer('stormReport', createCollection());
  expect(selectStormReportStatus(store.getState()).summary).toBe('None in 3 h');
  setData(createCollection(createStormReport(150)));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(getParams().at(-1).start).toBe(formatPastTime(360));
  expect(getReportIds(store)).toEqual(['hail-150']);
});

test('the archive shows the reports up to the displayed time, from one request', async () => {
  const { store, setData, getParams } = await startTextLayer('stormReport', createCollection());
  setData({ ...ARCHIVE_METADATA, features: [createStormReport(ARCHIVE_AGE_MIN + 30)] });
  await showArchiveTime(store, 10);
  expect(getReportIds(store)).toEqual([]);
  await showArchiveTime(store, 50);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getReportIds(store)).toHaveLength(1);
  expect(getParams().map(({ time }) => time)).toEqual([undefined, formatPastTime(ARCHIVE_AGE_MIN)]);
});

test("the archive never shows today's reports, even when its own request fails", async () => {
  const { store, disconnect } = await startTextLayer('stormReport', createCollection(createStormReport(5)));
  disconnect();
  await showArchiveTime(store, 10);
  expect(getReportIds(store)).toEqual([]);
  expect(selectStormReportStatus(store.getState())).toEqual({ kind: 'offline', validTimeMs: null });
});

test('the archive shows the lightning of its time', async () => {
  const { store, setResponse } = await startFeatureLayer('lightning', { data: createStrikeBody([3]) });
  setResponse({ data: createStrikeBody([ARCHIVE_AGE_MIN + 55], ARCHIVE_METADATA) });
  await showArchiveTime(store, 10);
  expect([...selectDisplayedStrikes(store.getState())!.strikes.timesMs]).toEqual([
    getPastTime(ARCHIVE_AGE_MIN + 55),
  ]);
  expect(describeLayerStatus(selectLightningStatus(store.getState()), NOW_MS, 'utc')).toBe(
    '09:30 UTC · Mar 12, 2026',
  );
});

test('observations say that they have no data for an old archive time', async () => {
  const { store, setResponse } = await startFeatureLayer('observation', { data: createCollection() });
  setResponse({ status: 422, data: { code: 'time_out_of_range' } });
  await showArchiveTime(store, 10);
  expect(selectObservationStatus(store.getState())).toEqual({ kind: 'gap', validTimeMs: null });
});
