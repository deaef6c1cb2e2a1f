import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectFavoriteSiteIds, selectSite } from '@/state/sites/slice';
import { LocateButton } from '@/ui/location/LocateButton';
import { LocationBanners } from '@/ui/location/LocationBanners';
import { PickRadarHint } from '@/ui/sites/PickRadarHint';
import { RadarPickerScreen } from '@/ui/sites/RadarPickerScreen';

import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';

// FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 58 }),
}));

const LOCATION_CONTROLS = (
  <>
    <LocateButton />
    <LocationBanners />
  </>
);

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function searchRadars(query: string) {
  const services = createFakeServices();
  services.location.allow({ lat: 35.2226, lon: -97.4395 });
  const { store } = await renderScreen(<RadarPickerScreen />, services);
  fireEvent.changeText(screen.getByLabelText('Search by ID, name or region'), query);
  await advanceTime();
  return store;
}

test('a row shows the distance and direction from the user', async () => {
  await searchRadars('KTLX');
  expect(screen.getByText('12 mi NE · Oklahoma')).toBeOnTheScreen();
});

test('choosing a row selects the radar and returns to the map', async () => {
  const store = await searchRadars('KINX');
  await pressButton(/^KINX/);
  expect(selectSite(store.getState())?.id).toBe('KINX');
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});

test('the star adds a favourite', async () => {
  const store = await searchRadars('KINX');
  await pressButton('Add KINX to favorites');
  expect(selectFavoriteSiteIds(store.getState())).toEqual(['KINX']);
});

test('a search without a match names the query', async () => {
  await searchRadars('Atlantis');
  expect(screen.getByText('No radars match “Atlantis”')).toBeOnTheScreen();
});

test('the hint opens the picker', async () => {
  await renderScreen(<PickRadarHint />);
  await pressButton('Search');
  expect(router.push).toHaveBeenCalledWith('/sites');
});

test('locating without permission offers the system settings', async () => {
  const { services } = await renderScreen(LOCATION_CONTROLS);
  await pressButton('Show my location, location is off');
  await pressButton('Settings');
  expect(services.location.openSettings).toHaveBeenCalled();
});

test('locating without a signal explains the failure', async () => {
  const services = createFakeServices();
  services.location.permission = 'granted';
  await renderScreen(LOCATION_CONTROLS, services);
  await pressButton('Show my location');
  await advanceTime(8000);
  expect(screen.getByText('Can’t find your location')).toBeOnTheScreen();
});
