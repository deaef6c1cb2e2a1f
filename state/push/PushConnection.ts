import { SECOND_MS } from '@/core/time';
import type { Schemas } from '@/services/api/types';
import type { PushSocket } from '@/services/push';
import type { Services } from '@/services/types';

import { recordResponse } from '../alerts/healthSlice';
import { PANE_INDICES } from '../panes/slice';
import { getLoopKey } from '../radar/loopSelection';
import { selectLiveSelection } from '../radar/selectors';
import type { AppStore, RootState } from '../store';
import { type Unsubscribe, watchState } from '../subscriptions';
import { clearPushStatus, selectAlertRevision, setPushStatus } from './slice';

/** The server sends a status at least every 15 s. */
const SILENCE_TIMEOUT_MS = 35 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 120 * SECOND_MS;

/** The socket does not carry the data plan's key, so those loops are polled. */
const selectPushedSelections = (state: RootState) =>
  PANE_INDICES.flatMap((paneIndex) => selectLiveSelection(state, paneIndex) ?? []).filter(
    (selection) => selection.provider !== 'dataPlan',
  );

/** Keeps one WebSocket open until it is stopped. Each new socket has a new tier token. */
export class PushConnection {
  private socket: PushSocket | undefined;
  private stopSubscribing: Unsubscribe | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {}

  async connect(): Promise<void> {
    const token = await this.services.billing.fetchTierToken().catch(() => null);
    if (this.isStopped) return;
    if (token === null) return this.scheduleReconnection();
    this.socket = this.services.push.openSocket({
      onOpen: () => this.startSubscribing(token),
      onStatus: (status) => this.handleStatus(status),
      onClose: () => this.scheduleReconnection(),
    });
    this.setTimer(() => this.scheduleReconnection(), SILENCE_TIMEOUT_MS);
  }

  stop(): void {
    this.isStopped = true;
    this.disconnect();
  }

  private startSubscribing(token: string): void {
    this.stopSubscribing = watchState(this.store, selectPushedSelections, (selections) => {
      const loops = Object.fromEntries(selections.map((selection) => [getLoopKey(selection), selection]));
      this.socket?.send({ token, loops });
    });
  }

  private handleStatus(status: Schemas['PushStatus']): void {
    const { store } = this;
    const state = store.getState();
    this.failureCount = 0;
    this.setTimer(() => this.scheduleReconnection(), SILENCE_TIMEOUT_MS);
    // An unchanged revision confirms the alert list, as a 304 does.
    const isUnchanged = status.revisions?.alerts === selectAlertRevision(state);
    if (isUnchanged && !state.alertHealth.hasRequestFailed) {
      store.dispatch(recordResponse({ nowMs: this.services.getTime() }));
    }
    store.dispatch(setPushStatus(status));
  }

  private scheduleReconnection(): void {
    this.disconnect();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++, MAX_RECONNECT_DELAY_MS);
    // The random part spreads the clients of a restarted server.
    this.setTimer(() => void this.connect(), delayMs * (0.5 + Math.random() / 2));
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    this.stopSubscribing?.();
    this.socket?.close();
    this.stopSubscribing = this.socket = undefined;
    this.store.dispatch(clearPushStatus());
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
