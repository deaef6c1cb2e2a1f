import { loadGateSamplers } from '@/state/radar/gateSamplers';

import { advanceTime, createRadarServices, delayResponses } from './startRadar';

function startLoading(sweepCount: number) {
  const { services, server, radar } = createRadarServices();
  const scans = Array.from({ length: sweepCount }, (_, tilt) => radar.publishScan(Date.now(), { tilt }));
  for (const { dataPath } of scans) delayResponses(server, dataPath, () => 1000);
  const [controller, onSettled] = [new AbortController(), jest.fn()];
  loadGateSamplers(services, scans, controller.signal, onSettled);
  return { server, radar, scans, controller, onSettled };
}

test('three sweeps download at a time', async () => {
  const { radar } = startLoading(8);
  await advanceTime(500);
  expect(radar.getDownloadedPaths()).toHaveLength(3);
});

test('a failed sweep does not stop the later ones', async () => {
  const { server, scans, onSettled } = startLoading(8);
  server.handlers.delete(scans[0]!.dataPath);
  await advanceTime(5000);
  expect(onSettled.mock.calls.map(([, sampler]) => sampler === 'failed')).toEqual([
    true,
    ...Array(7).fill(false),
  ]);
});

test('an abort stops the remaining downloads', async () => {
  const { radar, controller } = startLoading(8);
  await advanceTime(500);
  controller.abort();
  await advanceTime(5000);
  expect(radar.getDownloadedPaths()).toHaveLength(3);
});
