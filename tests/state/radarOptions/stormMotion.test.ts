import { MINUTE_MS } from '@/core/time';
import { setProduct } from '@/state/radar/slice';
import { selectAppliedMotion } from '@/state/radarOptions/selectors';
import { updateRadarOptions } from '@/state/radarOptions/slice';
import { MANUAL_MOTION_DEBOUNCE_MS } from '@/state/radarOptions/stormMotion';
import { setSite } from '@/state/sites/slice';

import { createAlert, createAlertList, createHazards, getTimeAfter, MOORE } from '../../support/alerts';
import { advanceTime, createRadarServices, startRadar } from '../radar/startRadar';

type Motion = { headingDeg: number; speedMps: number };

async function startStormRelativeLoop(warningMotion: Motion | null, trackMotion?: Motion) {
  const { services, server, radar } = createRadarServices();
  radar.publishLoop(2, { productCode: 'SRV' });
  let version = 0;
  const setWarningMotion = (motion: Motion | null) => {
    const hazards = createHazards({ motion: motion && { ...motion, time: getTimeAfter(0), positions: [] } });
    const alert = createAlert({ hazards, issued: new Date().toISOString(), expires: getTimeAfter(120) });
    const list = createAlertList([alert], { version: ++version });
    server.handlers.set('/alerts', () => ({ data: list }));
  };
  setWarningMotion(warningMotion);
  const time = getTimeAfter(0);
  const tracks = [{ time, positions: [{ ...MOORE, time }], motion: trackMotion ?? null }];
  server.handlers.set('/tracks', () => ({
    data: { volumes: [{ time, tracks }], nextSince: time, hasMore: false },
  }));
  const { store } = await startRadar(services);
  store.dispatch(setProduct('SRV'));
  await advanceTime();
  const getRequestedMotions = () => [
    ...new Set(
      server
        .getRequests('/scan')
        .filter(({ params }) => params.product === 'SRV')
        .map(({ params }) => `${params.motionFromDeg}/${params.motionSpeedMps}`),
    ),
  ];
  const getMotion = () => selectAppliedMotion(store.getState());
  return { store, setWarningMotion, getRequestedMotions, getMotion };
}

const NORTHEASTWARD = { headingDeg: 62, speedMps: 10.3 };

test('the heading of a warning is requested as the direction that the storm comes from', async () => {
  const { getRequestedMotions } = await startStormRelativeLoop(NORTHEASTWARD);
  expect(getRequestedMotions()).toEqual(['240/10.5']);
});

test('without a warning motion, the tracks supply it', async () => {
  const { getMotion } = await startStormRelativeLoop(null, { headingDeg: 90, speedMps: 15 });
  expect(getMotion()).toMatchObject({ fromDeg: 270, speedMps: 15, source: 'tracks' });
});

test('without any motion, none is subtracted', async () => {
  const { getRequestedMotions, getMotion } = await startStormRelativeLoop(null);
  expect([getMotion(), getRequestedMotions()]).toEqual([null, ['0/0']]);
});

test.each([
  ['a small change keeps the loop', { headingDeg: 70, speedMps: 11.5 }, ['240/10.5']],
  ['a large change loads a new loop', { headingDeg: 100, speedMps: 11.5 }, ['240/10.5', '280/11.5']],
])('%s', async (_, motion, expectedMotions) => {
  const { setWarningMotion, getRequestedMotions } = await startStormRelativeLoop(NORTHEASTWARD);
  setWarningMotion(motion);
  await advanceTime(2 * MINUTE_MS);
  expect(getRequestedMotions()).toEqual(expectedMotions);
});

test.each([
  [10, true],
  [40, false],
])('%i min after its source has ended, the motion is retained: %s', async (minuteCount, isRetained) => {
  const { setWarningMotion, getMotion } = await startStormRelativeLoop(NORTHEASTWARD);
  setWarningMotion(null);
  await advanceTime(minuteCount * MINUTE_MS);
  expect(getMotion() !== null).toBe(isRetained);
});

test('the motion does not carry over to a distant site', async () => {
  const { store, getMotion } = await startStormRelativeLoop(NORTHEASTWARD);
  store.dispatch(setSite('KLOT'));
  expect(getMotion()).toBeNull();
});

test('of the values that a slider passes, only the last is requested', async () => {
  const { store, getRequestedMotions } = await startStormRelativeLoop(NORTHEASTWARD);
  for (const speedMps of [14, 13, 12, 11]) {
    store.dispatch(updateRadarOptions({ manualMotion: { fromDeg: 240, speedMps } }));
    await advanceTime(50);
  }
  await advanceTime(2 * MANUAL_MOTION_DEBOUNCE_MS);
  expect(getRequestedMotions()).toEqual(['240/10.5', '240/11']);
});

test('clearing the manual motion restores the automatic one', async () => {
  const { store, getMotion } = await startStormRelativeLoop(NORTHEASTWARD);
  store.dispatch(updateRadarOptions({ manualMotion: { fromDeg: 240, speedMps: 11 } }));
  await advanceTime(MANUAL_MOTION_DEBOUNCE_MS);
  store.dispatch(updateRadarOptions({ manualMotion: null }));
  expect(getMotion()).toMatchObject({ speedMps: 10.5, source: 'warning' });
});
