import { sortCategories } from '@/core/reports/categories';

test('the weather categories come before None and Test', () => {
  const categories = ['Test', 'None', 'Rain/Snow', 'Hail'].map((name) => ({ name }));
  expect(sortCategories(categories).map(({ name }) => name)).toEqual(['Rain/Snow', 'Hail', 'None', 'Test']);
});
