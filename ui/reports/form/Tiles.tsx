import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SHADOW, SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useHasLargeText } from '../../primitives/useHasLargeText';

const BORDER_WIDTH = 2;
/** Three rows of large tiles reach the bottom of a phone, where the thumb is. */
const LARGE_TILE = { windowFraction: 0.18, minHeight: 84, maxHeight: 152 };

interface TileProps {
  title: string;
  detail?: string;
  symbol?: ReactNode;
  /** Undefined for a tile that navigates instead of selecting. */
  isSelected?: boolean;
  onPress: () => void;
}

/** A choice that is large enough for a thumb in a moving car. */
export function Tile({ title, detail, symbol, isSelected, onPress }: TileProps) {
  const styles = useStyles();
  const { windowFraction, minHeight, maxHeight } = LARGE_TILE;
  const largeHeight = Math.min(maxHeight, Math.max(minHeight, useWindowDimensions().height * windowFraction));
  return (
    <Touchable
      hasHaptic
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isSelected === undefined && { minHeight: largeHeight },
        isSelected && styles.selected,
      ]}
    >
      {symbol}
      <View>
        <Text variant="bodyStrong" style={styles.centered}>
          {title}
        </Text>
        {detail && (
          <Text variant="caption" color="textSecondary" style={styles.centered}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface TileGridProps {
  title: string;
  columnCount: number;
  isRadioGroup?: boolean;
  children: ReactNode;
}

export function TileGrid({ title, columnCount, isRadioGroup, children }: TileGridProps) {
  const styles = useStyles();
  const isTextLarge = useHasLargeText();
  const width = `${100 / (isTextLarge ? Math.max(1, columnCount - 1) : columnCount)}%` as const;
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      <View role={isRadioGroup ? 'radiogroup' : undefined} aria-label={title} style={styles.grid}>
        {Children.map(children, (child) => (
          <View style={[styles.cell, { width }]}>{child}</View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  title: { paddingHorizontal: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  centered: { textAlign: 'center' },
}));
