import type { Schemas } from './api/types';

/** A loop's optional parameters may be left out. */
export type PushSubscription = Omit<Schemas['PushSubscription'], 'loops'> & {
  loops: Record<string, Partial<Schemas['SelectionQuery']>>;
};

export interface PushHandlers {
  onOpen(): void;
  onStatus(status: Schemas['PushStatus']): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface PushSocket {
  send(subscription: PushSubscription): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface PushClient {
  openSocket(handlers: PushHandlers): PushSocket;
}

export function createPushClient(apiUrl: string): PushClient {
  return {
    openSocket({ onOpen, onStatus, onClose }) {
      const socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/push`);
      socket.onopen = onOpen;
      socket.onmessage = ({ data }) => onStatus(JSON.parse(data as string) as Schemas['PushStatus']);
      socket.onclose = onClose;
      return {
        send: (subscription) => socket.send(JSON.stringify(subscription)),
        close() {
          socket.onopen = socket.onmessage = socket.onclose = null;
          socket.close();
        },
      };
    },
  };
}
