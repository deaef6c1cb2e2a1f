import { SECOND_MS } from '@/core/time';
import { turnSharingOff, turnSharingOn } from '@/state/linkedAccounts/sharing';
import { selectSharing } from '@/state/linkedAccounts/sharingSlice';
import { signInToSpotterNetwork, signOut } from '@/state/linkedAccounts/signIn';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';

import { createReportServices, CREDENTIALS, REPORT_POSITION, SPOTTER_TOKEN } from '../../support/reports';
import { startStore } from '../../support/startStore';

beforeEach(() => jest.useFakeTimers());

async function startSignedIn(services = createReportServices()) {
  const { store, stop } = await startStore(services);
  await store.dispatch(signInToSpotterNetwork(CREDENTIALS));
  async function reportPositions(durationS: number) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 10) {
      await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
      services.location.moveTo(REPORT_POSITION);
    }
    await jest.advanceTimersByTimeAsync(0);
  }
  const getUpdates = () => services.server.getRequests('/spotter/positions');
  return {
    store,
    stop,
    services,
    reportPositions,
    getUpdates,
    getSharing: () => selectSharing(store.getState()),
  };
}

async function startSharing() {
  const started = await startSignedIn();
  await started.store.dispatch(turnSharingOn());
  await jest.advanceTimersByTimeAsync(0);
  return started;
}

test('the token is only in secure storage, and the password is nowhere', async () => {
  const { store, services, reportPositions } = await startSignedIn();
  await reportPositions(10);
  const unprotected = JSON.stringify([store.getState(), [...services.storage.records]]);
  expect([SPOTTER_TOKEN, CREDENTIALS.password].filter((secret) => unprotected.includes(secret))).toEqual([]);
  expect([...services.secureStorage.records.values()]).toEqual([SPOTTER_TOKEN]);
});

test('sharing is off after a sign-in', async () => {
  const { reportPositions, getUpdates } = await startSignedIn();
  await reportPositions(120);
  expect(getUpdates()).toEqual([]);
});

test('an update carries the position and the token', async () => {
  const [update] = (await startSharing()).getUpdates();
  expect(JSON.parse(update!.data)).toMatchObject(REPORT_POSITION);
  expect(update!.headers.Authorization).toBe(`Bearer ${SPOTTER_TOKEN}`);
});

test('updates continue once a minute in the background', async () => {
  const { services, reportPositions, getUpdates } = await startSharing();
  services.foreground.emit(false);
  await reportPositions(120);
  expect(getUpdates()).toHaveLength(3);
});

test('sharing resumes after a restart', async () => {
  const { services, stop, reportPositions } = await startSharing();
  await reportPositions(10);
  stop();
  await startStore(services);
  expect(services.server.getRequests('/spotter/positions')).toHaveLength(2);
});

test('turning sharing off tells Spotter Network without a position', async () => {
  const { store, services, reportPositions } = await startSharing();
  await store.dispatch(turnSharingOff());
  await reportPositions(10);
  const requests = services.server.getRequests('/spotter/positions/101');
  expect(requests.map(({ method, data }) => [method, data])).toEqual([['delete', undefined]]);
});

test('a sign-out stops the tracking and deletes the token', async () => {
  const { store, services, reportPositions, getSharing } = await startSharing();
  await store.dispatch(signOut('spotter'));
  await reportPositions(10);
  expect([getSharing().isOn, services.location.tracker, services.secureStorage.records.size]).toEqual([
    false,
    null,
    0,
  ]);
});

test('a permission that is withdrawn turns sharing off with a note', async () => {
  const { services, reportPositions, getSharing } = await startSharing();
  services.location.permission = 'denied';
  services.location.tracker?.onError();
  await reportPositions(10);
  expect(getSharing()).toMatchObject({ isOn: false, wasDenied: true });
  expect(services.location.tracker).toBeNull();
});

test('sharing does not start without the permission', async () => {
  const { store, services, getSharing } = await startSignedIn();
  services.location.permission = 'denied';
  await store.dispatch(turnSharingOn());
  expect(getSharing()).toMatchObject({ isOn: false, wasDenied: true });
});

test('a revoked token ends the sign-in and the sharing', async () => {
  const { store, services, reportPositions, getSharing } = await startSharing();
  services.server.handlers.set('/spotter/positions', () => ({
    status: 401,
    data: { code: 'spotter_token_revoked' },
  }));
  await reportPositions(70);
  expect([selectLinkedAccount(store.getState(), 'spotter')?.status, getSharing().isOn]).toEqual([
    'revoked',
    false,
  ]);
});

test('a failed update is shown, and sharing stays on', async () => {
  const { services, reportPositions, getSharing } = await startSharing();
  services.server.handlers.delete('/spotter/positions');
  await reportPositions(60);
  expect(getSharing()).toMatchObject({ isOn: true, problem: 'notDelivered' });
});
