import { createRemoteEventReader, KEY_REPEAT_INTERVAL_MS } from '@/ui/tv/remoteEvents';

const onKey = jest.fn();

beforeEach(() => jest.useFakeTimers());

it('counts the press and the release of a key once', () => {
  const { readEvent } = createRemoteEventReader(onKey);
  readEvent({ eventType: 'left', eventKeyAction: 0 });
  readEvent({ eventType: 'left', eventKeyAction: 1 });
  expect(onKey.mock.calls).toEqual([['left']]);
});

it('reads a swipe as an arrow key', () => {
  createRemoteEventReader(onKey).readEvent({ eventType: 'swipeUp' });
  expect(onKey.mock.calls).toEqual([['up']]);
});

it('repeats a held key until its release', () => {
  const { readEvent } = createRemoteEventReader(onKey);
  readEvent({ eventType: 'longDown', eventKeyAction: 0 });
  jest.advanceTimersByTime(2 * KEY_REPEAT_INTERVAL_MS);
  readEvent({ eventType: 'longDown', eventKeyAction: 1 });
  jest.advanceTimersByTime(2 * KEY_REPEAT_INTERVAL_MS);
  expect(onKey.mock.calls).toEqual([['down'], ['down']]);
});
