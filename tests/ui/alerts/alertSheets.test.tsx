import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { toMercator } from '@/core/geo/mercator';
import { MINUTE_MS } from '@/core/time';
import type { AlertList } from '@/state/alerts/types';
import { setUserPosition } from '@/state/location/slice';
import { selectCameraTarget, setCameraTarget, setViewport } from '@/state/map';
import { setSite } from '@/state/sites/slice';
import { AlertCountButton } from '@/ui/alerts/AlertCountButton';
import { AlertDetailSheet } from '@/ui/alerts/AlertDetailSheet';
import { AlertListSheet } from '@/ui/alerts/AlertListSheet';

import { createAlert, createAlertList, FAILED_FEEDS, getTimeAfter, NOW_MS } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';

async function renderWithList(element: ReactElement, data: AlertList) {
  const services = { ...createFakeServices(), getTime: () => NOW_MS + performance.now() };
  const serve = (served: AlertList) => services.server.handlers.set('/alerts', () => ({ data: served }));
  serve(data);
  await renderScreen(element, services);
  return serve;
}

test('an empty list from a working feed says that there are no warnings', async () => {
  await renderWithList(<AlertListSheet />, createAlertList([]));

  expect(screen.getByText('No warnings')).toBeOnTheScreen();
});

test('an empty list from a failed feed says that warnings are unavailable', async () => {
  await renderWithList(<AlertListSheet />, createAlertList([], { feeds: FAILED_FEEDS }));

  expect(screen.getByText(/^Warnings unavailable since/)).toBeOnTheScreen();
  expect(screen.queryByText('No warnings')).toBeNull();
});

test('a warning that expires while open keeps its text', async () => {
  await renderWithList(
    <AlertDetailSheet id="tornado" />,
    createAlertList([createAlert({ expires: getTimeAfter(0.5) })]),
  );

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('This warning has expired')).toBeOnTheScreen();
  expect(screen.getByText('A tornado was located near Moore.')).toBeOnTheScreen();
});

test('a warning that is cancelled while open says that it ended early', async () => {
  const serve = await renderWithList(<AlertDetailSheet id="tornado" />, createAlertList([createAlert()]));
  serve(createAlertList([]));

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('This warning was ended early')).toBeOnTheScreen();
});

test('an alert without an outline has no Zoom', async () => {
  const alert = createAlert({ polygon: [], isPolygonComplete: false });
  await renderWithList(<AlertDetailSheet id="tornado" />, createAlertList([alert]));

  expect(screen.getByRole('button', { name: 'Share' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Zoom' })).toBeNull();
});

test.each([
  ['moves the map when the sheet covers it', -97.45, true],
  ['leaves the map in place when it is outside the screen', -90, false],
])('an opened warning %s', async (_, cameraLon, isMoveExpected) => {
  const services = { ...createFakeServices(), getTime: () => NOW_MS + performance.now() };
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([]) }));
  const { store } = await renderScreen(<AlertDetailSheet id="tornado" />, services);
  const camera = { ...toMercator({ lat: 35.35, lon: cameraLon }), zoom: 8 };
  act(() => {
    store.dispatch(setViewport({ ...camera, width: 390, height: 844 }));
    store.dispatch(setCameraTarget(null));
  });
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([createAlert()]) }));

  await advanceTime(MINUTE_MS);

  expect(screen.getByRole('button', { name: 'Zoom' })).toBeOnTheScreen();
  expect(selectCameraTarget(store.getState()) !== null).toBe(isMoveExpected);
});

test('the count is not zero under a warning beyond the radar’s range', async () => {
  const services = { ...createFakeServices(), getTime: () => NOW_MS + performance.now() };
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([createAlert()]) }));
  const { store } = await renderScreen(<AlertCountButton />, services);

  act(() => {
    store.dispatch(setSite('KBUF'));
    store.dispatch(setUserPosition({ lat: 35.35, lon: -97.45 }));
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: '1 warning over you' })).toBeOnTheScreen();
});

test('Share sends the title, the full text and the credit', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderWithList(<AlertDetailSheet id="tornado" />, createAlertList([createAlert()]));

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/^Tornado Warning until [^]*near Moore\.\s+Source: NWS$/),
  });
});
