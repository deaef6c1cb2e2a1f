import type { LatLon } from '../geo/greatCircle';
import { formatCount } from '../units';
import { type PickerItem, searchItems, sortItems } from './search';

export type PickerRow<Item> =
  | { type: 'header'; key: string; title: string }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface RowOptions {
  query: string;
  origin: LatLon | null;
  favoriteIds: readonly string[];
  /** Heading of the full list. */
  title: string;
}

function createSection<Item extends PickerItem>(title: string, items: Item[]): PickerRow<Item>[] {
  if (items.length === 0) return [];
  return [
    { type: 'header', key: title, title },
    ...items.map((item, index) => ({
      type: 'item' as const,
      key: `${title} ${item.id}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

/** Returns the search results, or without a query the favourites followed by the full list. */
export function createPickerRows<Item extends PickerItem>(
  items: readonly Item[],
  { query, origin, favoriteIds, title }: RowOptions,
): PickerRow<Item>[] {
  const sorted = sortItems(searchItems(items, query), origin);
  if (query.trim() !== '') return createSection(formatCount(sorted.length, 'result'), sorted);
  const favorites = sorted.filter(({ id }) => favoriteIds.includes(id));
  return [...createSection('Favorites', favorites), ...createSection(title, sorted)];
}
