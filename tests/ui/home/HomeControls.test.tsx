import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { getDestination } from '@/core/geo/greatCircle';
import { setInspectedPosition } from '@/state/map';
import { startFrameLoading } from '@/state/radar/frameLoading';
import { updateSettings } from '@/state/settings';
import { selectSite, setSite } from '@/state/sites/slice';
import { HomeControls } from '@/ui/home/HomeControls';
import { FrameCache } from '@/ui/radar/FrameCache';

import { createFakeRadar } from '../../support/fakeRadar';
import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';
import type { SweepOptions } from '../../support/scans';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function renderControls(sweeps: SweepOptions[] = [{}]) {
  jest.useFakeTimers({ now: Date.parse('2026-05-20T21:00:00Z') });
  const services = createFakeServices();
  const radar = createFakeRadar(services.server);
  sweeps.forEach((options) => radar.publishLoop(3, options));
  const { store } = await renderScreen(<HomeControls isWide={false} margins={MARGINS} />, services);
  jest.setSystemTime(Date.parse('2026-05-20T21:00:00Z'));
  act(() => {
    startFrameLoading(store, services, new FrameCache());
    store.dispatch(updateSettings({ timeDisplay: 'utc' }));
    store.dispatch(setSite('KTLX'));
  });
  await advanceTime();
  const inspectRange = async (rangeM: number) => {
    act(
      () =>
        void store.dispatch(setInspectedPosition(getDestination(selectSite(store.getState())!, 90, rangeM))),
    );
    await advanceTime();
    await advanceTime();
  };
  return { services, inspectRange };
}

describe('header and panel', () => {
  test('the header names the site, the provider and the scan time with its zone', async () => {
    await renderControls();
    expect(screen.getByTestId('site-header')).toHaveTextContent(/KTLX Oklahoma City.*Test feed.*21:00 UTC/);
  });

  test('the header opens the Radar Picker', async () => {
    await renderControls();
    fireEvent.press(screen.getByTestId('site-header'));
    expect(router.push).toHaveBeenCalledWith('/sites');
  });

  test('the last-used product is one tap away', async () => {
    await renderControls([{}, { productCode: 'VEL' }]);
    fireEvent.press(screen.getByLabelText('Switch to Velocity'));
    await advanceTime();
    expect(screen.getByLabelText('Switch to Reflectivity')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Legend.*mph/)).toBeOnTheScreen();
  });

  test('a screen reader can step to the previous frame, with a haptic', async () => {
    await renderControls();
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(screen.getByTestId('scan-time')).toHaveTextContent('20:58 UTC');
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('the panel collapses to the play row', async () => {
    await renderControls();
    fireEvent.press(screen.getByLabelText('Hide controls'));
    expect(screen.queryByText('Layers')).toBeNull();
    expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  });

  test('saved frames are not called live while offline', async () => {
    const { services } = await renderControls();
    act(() => services.connectivity.emit(false));
    await advanceTime();
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('a product that the site lacks offers the Product Picker', async () => {
    await renderControls([{ productCode: 'VEL' }]);
    fireEvent.press(screen.getByText('Products'));
    expect(router.push).toHaveBeenCalledWith('/products');
  });
});

describe('Inspector', () => {
  test.each([
    [/40\.0 dBZ/, 40, 50_000],
    [/Range folded/, 1, 50_000],
    [/No echo/, 0, 50_000],
    [/Out of range/, 40, 150_000],
  ])('shows %s', async (expected, code, rangeM) => {
    const { inspectRange } = await renderControls([{ getCode: () => code }]);
    await inspectRange(rangeM);
    expect(screen.getByTestId('inspector-value')).toHaveTextContent(expected);
  });

  test('shows the other moments in the user’s units', async () => {
    const { inspectRange } = await renderControls([{}, { productCode: 'VEL', getValue: () => -26 }]);
    await inspectRange(50_000);
    expect(screen.getByTestId('stat-Velocity')).toHaveTextContent(/−58 mph/);
  });

  test('closes with Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { inspectRange } = await renderControls();
    await inspectRange(50_000);
    act(() => void (addListener.mock.lastCall![1] as () => boolean)());
    expect(screen.queryByTestId('inspector')).toBeNull();
  });
});
