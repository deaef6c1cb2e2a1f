import { createPickerRows } from '@/core/sites/pickerRows';

const ITEMS = [
  { id: 'KINX', name: 'Tulsa', description: 'Oklahoma', keywords: 'OK', lat: 36.18, lon: -95.56 },
  { id: 'KTLX', name: 'Oklahoma City', description: 'Oklahoma', keywords: 'OK', lat: 35.33, lon: -97.28 },
  { id: 'KFWS', name: 'Dallas/Ft. Worth', description: 'Texas', keywords: 'TX', lat: 32.57, lon: -97.3 },
  { id: 'FIKOR', name: 'Kesälahti', description: 'Finland', lat: 61.9, lon: 29.8 },
  { id: 'DKROM', name: 'Rømø', description: 'Denmark', lat: 55.17, lon: 8.55 },
];

function listRows(options: Partial<Parameters<typeof createPickerRows>[1]>) {
  const origin = { lat: 35.22, lon: -97.44 };
  const rows = createPickerRows(ITEMS, { query: '', origin, favoriteIds: [], title: 'All', ...options });
  return rows.map((row) => (row.type === 'header' ? row.title : row.item.id));
}

test('lists the nearest item first', () => {
  expect(listRows({})).toEqual(['All', 'KTLX', 'KINX', 'KFWS', 'DKROM', 'FIKOR']);
});

test('lists by name without an origin', () => {
  expect(listRows({ origin: null })).toEqual(['All', 'KFWS', 'FIKOR', 'KTLX', 'DKROM', 'KINX']);
});

test('lists favourites above the full list', () => {
  expect(listRows({ favoriteIds: ['KFWS'] }).slice(0, 4)).toEqual(['Favorites', 'KFWS', 'All', 'KTLX']);
});

test.each([
  ['kinx', 'KINX'],
  ['TLX', 'KTLX'],
  [' tul ', 'KINX'],
  ['ft worth', 'KFWS'],
  ['texas', 'KFWS'],
  ['tx', 'KFWS'],
  ['kesa', 'FIKOR'],
  ['romo', 'DKROM'],
])('the query "%s" finds %s', (query, expectedId) => {
  expect(listRows({ query })).toEqual(['1 result', expectedId]);
});

test('a query without a match gives no rows', () => {
  expect(listRows({ query: '[a-z]+' })).toEqual([]);
});
