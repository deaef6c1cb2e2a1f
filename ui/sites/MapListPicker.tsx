import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createPickerRows } from '@/core/sites/pickerRows';
import type { PickerItem } from '@/core/sites/search';
import { formatSiteId } from '@/core/sites/sites';
import { useAppSelector } from '@/state/hooks';
import { selectUserPosition } from '@/state/location/slice';
import { selectSite } from '@/state/sites/slice';
import { MIN_TOUCH_SIZE, RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { SearchField } from '../primitives/SearchField';
import { StateView } from '../primitives/StateView';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsWideLayout } from '../primitives/useIsWideLayout';
import { type PickerFavorites, PickerList } from './PickerList';
import { PickerMap } from './PickerMap';

interface MapListPickerProps<Item> {
  /** The map is rebuilt when `items` or `onSelect` changes identity. */
  items: readonly Item[];
  selectedId: string | null;
  /** Plural and in lower case, such as "radars". */
  itemNoun: string;
  onSelect: (item: Item) => void;
  favorites?: PickerFavorites;
}

/** Distances are measured from the user or, without a position, from the current radar. */
function useOrigin(itemNoun: string) {
  const position = useAppSelector(selectUserPosition);
  const site = useAppSelector(selectSite);
  if (position) return { origin: position, title: 'Nearest to you' };
  return { origin: site, title: site ? `Nearest to ${formatSiteId(site.id)}` : `All ${itemNoun}` };
}

/** A map and a searchable list of the same items. It fills a `Page` that has `isScrollable={false}`. */
export function MapListPicker<Item extends PickerItem>(props: MapListPickerProps<Item>) {
  const { items, selectedId, itemNoun, onSelect, favorites } = props;
  const isWide = useIsWideLayout();
  const marginBottom = useSafeAreaInsets().bottom + SPACING.gutter;
  const { origin, title } = useOrigin(itemNoun);
  // Null until the field has focus. On a phone, a search takes the map's space so that results clear the keyboard.
  const [query, setQuery] = useState<string | null>(null);
  const rows = createPickerRows(items, {
    query: query ?? '',
    origin,
    title,
    favoriteIds: favorites?.ids ?? [],
  });

  function cancelSearch() {
    Keyboard.dismiss();
    setQuery(null);
  }

  return (
    <View style={[styles.picker, isWide && styles.widePicker]}>
      <View
        style={[styles.map, isWide ? [styles.wideMap, { marginBottom }] : query !== null && styles.hidden]}
      >
        <PickerMap
          label={`Map of ${itemNoun}`}
          center={items.find(({ id }) => id === selectedId) ?? origin}
          {...{ items, selectedId, onSelect }}
        />
      </View>
      <View style={styles.list}>
        <View style={styles.search}>
          <View style={styles.field}>
            <SearchField
              label="Search by ID, name or region"
              value={query ?? ''}
              onChangeText={setQuery}
              onFocus={() => setQuery(query ?? '')}
            />
          </View>
          {query !== null && (
            <Touchable onPress={cancelSearch} style={styles.cancel}>
              <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.4}>
                Cancel
              </Text>
            </Touchable>
          )}
        </View>
        <PickerList
          // A new list for each query starts at its first result.
          key={query ?? ''}
          {...{ rows, origin, selectedId, favorites, onSelect }}
          emptyState={
            <StateView
              icon={MagnifyingGlassIcon}
              title={`No ${itemNoun} match “${query?.trim()}”`}
              message="Try an ID, a city or a state."
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  widePicker: { flexDirection: 'row', gap: SPACING.gutter },
  map: { flex: 2, overflow: 'hidden', borderRadius: RADIUS.card, boxShadow: SHADOW.inlineMap },
  wideMap: { flex: 4 },
  hidden: { display: 'none' },
  list: { flex: 3.4, gap: SPACING.xs },
  search: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  cancel: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
