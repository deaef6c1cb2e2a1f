import { MINUTE_MS } from '@/core/time';
import type { Scan } from '@/state/radar/slice';

import type { FakeHandler, FakeServices } from './fakeServices';
import { createAzimuths, encodeSweep, type SweepOptions } from './scans';

export const FRAME_INTERVAL_MS = 2 * MINUTE_MS;

/** Serves the radar routes from the scans that a test publishes. */
export function createFakeRadar(server: FakeServices['server']) {
  const scans: Scan[] = [];
  const findScans = ({ site, product, tilt = 0.5 }: { site: string; product: string; tilt?: number }) =>
    scans
      .filter((scan) => scan.siteId === site && scan.productCode === product && scan.tilt === tilt)
      .sort((first, second) => second.scanTime.localeCompare(first.scanTime));

  const getNewestScan: FakeHandler = ({ params }) => {
    const [newest] = findScans(params);
    if (!newest) return { status: scans.some((scan) => scan.siteId === params.site) ? 422 : 404 };
    return newest.scanTime === params.since ? { status: 204 } : { data: newest };
  };
  const getScans: FakeHandler = ({ params }) => ({ data: findScans(params).slice(0, params.count) });
  server.handlers.set('/scan', getNewestScan);
  server.handlers.set('/scans', getScans);
  server.handlers.set('/scan/moments', ({ params }) => ({
    data: scans.filter((scan) => scan.scanTime === params.time),
  }));

  function publishScan(timeMs: number, options: SweepOptions = {}): Scan {
    const { siteId = 'KTLX', productCode = 'REF', tilt = 0.5 } = options;
    const { scan, bytes } = encodeSweep({
      azimuthsDeg: createAzimuths(8),
      radialWidthDeg: 45,
      scanTime: new Date(timeMs).toISOString(),
      dataPath: `/scan/data/${siteId}-${productCode}-${tilt}-${timeMs}`,
      ...options,
    });
    scans.push(scan);
    server.handlers.set(scan.dataPath, () => ({ data: bytes.buffer }));
    return scan;
  }

  /** Publishes a loop that ends now, and returns it oldest first. */
  const publishLoop = (frameCount: number, options?: SweepOptions) =>
    Array.from({ length: frameCount }, (_, index) =>
      publishScan(Date.now() - (frameCount - 1 - index) * FRAME_INTERVAL_MS, options),
    );
  const getDownloadedPaths = () =>
    server.requests.map((request) => request.url!).filter((url) => url.startsWith('/scan/data/'));

  return { publishScan, publishLoop, getNewestScan, getScans, getDownloadedPaths };
}
