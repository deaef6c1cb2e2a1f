import type { LatLon } from '@/core/geo/greatCircle';
import type { LocationPermission, LocationService, TrackingListener } from '@/services/location';

/** Permission is denied until a test calls `allow` or changes `permission`. */
export class FakeLocation implements LocationService {
  permission: LocationPermission = 'denied';
  /** What the user chooses when the system prompts. */
  promptAnswer: LocationPermission = 'denied';
  readonly watchers = new Set<{ onPosition: (position: LatLon) => void; onError: () => void }>();
  tracker: { onPosition: TrackingListener; onError: () => void } | null = null;
  readonly openSettings = jest.fn(async () => {});
  private position: LatLon | null = null;

  allow(position: LatLon) {
    this.permission = 'granted';
    this.moveTo(position);
  }

  /** Null is a loss of signal, which the device does not report. */
  moveTo(position: LatLon | null) {
    this.position = position;
    if (!position) return;
    this.watchers.forEach(({ onPosition }) => onPosition(position));
    void this.tracker?.onPosition({ ...position, ageMs: 0, speedMps: null, headingDeg: null });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async watchPosition(onPosition: (position: LatLon) => void, onError: () => void) {
    const watcher = { onPosition, onError };
    this.watchers.add(watcher);
    if (this.position) onPosition(this.position);
    return () => void this.watchers.delete(watcher);
  }

  requestTrackingPermission() {
    return this.requestPermission();
  }

  async startTracking(onPosition: TrackingListener, onError: () => void) {
    this.tracker = { onPosition, onError };
    this.moveTo(this.position);
  }

  async stopTracking() {
    this.tracker = null;
  }
}

export const createFakeLocation = () => new FakeLocation();
