import { FlashList } from '@shopify/flash-list';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProductQuery, TextType } from '@/state/text/endpoints';
import { DOCK_WIDTH, SPACING } from '@/theme/tokens';

import { StateView } from '../../primitives/StateView';
import { useIsWideLayout } from '../../primitives/useIsWideLayout';
import { openTextProduct } from '../navigation';
import { CardRow } from './CardRow';
import { ProductRow } from './ProductRow';
import { ListProblemBanner, PendingView } from './ProductStates';
import { useProductQuery } from './useProductQuery';

interface ProductBrowserProps {
  /** Null shows `emptyState` without a request. */
  query: ProductQuery | null;
  /** Narrows the response without another request. */
  typeFilter?: TextType;
  controls: ReactNode;
  emptyState: ReactElement;
}

/** A list of products with its controls: above it, or beside it in a wide layout. */
export function ProductBrowser({ query, typeFilter, controls, emptyState }: ProductBrowserProps) {
  const isWide = useIsWideLayout();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const result = useProductQuery(query);
  const { list, failure } = result;
  const products = list?.products.filter(({ type }) => !typeFilter || type === typeFilter) ?? [];
  const isIncomplete = failure !== null || (list?.unavailableSources.length ?? 0) > 0;
  // An incomplete list does not show that there is nothing.
  const loadedEmptyState = isIncomplete ? (
    <StateView
      icon={QuestionIcon}
      title="Nothing has loaded"
      message="There may be bulletins that Couplet cannot show right now."
    />
  ) : (
    emptyState
  );
  return (
    <View style={styles.browser}>
      {isWide && (
        <ScrollView style={styles.side} contentContainerStyle={[styles.controls, styles.gutter]}>
          {controls}
        </ScrollView>
      )}
      <View style={styles.list}>
        <FlashList
          data={products}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <CardRow index={index} count={products.length}>
              <ProductRow
                product={item}
                isArchived={query?.date !== undefined}
                onPress={() => openTextProduct(item.id, query ?? {})}
              />
            </CardRow>
          )}
          ListHeaderComponent={
            <View style={(!isWide || isIncomplete) && styles.controls}>
              {!isWide && controls}
              <ListProblemBanner {...result} />
            </View>
          }
          ListEmptyComponent={query && !list ? <PendingView {...result} /> : loadedEmptyState}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.gutter, paddingBottom }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, width: DOCK_WIDTH },
  list: { flex: 1 },
  controls: { gap: SPACING.md, paddingBottom: SPACING.gutter },
  gutter: { paddingHorizontal: SPACING.gutter },
});
