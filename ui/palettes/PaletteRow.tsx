import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RadarPalette } from '@/core/radar/palettes';
import { createThemedStyles } from '@/theme/ThemeContext';
import { COLORS, SPACING } from '@/theme/tokens';

import { ColorBar } from '../primitives/ColorLegend';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PaletteRowProps {
  name: string;
  description: string;
  palette: RadarPalette;
  isChosen: boolean;
  isLocked?: boolean;
  onPress: () => void;
  /** A button at the trailing edge. */
  control?: ReactNode;
  children?: ReactNode;
}

export function PaletteRow(props: PaletteRowProps) {
  const { name, description, palette, isChosen, isLocked, onPress, control, children } = props;
  const styles = useStyles();
  const idleIcon = isLocked ? LockSimpleIcon : CircleIcon;
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Touchable hasHaptic role="radio" aria-checked={isChosen} onPress={onPress} style={styles.choice}>
          {isChosen ? (
            <Glyph icon={CheckCircleIcon} size={24} color="accent" weight="fill" />
          ) : (
            <Glyph icon={idleIcon} size={24} color="textSecondary" />
          )}
          <View style={styles.text}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
            <ColorBar stops={palette.stops} range={palette.legendRange} style={styles.bar} />
          </View>
        </Touchable>
        {control}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginLeft: SPACING.gutter,
    paddingRight: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  bar: {
    height: 14,
    marginTop: SPACING.sm,
    borderRadius: 7,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.divider,
    backgroundColor: COLORS.dark.background,
  },
}));
