import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import { PRODUCT_STYLES } from '@/core/grids/products';
import { REFLECTIVITY_PALETTE } from '@/core/radar/palettes';
import { setEntitlement } from '@/state/entitlement';
import { exportPalette, importPalette, pickPaletteFile } from '@/state/palettes/actions';
import {
  selectActivePaletteId,
  selectCustomPalettes,
  selectProductStyle,
  selectRadarPalette,
} from '@/state/palettes/selectors';
import { choosePalette, deletePalette, setPreview } from '@/state/palettes/slice';
import { createStore } from '@/state/store';

import { createFakeServices } from '../../support/fakeServices';

jest.useFakeTimers();

const TEXT = 'Product: BR\nColor: 10 1 2 3\nColor: 60 4 5 6\n';
const STOPS = [
  { value: 10, rgba: '#010203ff' },
  { value: 60, rgba: '#040506ff' },
];
const RECORD_KEY = 'persist:palettes';

function createDocument(content: string | Buffer, name = 'Mine.pal') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

async function startPalettes(tier: Tier = 1) {
  const services = createFakeServices();
  const store = await createStore(services);
  const setTier = (nextTier: Tier) => store.dispatch(setEntitlement({ ...BASE_ENTITLEMENT, tier: nextTier }));
  setTier(tier);
  const importText = (...parameters: Parameters<typeof createDocument>) =>
    store.dispatch(importPalette(createDocument(...parameters), 'REF', { sortStops: false }));
  const getPalettes = () => selectCustomPalettes(store.getState());
  return { store, services, setTier, importText, getPalettes };
}

test('a built-in choice needs no tier', async () => {
  const { store } = await startPalettes(0);
  store.dispatch(choosePalette({ targetId: 'REF', paletteId: 'classic' }));
  expect(selectRadarPalette(store.getState(), 'REF').stops[0]).toEqual({ value: 5, rgba: '#04E9E7' });
});

test('an imported palette draws its product', async () => {
  const { store, importText } = await startPalettes();
  await importText(TEXT);
  expect(selectRadarPalette(store.getState(), 'REF').stops).toEqual(STOPS);
});

test('a palette keeps its reference while other state changes', async () => {
  const { store, importText } = await startPalettes();
  await importText(TEXT);
  const palette = selectRadarPalette(store.getState(), 'REF');
  store.dispatch(choosePalette({ targetId: 'VEL', paletteId: 'classic' }));
  expect(selectRadarPalette(store.getState(), 'REF')).toBe(palette);
});

test('a file with a Windows-1252 comment imports', async () => {
  const { importText } = await startPalettes();
  expect(await importText(Buffer.from(`; 45° café\n${TEXT}`, 'latin1'))).toMatchObject({ kind: 'imported' });
});

test('a failed import changes nothing', async () => {
  const { store, importText } = await startPalettes();
  await importText(TEXT);
  const before = store.getState();
  await importText(`${TEXT}Color: 5 0 0 0`);
  expect(store.getState()).toBe(before);
});

test('a file over 1 MB is refused unread', async () => {
  const { store, services } = await startPalettes();
  const document = { ...createDocument(TEXT), byteCount: 1_000_001 };
  services.documents.nextPick = document;
  expect(await store.dispatch(pickPaletteFile('REF'))).toMatchObject({ rejection: { problem: 'tooLarge' } });
  expect(document.readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be read is reported', async () => {
  const { store, services } = await startPalettes();
  services.documents.nextPick = {
    ...createDocument(TEXT),
    readBytes: () => Promise.reject(new Error('I/O')),
  };
  expect(await store.dispatch(pickPaletteFile('REF'))).toEqual({ kind: 'unreadable' });
});

test('the 101st palette is refused', async () => {
  const { importText } = await startPalettes();
  for (let count = 0; count < 100; count++) await importText(TEXT);
  expect(await importText(TEXT)).toEqual({ kind: 'full' });
});

test('after a downgrade the default palette draws', async () => {
  const { store, importText, setTier } = await startPalettes();
  await importText(TEXT);
  setTier(0);
  expect(selectRadarPalette(store.getState(), 'REF')).toBe(REFLECTIVITY_PALETTE);
});

test('the custom choice returns with the tier', async () => {
  const { store, importText, setTier } = await startPalettes();
  await importText(TEXT);
  setTier(0);
  setTier(1);
  expect(selectRadarPalette(store.getState(), 'REF').stops).toEqual(STOPS);
});

test('a locked palette can be exported, under a safe file name', async () => {
  const { store, services, importText, setTier, getPalettes } = await startPalettes();
  await importText(TEXT);
  setTier(0);
  await store.dispatch(exportPalette({ ...getPalettes()[0]!, name: '../a/b' }));
  expect(services.documents.shared).toMatchObject([
    { name: '_._a_b.pal', content: '; ../a/b\nProduct: BR\n\nColor: 10  1 2 3\nColor: 60  4 5 6\n' },
  ]);
});

test.each([
  [1, PRODUCT_STYLES.infrared.palette.stops],
  [2, STOPS],
] as const)('at tier %d, a layer draws with the palette that the tier allows', async (tier, expected) => {
  const { store, importText } = await startPalettes(tier);
  await importText(TEXT.replace('BR', 'IR'));
  expect(selectProductStyle(store.getState(), 'infrared').palette.stops).toEqual(expected);
});

test('deleting the chosen palette returns to the default', async () => {
  const { store, importText, getPalettes } = await startPalettes();
  await importText(TEXT);
  store.dispatch(deletePalette(getPalettes()[0]!.id));
  expect(selectActivePaletteId(store.getState(), 'REF')).toBe('default');
});

test('the palette in the editor draws its product', async () => {
  const { store, importText, getPalettes } = await startPalettes();
  await importText(TEXT);
  store.dispatch(setPreview({ ...getPalettes()[0]!, targetId: 'CREF' }));
  expect(selectRadarPalette(store.getState(), 'CREF').stops).toEqual(STOPS);
});

describe('after a restart', () => {
  async function storeTwoPalettes() {
    const { services, importText } = await startPalettes();
    await importText(TEXT, 'First.pal');
    await importText(TEXT, 'Second.pal');
    await jest.advanceTimersByTimeAsync(100);
    const restart = async () => (await createStore(services)).getState();
    return { records: services.storage.records, restart };
  }

  test('the chosen palette still draws', async () => {
    const { restart } = await storeTwoPalettes();
    expect(selectRadarPalette(await restart(), 'REF').stops).toEqual(STOPS);
  });

  test('a corrupt palette costs only itself', async () => {
    const { records, restart } = await storeTwoPalettes();
    records.set(RECORD_KEY, records.get(RECORD_KEY)!.replace('#010203ff', 'oops'));
    expect(selectCustomPalettes(await restart()).map(({ name }) => name)).toEqual(['Second']);
  });

  test('corrupt choices cost no palette', async () => {
    const { records, restart } = await storeTwoPalettes();
    records.set(RECORD_KEY, JSON.stringify({ ...JSON.parse(records.get(RECORD_KEY)!), choices: 'null' }));
    expect(selectCustomPalettes(await restart())).toHaveLength(2);
  });
});
