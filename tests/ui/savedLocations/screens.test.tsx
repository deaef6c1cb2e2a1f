import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/core/time';
import { addLocation, selectSavedLocations } from '@/state/savedLocations/slice';
import { createStore } from '@/state/store';
import { LocationEditorPage } from '@/ui/savedLocations/LocationEditorPage';
import { LocationsPage } from '@/ui/savedLocations/LocationsPage';
import { WidgetConfigurationScreen } from '@/ui/widgets/native/WidgetConfigurationScreen';

import { createAlert, createAlertList } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { advanceTime, renderScreen } from '../../support/renderScreen';
import { HOME, WORK } from '../../support/savedLocations';

// The preview draws a full-size image on the CPU; tests/ui/widgets covers its snapshot.
jest.mock('@/ui/widgets/preview/WidgetPreview', () => ({ WidgetPreview: () => null }));

// Dragging needs real layout, which the scenes in Chromium have.
jest.mock('react-native-sortables', () => ({
  __esModule: true,
  default: {
    Grid: ({ data, renderItem: RenderItem }: any) =>
      data.map((item: any) => <RenderItem key={item.id} item={item} />),
    Handle: () => null,
  },
}));

/** Services whose storage holds Home and Work, with a tornado warning over Home. */
async function createServices() {
  jest.useFakeTimers();
  const warning = createAlert({ expires: new Date(Date.now() + 30 * MINUTE_MS).toISOString() });
  const services = createFakeServices();
  services.server.handlers.set('/alerts', () => ({ data: createAlertList([warning]) }));
  const store = await createStore(services);
  [HOME, WORK].forEach((location) => store.dispatch(addLocation(location)));
  await jest.advanceTimersByTimeAsync(100);
  return services;
}

const pressButton = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a row shows the warnings over its location, or that there are none', async () => {
  await renderScreen(<LocationsPage />, await createServices());

  const [home, work] = screen.getAllByTestId('saved-location');

  expect(home).toHaveTextContent(/Tornado Warning/);
  expect(work).toHaveTextContent(/No warnings/);
});

test('no row reads "No warnings" after the feed has failed', async () => {
  const { services } = await renderScreen(<LocationsPage />, await createServices());
  services.server.handlers.delete('/alerts');

  await advanceTime(MINUTE_MS);

  expect(screen.queryByText('No warnings')).toBeNull();
  expect(screen.getAllByText(/^Warnings unavailable since/)).toHaveLength(2);
});

test('the current position is saved under the name of its town', async () => {
  const services = await createServices();
  services.location.allow({ lat: 35.2226, lon: -97.4395 });
  const { store } = await renderScreen(<LocationsPage />, services);

  await pressButton('Add my position');

  expect(selectSavedLocations(store.getState()).at(-1)?.name).toBe('Norman');
});

test('Move up reorders without a drag', async () => {
  const { store } = await renderScreen(<LocationsPage />, await createServices());

  await pressButton('Options for Work');
  await pressButton('Move up');

  expect(selectSavedLocations(store.getState())).toMatchObject([WORK, HOME]);
});

test('Undo restores a deleted location', async () => {
  const { store } = await renderScreen(<LocationsPage />, await createServices());
  await pressButton('Options for Home');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(selectSavedLocations(store.getState())).toMatchObject([HOME, WORK]);
});

test.each([
  [' Office ', 'Office'],
  [' ', 'Work'],
])('renaming to "%s" leaves the name "%s"', async (typedName, expectedName) => {
  const { store } = await renderScreen(<LocationEditorPage id={WORK.id} />, await createServices());

  fireEvent.changeText(screen.getByLabelText('Name'), typedName);
  await pressButton('Save');

  expect(selectSavedLocations(store.getState())[1]?.name).toBe(expectedName);
});

test('the configuration screen of an Android widget saves the chosen location', async () => {
  const onSave = jest.fn(async () => {});
  const configuration = (
    <WidgetConfigurationScreen initialLocationId="current" onSave={onSave} onCancel={jest.fn()} />
  );
  await renderScreen(configuration, await createServices());

  await pressButton('Work');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith(WORK.id);
});
