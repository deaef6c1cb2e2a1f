import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ChipGroup, type ChipGroupProps } from '../primitives/ChipGroup';
import { useIsWideLayout } from '../primitives/useIsWideLayout';

/** A single choice on one line, which scrolls to the edges of its card. A wide layout has room to wrap. */
export function ScrollingChips<Value>(props: ChipGroupProps<Value>) {
  if (useIsWideLayout()) return <ChipGroup {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} isScrolling />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
