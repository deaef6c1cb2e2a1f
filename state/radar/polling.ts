import { getFrameCap } from '@/core/billing/entitlement';
import { getScanTimeMs } from '@/core/radar/loop';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { selectIsConnected, selectIsForeground } from '../device';
import { revokeLinkedAccount } from '../linkedAccounts/tokens';
import { PANE_INDICES, type PaneIndex } from '../panes/slice';
import { selectPushedScanTime } from '../push/slice';
import { selectFrameCount } from '../settings';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { createRadarRequest } from './api';
import { getLoopKey, type LoopSelection } from './loopSelection';
import { getRadarProblem, PANE_SELECTORS, selectLiveSelection } from './selectors';
import { addScans, type Scan, setPollFailure } from './slice';

export const RETRY_INTERVAL_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = MINUTE_MS;
const BASE_FRAME_COUNT = getFrameCap(0);
/** Lengthens `Retry-After` with each repeat, so that a stalled server is not asked every second. */
const FILL_BACKOFF_FACTOR = 1.15;
const REFUSED_KEY_CODES = ['data_plan_key_invalid', 'data_plan_key_revoked'];

/** Keeps the scan list of one loop current until it is stopped. */
class LoopPoller {
  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isListCurrent = false;
  private isPolling = false;
  private hasFailed = false;
  private fillAttemptCount = 0;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
    private readonly paneIndex: PaneIndex,
    private readonly selection: LoopSelection,
    private readonly frameCount: number,
  ) {}

  async poll(): Promise<void> {
    const { signal } = this.controller;
    let delayMs = POLL_INTERVAL_MS;
    let failure = null;
    const pushedTime = this.getPushedScanTime();
    clearTimeout(this.timer);
    this.isPolling = true;
    try {
      if (this.fillAttemptCount === 0) await this.updateNewestScan();
      if (!this.isListCurrent && !signal.aborted) delayMs = await this.updateScanList();
    } catch (error) {
      failure = toApiFailure(error);
      const problem = getRadarProblem(failure);
      if (problem === 'offline' || problem === 'unavailable') delayMs = RETRY_INTERVAL_MS;
      this.fillAttemptCount = 0;
    }
    if (signal.aborted) return;
    // A scan that was announced during the poll may be missing from its response.
    if (!failure && this.getPushedScanTime() !== pushedTime && this.isBehindPush()) delayMs = 0;
    this.isPolling = false;
    this.hasFailed = failure !== null;
    if (!this.isConfirmedByPush()) this.timer = setTimeout(() => void this.poll(), delayMs);
    const keyedFailure = failure && { ...failure, key: getLoopKey(this.selection) };
    this.store.dispatch(setPollFailure({ paneIndex: this.paneIndex, failure: keyedFailure }));
  }

  /** Polls at once when a scan is announced or push fails. Otherwise push replaces the timer. */
  handlePush(): void {
    if (this.isPolling) return;
    if (this.isConfirmedByPush()) clearTimeout(this.timer);
    else void this.poll();
  }

  getPushedScanTime(): string | null {
    return selectPushedScanTime(this.store.getState(), getLoopKey(this.selection));
  }

  stop(): void {
    this.controller.abort();
    clearTimeout(this.timer);
  }

  private getNewestScan(): Scan | undefined {
    return PANE_SELECTORS[this.paneIndex].selectNewestScan(this.store.getState());
  }

  private isConfirmedByPush(): boolean {
    return this.isListCurrent && !this.hasFailed && this.getPushedScanTime() !== null && !this.isBehindPush();
  }

  private isBehindPush(): boolean {
    const pushedTime = this.getPushedScanTime();
    const newestScan = this.getNewestScan();
    return pushedTime !== null && (!newestScan || getScanTimeMs(newestScan) < Date.parse(pushedTime));
  }

  private async updateNewestScan(): Promise<void> {
    const since = this.getNewestScan()?.scanTime;
    const response = await this.sendRequest<Scan>('/scan', { since });
    if (response.status === 204) return;
    this.storeScans([response.data], false);
    // A radar that repeats a tilt can finish several sweeps between two polls.
    this.isListCurrent = false;
  }

  /** Returns the delay before the next poll. */
  private async updateScanList(): Promise<number> {
    const { response, isShortened } = await this.requestScanList();
    const retryAfterS = Number(response.headers['retry-after'] ?? 0);
    const isFilling = retryAfterS > 0;
    this.storeScans(response.data, !isFilling);
    this.isListCurrent = !isFilling && !isShortened;
    const fillDelayMs = retryAfterS * SECOND_MS * FILL_BACKOFF_FACTOR ** this.fillAttemptCount;
    this.fillAttemptCount = isFilling ? this.fillAttemptCount + 1 : 0;
    return isFilling ? Math.min(fillDelayMs, POLL_INTERVAL_MS) : POLL_INTERVAL_MS;
  }

  /** The base frames need no token, so they still load while the store is unreachable. */
  private async requestScanList() {
    const requestScans = (count: number) =>
      this.sendRequest<Scan[]>('/scans', { count }, count > BASE_FRAME_COUNT);
    try {
      return { response: await requestScans(this.frameCount), isShortened: false };
    } catch (error) {
      if (this.frameCount <= BASE_FRAME_COUNT) throw error;
      return { response: await requestScans(BASE_FRAME_COUNT), isShortened: true };
    }
  }

  /** When a request with a tier token or a data plan key fails, the default provider keeps the loop current. */
  private async sendRequest<Body>(url: string, params: object, isPaidCount = false) {
    const { signal } = this.controller;
    const request = await createRadarRequest(this.services, url, { ...this.selection, ...params });
    try {
      return await this.services.api.send<Body>({
        ...request,
        requiresTier: request.requiresTier || isPaidCount,
        signal,
      });
    } catch (error) {
      const hasCredentials = request.requiresTier || this.selection.provider === 'dataPlan';
      if (!hasCredentials || signal.aborted) throw error;
      if (REFUSED_KEY_CODES.includes(toApiFailure(error).code ?? '')) {
        void this.store.dispatch(revokeLinkedAccount('dataPlan'));
      }
      const defaultParams = { ...request.params, provider: undefined };
      return this.services.api.send<Body>({ url, params: defaultParams, requiresTier: isPaidCount, signal });
    }
  }

  private storeScans(scans: Scan[], isComplete: boolean): void {
    this.store.dispatch(addScans({ key: getLoopKey(this.selection), scans, isComplete }));
  }
}

function startPanePolling(store: AppStore, services: Services, paneIndex: PaneIndex): Unsubscribe {
  // A change of any field starts a new poll at once.
  const selectPollInput = (state: RootState) => ({
    selection: selectLiveSelection(state, paneIndex),
    frameCount: selectFrameCount(state),
    isForeground: selectIsForeground(state),
    isConnected: selectIsConnected(state),
    retryCount: state.radar.retryCount,
  });
  return watchState(store, selectPollInput, ({ selection, frameCount, isForeground }) => {
    if (!selection || !isForeground) return;
    const poller = new LoopPoller(store, services, paneIndex, selection, frameCount);
    void poller.poll();
    const stopWatchingPush = watchState(
      store,
      () => poller.getPushedScanTime(),
      () => poller.handlePush(),
    );
    return combineSubscriptions(stopWatchingPush, () => poller.stop());
  });
}

export function startScanPolling(store: AppStore, services: Services): Unsubscribe {
  return combineSubscriptions(
    ...PANE_INDICES.map((paneIndex) => startPanePolling(store, services, paneIndex)),
  );
}
