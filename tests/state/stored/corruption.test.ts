import { createStore, type RootState } from '@/state/store';

import firstRelease from '../../fixtures/stored-state-1.json';
import secondRelease from '../../fixtures/stored-state-2.json';
import { NOW_MS } from '../../support/alerts';
import { createFakeServices } from '../../support/fakeServices';
import { startStore } from '../../support/startStore';

jest.useFakeTimers({ now: NOW_MS });

type StoredState = Record<string, Record<string, unknown>>;

const SLICE_NAMES = Object.keys(secondRelease) as (keyof typeof secondRelease)[];
const CORRUPT_RECORDS = ['{"a":', 'null', '7', '"text"', '[]', '{}', '{"_persist":"null"}'];
const CORRUPT_MEMBERS = [undefined, null, -1e20, 'text', [], [null], [{}], {}, { 1: null, warnings: 0 }];

const mapValues = <Value, Result>(record: Record<string, Value>, convert: (value: Value) => Result) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));

/** redux-persist writes each member of a record as a JSON text of its own. */
function createServices(storedState: StoredState) {
  const services = createFakeServices({ tier: 2 });
  for (const [name, members] of Object.entries(storedState)) {
    const record = mapValues(members, (value) => JSON.stringify(value));
    services.storage.records.set(`persist:${name}`, JSON.stringify(record));
  }
  return services;
}

const restoreState = async (storedState: StoredState) =>
  (await createStore(createServices(storedState))).getState();

/** The stored slices without `_persist`, whose version a migration changes. */
const omitVersions = (storedState: StoredState) =>
  mapValues(storedState, ({ _persist, ...members }) => members);

function omitSlice(name: string) {
  const { [name]: _, ...otherSlices } = omitVersions(secondRelease);
  return otherSlices;
}

describe('the fixtures of released versions', () => {
  test.each([
    ['first', firstRelease],
    ['second', secondRelease],
  ])('the state of the %s release opens whole', async (_, storedState) => {
    expect(await restoreState(storedState)).toMatchObject(omitVersions(storedState));
  });

  test('the newest fixture has every member that the app stores', async () => {
    const services = createServices({});
    await createStore(services);
    await jest.advanceTimersByTimeAsync(100);
    const storedPaths = [...services.storage.records]
      .filter(([key]) => key.startsWith('persist:'))
      .flatMap(([key, record]) => Object.keys(JSON.parse(record)).map((member) => `${key}.${member}`));
    const fixturePaths = Object.entries(secondRelease).flatMap(([name, members]) =>
      Object.keys(members).map((member) => `persist:${name}.${member}`),
    );
    expect(storedPaths.sort()).toEqual(fixturePaths.sort());
  });
});

test.each(SLICE_NAMES)('a corrupt record of %s costs no other slice', async (name) => {
  const services = createServices(secondRelease);
  services.storage.records.set(`persist:${name}`, '{"a":');
  expect((await createStore(services)).getState()).toMatchObject(omitSlice(name));
});

test.each(CORRUPT_RECORDS)('the record %s gives the defaults of every slice', async (record) => {
  const services = createServices({});
  for (const name of SLICE_NAMES) services.storage.records.set(`persist:${name}`, record);
  expect((await createStore(services)).getState()).toEqual(await restoreState({}));
});

test.each(CORRUPT_MEMBERS.map((value) => [value]))(
  'the app starts when every member is %j',
  async (value) => {
    const storedState = mapValues<Record<string, unknown>, Record<string, unknown>>(
      secondRelease,
      (members) => mapValues(members, () => value),
    );
    const { services } = await startStore(createServices(storedState));
    expect(services.server.getRequests('/alerts')).toHaveLength(1);
  },
);

test('a member that is not JSON costs no other member', async () => {
  const services = createServices({});
  services.storage.records.set('persist:settings', JSON.stringify({ units: '"metric"', frames: '{' }));
  expect((await createStore(services)).getState().settings).toMatchObject({ units: 'metric', frames: 10 });
});

test('a corrupt layer switch takes its default, so warnings stay on', async () => {
  const { layers } = await restoreState({ layers: { enabled: { warnings: 0, watches: false } } });
  expect(layers.enabled).toMatchObject({ warnings: true, watches: false });
});

test.each([
  ['reports', 'records', secondRelease.reports.records, (state: RootState) => state.reports.records],
  [
    'savedLocations',
    'items',
    secondRelease.savedLocations.items,
    (state: RootState) => state.savedLocations.items,
  ],
  ['palettes', 'custom', secondRelease.palettes.custom, (state: RootState) => state.palettes.custom],
])('a corrupt item of %s costs no other item', async (name, member, [first, second], selectItems) => {
  const items = [first, null, { id: 'corrupt' }, { ...first, id: 7 }, second];
  expect(selectItems(await restoreState({ [name]: { [member]: items } }))).toEqual([first, second]);
});

test('a corrupt alert discards the cursor, so that the whole list is requested again', async () => {
  const { alerts, cursor } = secondRelease.alertList;
  const state = await restoreState({ alertList: { alerts: [{ ...alerts[0], polygon: [[0]] }], cursor } });
  expect(state.alertList.cursor).toBeNull();
});
