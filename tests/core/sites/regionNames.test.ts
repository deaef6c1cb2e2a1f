import { getRegionName } from '@/core/sites/regionNames';

test.each([
  ['OK', 'US', 'Oklahoma'],
  ['ON', 'CA', 'ON, Canada'],
  [null, 'DE', 'Germany'],
  [null, 'AU', 'Australia'],
  [null, 'NZ', 'NZ'],
])('state %s of country %s is named %s', (state, country, expectedName) => {
  expect(getRegionName({ state, country })).toBe(expectedName);
});
