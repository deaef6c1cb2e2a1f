import { DAY_MS } from '@/core/time';
import { listRequestedLocationIds } from '@/core/widgets/requests';

const HOME_REQUEST = { locationId: 'home', timeMs: 5 * DAY_MS };

test('no location is requested once the last widget is removed', () => {
  expect(listRequestedLocationIds(0, [HOME_REQUEST])).toEqual([]);
});

test('a widget that has not reloaded yet gets the current location', () => {
  expect(listRequestedLocationIds(1, [])).toEqual(['current']);
});

test('a location whose request is two days behind the newest is dropped', () => {
  const requests = [HOME_REQUEST, { locationId: 'work', timeMs: 3 * DAY_MS }];

  expect(listRequestedLocationIds(1, requests)).toEqual(['home']);
});
