import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorStop, formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { getRoundTicks } from '@/core/palettes/legendTicks';
import type { DisplayUnit } from '@/core/units';
import { useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './Text';

const TICK_WIDTH = 64;
const DIGIT_WIDTH = 8;

interface ColorLegendProps {
  stops: readonly ColorStop[];
  unit: DisplayUnit;
  /** In API units. The default is the range of the stops. */
  range?: readonly [number, number];
}

interface ColorBarProps {
  stops: readonly ColorStop[];
  range: readonly [number, number];
  style: StyleProp<ViewStyle>;
}

export function ColorBar({ stops, range: [min, max], style }: ColorBarProps) {
  const innerStops = stops.filter((stop) => stop.value > min && stop.value <= max);
  const getColor = (value: number) => formatColor(getScaleColor(stops, value));
  return (
    <LinearGradient
      colors={[getColor(min), getColor(min), ...innerStops.map((stop) => stop.rgba), getColor(max)]}
      locations={[0, 0, ...innerStops.map((stop) => (stop.value - min) / (max - min)), 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={style}
    />
  );
}

export function ColorLegend({ stops, unit, range }: ColorLegendProps) {
  const [min, max] = range ?? [stops[0]?.value ?? 0, stops.at(-1)?.value ?? 1];
  const ticks = getRoundTicks(min, max, unit);
  const { divider } = useColors();
  const [width, setWidth] = useState(Infinity);
  const [symbolWidth, setSymbolWidth] = useState(0);
  const visibleTicks = ticks.filter(
    ({ label, fraction }) =>
      fraction * width - (label.length * DIGIT_WIDTH) / 2 > symbolWidth + SPACING.xs + 1,
  );
  return (
    <View accessible aria-label={`Legend, ${ticks[0]?.label} to ${ticks.at(-1)?.label} ${unit.symbol}`}>
      <View style={[styles.outline, { borderColor: divider }]}>
        <ColorBar stops={stops} range={[min, max]} style={styles.bar} />
      </View>
      <View style={styles.labels} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.2}
          onLayout={({ nativeEvent }) => setSymbolWidth(nativeEvent.layout.width)}
        >
          {unit.symbol || ' '}
        </Text>
        {visibleTicks.map(({ label, fraction }) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={[styles.tick, fraction > 0.96 ? styles.lastTick : { left: `${fraction * 100}%` }]}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The border outlines a colour that equals the background.
  outline: {
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
  bar: { height: 7, borderRadius: RADIUS.pill },
  labels: { alignItems: 'flex-start' },
  tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2, textAlign: 'center' },
  lastTick: { right: 0, textAlign: 'right' },
});
