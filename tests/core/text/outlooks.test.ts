import { findOutlookAt, findRisksAt, getRiskAreas, summarizeRisk } from '@/core/text/outlooks';

import { CENTER, formatPastTime, NOW_MS } from '../../support/featureResponses';
import { createOutlook } from '../../support/textResponses';

const HAIL_AREAS = getRiskAreas('hail', createOutlook({ CIG2: 0.2, '0.30': 0.5, CIG1: 1, '0.05': 2 }));

test('levels are ordered from the lowest, with the hatched ones last', () => {
  expect(HAIL_AREAS.map(({ shortName, hatching }) => [shortName, hatching])).toEqual([
    ['5%', undefined],
    ['30%', undefined],
    ['Intensity 1', 'sparse'],
    ['Intensity 2', 'dense'],
  ]);
});

test('a position has its highest level and its highest intensity', () => {
  const risks = findRisksAt(HAIL_AREAS, { ...CENTER, lon: CENTER.lon + 0.3 });
  expect(risks.map(({ name }) => name)).toEqual(['30% risk', 'Intensity 1']);
});

test('the significant area of earlier years is hatched', () => {
  expect(getRiskAreas('tornado', createOutlook({ SIGN: 1 }))[0]).toMatchObject({
    hatching: 'dense',
    meaning: expect.stringContaining('EF2'),
  });
});

test('an unknown label is not taken for no risk', () => {
  expect(summarizeRisk(getRiskAreas('fire', createOutlook({ NEW: 1 })))).toBe('Up to new');
});

test('at night, day 1 is the outlook that covers the time and not the newer one', () => {
  const tonight = createOutlook({ SLGT: 1 });
  const tomorrow = createOutlook(
    { HIGH: 1 },
    { issued: formatPastTime(10), validFrom: formatPastTime(-300) },
  );
  expect(findOutlookAt([tonight, tomorrow], 1, NOW_MS)).toBe(tonight);
});

test('an outlook is not shown before it was issued', () => {
  expect(findOutlookAt([createOutlook({}, { issued: formatPastTime(-1) })], 1, NOW_MS)).toBeUndefined();
});
