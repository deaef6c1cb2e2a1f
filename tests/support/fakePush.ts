import type { PushHandlers, PushSubscription } from '@/services/push';

/** A socket stays unopened, like one to an unreachable server, until the test calls its handlers. */
export function createFakePush() {
  const sockets: (PushHandlers & { subscriptions: PushSubscription[]; isClosed: boolean })[] = [];
  return {
    sockets,
    openSocket(handlers: PushHandlers) {
      const socket: (typeof sockets)[number] = { ...handlers, subscriptions: [], isClosed: false };
      sockets.push(socket);
      return {
        send: (subscription: PushSubscription) => void socket.subscriptions.push(subscription),
        close: () => void (socket.isClosed = true),
      };
    },
  };
}
