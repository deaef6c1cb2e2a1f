/** mPING lists "Test" and "None" first. They go after the weather, which keeps its order. */
export function sortCategories<Category extends { name: string }>(
  categories: readonly Category[],
): Category[] {
  const getRank = ({ name }: Category) => ['none', 'test'].indexOf(name.toLowerCase());
  return [...categories].sort((first, second) => getRank(first) - getRank(second));
}
