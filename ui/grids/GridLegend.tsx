import { StyleSheet, View } from 'react-native';

import { formatLevel, getLevelColor, isLevelDisplayed } from '@/core/grids/isolines';
import type { GridKind } from '@/core/grids/kinds';
import { selectGridLayer } from '@/state/grids/frames';
import { selectProductId } from '@/state/grids/options';
import { useAppSelector } from '@/state/hooks';
import { selectProductStyle } from '@/state/palettes/selectors';
import { selectUnits } from '@/state/settings';
import { RADIUS, SPACING } from '@/theme/tokens';

import { CASING_COLOR } from '../features/mapDrawing';
import { ColorLegend } from '../primitives/ColorLegend';
import { Text } from '../primitives/Text';

/** The thresholds of a contour layer, or else the colour scale, in the user's units. */
export function GridLegend({ kind }: { kind: GridKind }) {
  const style = useAppSelector((state) => selectProductStyle(state, selectProductId(state, kind)));
  const units = useAppSelector(selectUnits);
  const allLevels = useAppSelector((state) => selectGridLayer(state, kind)?.contourLevels);
  const levels = allLevels?.filter((level) => isLevelDisplayed(level, style, units)) ?? [];
  const unit = style.quantity[units];
  if (levels.length === 0) {
    return <ColorLegend stops={style.palette.stops} range={style.palette.legendRange} unit={unit} />;
  }
  const labels = levels.map((level) => formatLevel(level) + (unit.symbol === '/s' ? unit.symbol : ''));
  return (
    <View accessible aria-label={`Legend, ${labels.join(', ')}`} style={styles.levels}>
      {levels.map((level, index) => (
        <View key={level.value} style={styles.level}>
          <View style={[styles.swatch, { backgroundColor: getLevelColor(level, style) }]} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
            {labels[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', gap: SPACING.xs },
  level: { flex: 1, gap: SPACING.xs },
  swatch: { height: 8, borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: CASING_COLOR },
  label: { textAlign: 'center' },
});
