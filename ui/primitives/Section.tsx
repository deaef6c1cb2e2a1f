import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A labelled card of `ListRow`s. */
export function Section({ title, footer, children }: SectionProps) {
  return (
    <View style={styles.section}>
      {title && (
        <Text role="heading" variant="section" color="textSecondary" style={styles.inset}>
          {title}
        </Text>
      )}
      <Card isPadded={false}>
        <View style={styles.clip}>
          <View style={styles.rows}>{children}</View>
        </View>
      </Card>
      {footer && (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.sm },
  // Every row draws a divider above itself; the first one is clipped.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
