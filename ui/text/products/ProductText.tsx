import { Fragment, memo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { reflowBulletin } from '@/core/text/bulletin';
import type { TextProduct } from '@/state/text/endpoints';
import { SPACING } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { ChipGroup } from '../../primitives/ChipGroup';
import { Text } from '../../primitives/Text';

/** Wider than the 69 columns of a US bulletin. Canada's paragraphs have no line breaks, and wrap here. */
const MAX_LINE_WIDTH = 600;
const LAYOUT_OPTIONS = [
  { value: false, label: 'Reflowed' },
  { value: true, label: 'Original' },
];

/** One `Text`, so that a selection can span paragraphs. */
function ReflowedText({ text }: { text: string }) {
  const paragraphs = reflowBulletin(text);
  return (
    <Text selectable testID="reflowed-text">
      {paragraphs.length === 0 && 'This bulletin came without text.'}
      {paragraphs.map(({ label, body, isHeading }, index) => {
        const previous = paragraphs[index - 1];
        return (
          <Fragment key={index}>
            {previous && (previous.isHeading && !isHeading ? '\n' : '\n\n')}
            {label !== '' && <Text variant="bodyStrong">{label}: </Text>}
            {isHeading ? <Text variant="bodyStrong">{body}</Text> : body}
          </Fragment>
        );
      })}
    </Text>
  );
}

export const ProductText = memo(function ProductText({ product: { text, type } }: { product: TextProduct }) {
  // A storm report bulletin is a table, which needs its columns.
  const [isOriginal, setIsOriginal] = useState(type === 'stormReport');
  const maxWidth = MAX_LINE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card>
      <ChipGroup label="Layout" options={LAYOUT_OPTIONS} value={isOriginal} onChange={setIsOriginal} />
      {isOriginal ? (
        <ScrollView horizontal style={styles.scroll} contentContainerStyle={styles.scrollContent}>
          <Text selectable testID="original-text" variant="caption" style={[styles.original, { maxWidth }]}>
            {text}
          </Text>
        </ScrollView>
      ) : (
        <ReflowedText text={text} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACING.gutter },
  scrollContent: { paddingHorizontal: SPACING.gutter },
  original: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
