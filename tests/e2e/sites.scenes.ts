import { type App, NORMAN } from './support/App';
import { defineScene } from './support/scenes';

const MAP_VIEWS = {
  regional: { site: 'KTLX', camera: { lat: 35.3, lon: -97.3, zoom: 5 } },
  metro: { site: 'KTLX', camera: { lat: 35.35, lon: -97.48, zoom: 9.6 } },
  street: { site: 'KTLX', camera: { ...NORMAN, zoom: 12.5 } },
  coast: { site: 'KTBW', camera: { lat: 27.7, lon: -82.4, zoom: 8.4 } },
  aleutians: { site: 'PABC', camera: { lat: 58, lon: -175, zoom: 4 } },
  guam: { site: 'PGUA', camera: { lat: 13.5, lon: 144.8, zoom: 9 } },
};

const suppressPositionUpdates = ({ page }: App) =>
  page.addInitScript(() => (navigator.geolocation.watchPosition = () => 0));

for (const [name, view] of Object.entries(MAP_VIEWS)) {
  defineScene(`map-${name}`, (app) => app.launch(view));
}

defineScene('map-light-style', (app) => app.launch({ state: { settings: { mapStyle: 'light' } } }));

defineScene('first-launch-located', (app) => app.launch({ site: null }));

defineScene('first-launch-locating', async (app) => {
  await suppressPositionUpdates(app);
  await app.launch({ site: null });
});

defineScene('first-launch-denied', (app) => app.launch({ site: null, position: null }));

defineScene('location-denied', async (app) => {
  await app.launch({ position: null });
  await app.pressButton('Show my location, location is off');
  await app.page.getByText('Location is off').waitFor();
});

defineScene('location-unavailable', async (app) => {
  await suppressPositionUpdates(app);
  await app.launch();
  await app.pressButton('Show my location, no signal');
  await app.page.getByText('Can’t find your location').waitFor();
});

async function searchRadars(app: App, query: string) {
  await app.launch({ path: '/sites' });
  await app.page.getByRole('searchbox').fill(query);
}

defineScene('radar-picker', (app) =>
  app.launch({ path: '/sites', state: { sites: { selectedId: 'KTLX', favoriteIds: ['KFWS'] } } }),
);

defineScene('radar-picker-no-location', (app) => app.launch({ path: '/sites', site: null, position: null }));

defineScene('radar-picker-search', (app) => searchRadars(app, 'texas'));

defineScene('radar-picker-no-match', (app) => searchRadars(app, 'Atlantis'));
