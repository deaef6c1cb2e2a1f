import { getDistanceM, type LatLon } from '../geo/greatCircle';

/** A radar, a sounding station or anything else that the picker lists. */
export interface PickerItem extends LatLon {
  id: string;
  name: string;
  /** The second line of the row, such as the state. It is searched too. */
  description: string;
  /** Further searchable words, such as a state's abbreviation. */
  keywords?: string;
  /** Why the item has no data, shown as a badge. */
  problem?: string;
  /** A minor item yields its place on the map to the others. */
  isMinor?: boolean;
}

/** Lower-case words without accents, so that "romo" finds "Rømø" and "ft worth" finds "Ft. Worth". */
function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ø', 'o')
    .split(/[\s.,/()·-]+/)
    .filter(Boolean);
}

function matchesTerms({ id, name, description, keywords = '' }: PickerItem, terms: string[]): boolean {
  // Forecasters drop an identifier's first letter: TLX for KTLX.
  const words = splitWords(`${id} ${id.slice(1)} ${name} ${description} ${keywords}`);
  return terms.every((term) => words.some((word) => word.startsWith(term)));
}

/** Keeps the items in which every word of `query` begins a word. An empty query keeps all. */
export function searchItems<Item extends PickerItem>(items: readonly Item[], query: string): Item[] {
  const terms = splitWords(query);
  return terms.length === 0 ? [...items] : items.filter((item) => matchesTerms(item, terms));
}

/** Sorts nearest first, or by name without an `origin`. */
export function sortItems<Item extends PickerItem>(items: readonly Item[], origin: LatLon | null): Item[] {
  if (!origin) return [...items].sort((first, second) => (first.name < second.name ? -1 : 1));
  return items
    .map((item) => ({ item, distanceM: getDistanceM(origin, item) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ item }) => item);
}
