import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLon } from '@/core/geo/greatCircle';
import type { PickerRow } from '@/core/sites/pickerRows';
import type { PickerItem } from '@/core/sites/search';
import { SPACING } from '@/theme/tokens';

import { Text } from '../primitives/Text';
import { PickerItemRow } from './PickerItemRow';

export interface PickerFavorites {
  ids: readonly string[];
  onToggle: (id: string) => void;
}

interface PickerListProps<Item> {
  rows: PickerRow<Item>[];
  origin: LatLon | null;
  selectedId: string | null;
  favorites?: PickerFavorites;
  emptyState: ReactElement;
  onSelect: (item: Item) => void;
}

export function PickerList<Item extends PickerItem>(props: PickerListProps<Item>) {
  const { rows, origin, selectedId, favorites, emptyState, onSelect } = props;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;

  function renderRow({ item: row }: { item: PickerRow<Item> }) {
    if (row.type === 'header') {
      return (
        <Text role="heading" variant="section" color="textSecondary" style={styles.header}>
          {row.title}
        </Text>
      );
    }
    const { item, isFirst, isLast } = row;
    return (
      <PickerItemRow
        {...{ item, origin, isFirst, isLast }}
        isSelected={item.id === selectedId}
        favorite={
          favorites && {
            isFavorite: favorites.ids.includes(item.id),
            onToggle: () => favorites.onToggle(item.id),
          }
        }
        onPress={() => onSelect(item)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListEmptyComponent={emptyState}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.gutter, paddingBottom: SPACING.sm },
});
