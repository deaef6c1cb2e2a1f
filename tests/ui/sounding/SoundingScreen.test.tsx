import { act, fireEvent, screen } from '@testing-library/react-native';

import SoundingRoute from '@/app/sounding';
import { selectIsArchive, setArchiveWindow } from '@/state/archive/slice';
import { useAppSelector } from '@/state/hooks';
import { setSite } from '@/state/sites/slice';
import { updateSoundingState } from '@/state/sounding/slice';

import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';
import { createIndices, createLevels, createSounding, STATIONS } from '../../support/soundings';

function createServices(sounding = createSounding(), tier: 1 | 2 = 2) {
  const services = createFakeServices({ tier });
  const persist = (name: string, key: string, value: unknown) =>
    services.storage.records.set(`persist:${name}`, JSON.stringify({ [key]: JSON.stringify(value) }));
  persist('entitlement', 'cached', { tier, period: 'annual', expiresAt: null, source: 'store' });
  persist('sites', 'selectedId', 'KTLX');
  services.server.handlers.set('/sounding/stations', () => ({ data: STATIONS }));
  services.server.handlers.set('/sounding', ({ params }) => ({
    data: { ...sounding, stationId: params.station },
  }));
  return services;
}

async function openScreen(services = createServices()) {
  const result = await renderScreen(<SoundingRoute />, services);
  await advanceTime(200);
  return result;
}

function ArchiveSounding() {
  return useAppSelector(selectIsArchive) && <SoundingRoute />;
}

test('opens the station nearest the radar', async () => {
  await openScreen();
  expect(screen.getByText('Norman, OK')).toBeVisible();
});

test('in the radar archive, only the launch nearest to the frame is requested', async () => {
  const services = createServices();
  const times = ['2013-05-20T12:00:00.000Z', '2013-05-20T18:00:00.000Z', '2013-05-21T00:00:00.000Z'];
  services.server.handlers.set('/sounding/times', () => ({
    data: { stationId: 'KOUN', startTime: times[0], endTime: times[2], times },
  }));
  const { store } = await renderScreen(<ArchiveSounding />, services);
  const timeMs = Date.parse('2013-05-20T20:16:00Z');
  act(() => void store.dispatch(setArchiveWindow({ startMs: timeMs - 1, endMs: timeMs + 1, timeMs })));
  await advanceTime(200);
  await advanceTime(200);
  expect(services.server.getRequests('/sounding').map(({ params }) => params.time)).toEqual([times[1]]);
});

test('a chosen station lasts until another radar is chosen', async () => {
  const { store } = await openScreen();
  act(() => void store.dispatch(updateSoundingState({ chosenStationId: 'KOAX' })));
  await advanceTime(200);
  expect(screen.getByText('Omaha, NE')).toBeVisible();
  act(() => void store.dispatch(setSite('KFDR')));
  await advanceTime(200);
  expect(screen.getByText('Norman, OK')).toBeVisible();
});

test('tier 1 sees the lock and requests no sounding', async () => {
  const { services } = await openScreen(createServices(createSounding(), 1));
  expect(screen.getByRole('button', { name: 'See Tier 2' })).toBeVisible();
  expect(services.server.requests.filter(({ url }) => url?.startsWith('/sounding'))).toHaveLength(0);
});

test('the last sounding opens offline after a restart', async () => {
  const { services } = await openScreen();
  screen.unmount();
  services.server.handlers.clear();
  await openScreen(services);
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByTestId('skew-t')).toBeVisible();
});

test('the stored sounding is not shown for another chosen station', async () => {
  const { services, store } = await openScreen();
  services.server.handlers.clear();
  act(() => void store.dispatch(updateSoundingState({ chosenStationId: 'KOAX' })));
  await advanceTime(200);
  expect(screen.getByText('You are offline')).toBeVisible();
});

test('a server error can be retried', async () => {
  const services = createServices();
  services.server.handlers.set('/sounding', () => ({ status: 502 }));
  await openScreen(services);
  services.server.handlers.set('/sounding', () => ({ data: createSounding() }));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(200);
  expect(screen.getByTestId('skew-t')).toBeVisible();
});

test('a tap on an index explains it', async () => {
  await openScreen();
  fireEvent.press(screen.getByRole('button', { name: 'DCAPE, not available' }));
  expect(screen.getByText(/^Downdraft CAPE is/)).toBeVisible();
});

test('a profile without winds says so in place of the hodograph', async () => {
  await openScreen(
    createServices(createSounding({ levels: createLevels([970, 0, 25, 20], [850, 1150, 18, 10]) })),
  );
  expect(screen.getByText('No winds in this sounding')).toBeVisible();
});

test('a profile that ends early says where', async () => {
  await openScreen();
  expect(screen.getByText('This sounding ends at 700 hPa')).toBeVisible();
});

test('a screen reader gets a summary of the skew-T', async () => {
  await openScreen(createServices(createSounding({ indices: createIndices({ surfaceBasedCape: 2500 }) })));
  expect(screen.getByLabelText(/Surface temperature 77 °F.*CAPE 2,500 joules per kilogram/)).toBeVisible();
});

test('a screen reader moves the cursor of both charts', async () => {
  await openScreen();
  fireEvent(screen.getByLabelText('Skew-T level'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(200);
  expect(screen.getAllByText(/^946 hPa/)).toHaveLength(2);
});
