import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ChipGroup, type ChipGroupProps } from '../primitives/ChipGroup';

/** A single choice on one line, which scrolls to the edges of its card. */
export function ScrollingChips<Value>(props: ChipGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
