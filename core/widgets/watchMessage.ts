import type { WidgetSnapshot } from './types';

/** WatchConnectivity refuses an application context above 256 KiB. */
export const MAX_MESSAGE_LENGTH = 240_000;

/** Returns the snapshot as JSON, without as many of its oldest frames as the size limit requires. */
export function encodeWatchMessage(snapshot: WidgetSnapshot): string {
  const message = JSON.stringify(snapshot);
  if (message.length <= MAX_MESSAGE_LENGTH || snapshot.frames.length === 0) return message;
  return encodeWatchMessage({ ...snapshot, frames: snapshot.frames.slice(1) });
}
