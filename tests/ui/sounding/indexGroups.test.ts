import { createIndexGroups } from '@/ui/sounding/indices/indexGroups';

import { createIndices, createSounding } from '../../support/soundings';

const TRUNCATED = { path: [], isTruncated: true };

test('an index that is null shows as a dash', () => {
  const entries = Object.values(createIndexGroups(createSounding(), 'surfaceBased', 'metric')).flat();
  expect(new Set(entries.map((entry) => entry.value + entry.unit))).toEqual(new Set(['–']));
});

test('shows the selected parcel in the chosen units', () => {
  const indices = createIndices({ surfaceBasedLclAglM: 500, mixedLayerLclAglM: 1000 });
  expect(createIndexGroups(createSounding({ indices }), 'mixedLayer', 'imperial').parcel).toContainEqual(
    expect.objectContaining({ label: 'LCL', value: '3,281', unit: 'ft' }),
  );
});

test('marks the CAPE and the composites of a truncated parcel as bounds', () => {
  const sounding = createSounding({
    parcels: { surfaceBased: TRUNCATED, mixedLayer: null, mostUnstable: TRUNCATED },
    indices: createIndices({ surfaceBasedCape: 2722.6, significantTornado: 3.5, supercellComposite: -2 }),
  });
  const { parcel, composites } = createIndexGroups(sounding, 'surfaceBased', 'metric');
  expect([parcel[0], ...composites].map((entry) => entry?.value)).toEqual(['≥2,723', '≥3.5', '≤−2.0']);
});

test('a storm motion names the direction that it comes from', () => {
  const indices = createIndices({ rightMoverUMps: 10, rightMoverVMps: 10 });
  expect(createIndexGroups(createSounding({ indices }), 'surfaceBased', 'metric').motion[0]?.value).toBe(
    '225°/14',
  );
});
