import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createArchiveWindow } from '@/core/archive/window';
import { HOUR_MS } from '@/core/time';
import { setAlertList } from '@/state/alerts/listSlice';
import { setArchiveWindow, setDraftSite } from '@/state/archive/slice';
import { setLayerEnabled } from '@/state/layers';
import { setViewport } from '@/state/map';
import { setSite } from '@/state/sites/slice';
import { CoveringAlerts } from '@/ui/alerts/CoveringAlerts';
import { ArchivePage } from '@/ui/archive/ArchivePage';
import { HomeControls } from '@/ui/home/HomeControls';
import { usePaneLayout } from '@/ui/panes/usePaneLayout';

import { createAlert, createThunderstormWarning, MOORE } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { VIEWPORT } from '../../support/featureResponses';
import { advanceTime, renderScreen } from '../../support/renderScreen';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const HOME_CONTROLS = <HomeControls isWide={false} margins={{ top: 0, right: 0, bottom: 0, left: 0 }} />;

test('the form refuses a radar that had closed by the chosen date', async () => {
  const { store } = await renderScreen(<ArchivePage />, createFakeServices({ tier: 2 }));
  act(() => void store.dispatch(setDraftSite('KLIX')));
  expect(screen.getByText('KLIX had closed by then')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Load scans' })).toBeDisabled();
});

test.each([
  [404, 'empty_window', 'No scans in this period'],
  [502, 'unreadable_volume', 'These scans can’t be read'],
  [422, 'beyond_archive_depth', 'The archive doesn’t go back that far'],
])('the map explains a %i with %s', async (status, code, expectedTitle) => {
  const services = createFakeServices({ tier: 2 });
  services.server.handlers.set('/scans', () => ({ status, data: { code } }));
  const { store } = await renderScreen(HOME_CONTROLS, services);
  act(() => {
    store.dispatch(setArchiveWindow(createArchiveWindow(Date.UTC(2005, 7, 28), HOUR_MS, Date.now())));
    store.dispatch(setSite('KLIX'));
  });
  await advanceTime(500);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('collapsed chips keep only the layer that has failed', async () => {
  const services = createFakeServices({ tier: 2 });
  services.server.handlers.set('/lightning', () => ({ status: 502 }));
  services.server.handlers.set('/layer/observation', () => new Promise(() => {}));
  const { store } = await renderScreen(HOME_CONTROLS, services);
  act(() => {
    store.dispatch(setViewport(VIEWPORT));
    store.dispatch(setLayerEnabled({ id: 'lightning', isEnabled: true }));
    store.dispatch(setLayerEnabled({ id: 'observation', isEnabled: true }));
  });
  await advanceTime(500);
  fireEvent.press(screen.getByRole('button', { name: 'Hide the legends of 2 layers' }));
  const chipIds = screen.getAllByTestId(/^layer-status-/).map((chip) => chip.props.testID);
  expect(chipIds).toEqual(['layer-status-lightning']);
});

test('the chips of three layers start collapsed', async () => {
  const { store } = await renderScreen(HOME_CONTROLS, createFakeServices({ tier: 2 }));
  act(() => {
    for (const id of ['lightning', 'observation', 'probability'] as const) {
      store.dispatch(setLayerEnabled({ id, isEnabled: true }));
    }
  });
  await advanceTime();
  expect(screen.getByRole('button', { name: 'Show the legends of 3 layers' })).toBeOnTheScreen();
});

test('the Inspector shows the less severe alerts on request', async () => {
  const { store } = await renderScreen(<CoveringAlerts position={MOORE} />);
  const expires = new Date(Date.now() + HOUR_MS).toISOString();
  const alerts = [createAlert({ expires }), createThunderstormWarning({ expires })];
  act(() => void store.dispatch(setAlertList({ alerts, cursor: null })));
  expect(screen.queryByText('Severe Thunderstorm Warning')).toBeNull();
  fireEvent.press(screen.getByText('+1'));
  expect(screen.getByText('Severe Thunderstorm Warning')).toBeOnTheScreen();
});

test.each([
  [390, 844, { paneCount: 2, columnCount: 1 }],
  [932, 430, { paneCount: 2, columnCount: 2 }],
  [744, 1133, { paneCount: 4, columnCount: 2 }],
])('a window of %i x %i has the layout %o', (width, height, expectedLayout) => {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
  expect(renderHook(usePaneLayout).result.current).toEqual(expectedLayout);
});
