import { moveToNearestDay } from '@/core/reports/rules';
import { MINUTE_MS } from '@/core/time';
import {
  createDraft,
  createReportSchema,
  createRetryValues,
  EMPTY_VALUES,
  type ReportValues,
} from '@/ui/reports/form/schema';

const NOW_MS = Date.parse('2026-05-21T00:05:00Z');
const TORNADO: ReportValues = {
  ...EMPTY_VALUES,
  target: 'spotter',
  hasType: true,
  spotterType: 'tornado',
  timeMs: NOW_MS,
  position: { lat: 35.2, lon: -97.4 },
};

function getInvalidFields(changes: Partial<ReportValues>) {
  const { error } = createReportSchema('imperial', () => NOW_MS).safeParse({ ...TORNADO, ...changes });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test.each<[Partial<ReportValues>, string[]]>([
  [{}, []],
  [{ spotterType: 'hail' }, ['hailSizeMm']],
  [{ spotterType: 'wind', windSpeed: '' }, ['windSpeed']],
  [{ spotterType: 'wind', windSpeed: '1e2' }, ['windSpeed']],
  [{ spotterType: 'wind', windSpeed: '600' }, ['windSpeed']],
  [{ spotterType: 'wind', windSpeed: '62,5' }, []],
  [{ spotterType: 'other', notes: ' ' }, ['notes']],
  [{ timeMs: NOW_MS - 21 * MINUTE_MS }, ['timeMs']],
  [{ timeMs: NOW_MS + 2 * MINUTE_MS }, ['timeMs']],
  [{ position: null }, ['position']],
  [{ target: 'crowd' }, ['crowdOption']],
])('the values %j have errors in %j', (changes, expectedFields) => {
  expect(getInvalidFields(changes)).toEqual(expectedFields);
});

test('notes may have 500 characters and no more', () => {
  expect([500, 501].map((length) => getInvalidFields({ notes: 'x'.repeat(length) }))).toEqual([
    [],
    ['notes'],
  ]);
});

test('a draft leaves out the magnitudes of another type', () => {
  const draft = createDraft({ ...TORNADO, hailSizeMm: 25.4, windSpeed: '60' }, 'imperial');
  expect(draft?.content).toMatchObject({ hailSizeMm: null, windSpeedMps: null });
});

test('a crowd draft has no notes', () => {
  const values = {
    ...TORNADO,
    target: 'crowd',
    crowdOption: { id: 3, name: 'Rain' },
    notes: 'Private',
  } as const;
  expect(createDraft(values, 'imperial')?.content).not.toHaveProperty('notes');
});

test('a retry has the content of the original', () => {
  const values = {
    ...TORNADO,
    spotterType: 'wind',
    windSpeed: '70',
    hasDamage: true,
    notes: 'Limbs',
    isPin: true,
  } as const;
  const draft = createDraft(values, 'imperial')!;
  expect(createDraft(createRetryValues(draft, 'imperial'), 'imperial')).toEqual(draft);
});

test('a time before midnight that is picked after midnight is on the previous day', () => {
  expect(moveToNearestDay(Date.parse('2026-05-21T23:58:00Z'), NOW_MS)).toBe(
    Date.parse('2026-05-20T23:58:00Z'),
  );
});
