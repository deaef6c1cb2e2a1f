import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Text as SvgText } from 'react-native-svg';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { getLegendTicks } from '@/core/palettes/legendTicks';
import { type ProductCode, PRODUCTS, STORM_HEIGHT } from '@/core/radar/products';
import { getLevelValue, type ProfileLevel } from '@/core/radar/profile';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY } from '@/theme/tokens';

const MARGIN = { top: 20, right: 8, bottom: 17, left: 22 };
const MIN_TOP_HEIGHT_M = 2500;
const MIN_VALUE_TICK_SPACING = 34;
const LABEL_FONT = { fontFamily: FONT_FAMILY.regular, fontSize: 11 };

interface ProfileChartProps {
  levels: ProfileLevel[];
  productCode: ProductCode;
  /** What the heights are above. */
  heightReference: string;
}

interface PlotProps extends ProfileChartProps {
  width: number;
  height: number;
  valueRange: [number, number];
  topHeightM: number;
}

function Axes({ productCode, heightReference, width, height, valueRange, topHeightM }: PlotProps) {
  const colors = useColors();
  const units = useAppSelector(selectUnits);
  const { palette, quantity } = PRODUCTS[productCode];
  const valueTicks = palette.categories
    ? []
    : getLegendTicks(...valueRange, { ...quantity[units], symbol: '' });
  const tickStride = Math.ceil((valueTicks.length * MIN_VALUE_TICK_SPACING) / width);
  const zeroIndex = Math.max(
    0,
    valueTicks.findIndex(({ label }) => label === '0'),
  );
  const labelProps = { ...LABEL_FONT, fill: colors.textSecondary };
  return (
    <>
      <SvgText x={-MARGIN.left} y={-9} {...labelProps}>
        {`${STORM_HEIGHT[units].symbol} above ${heightReference}`}
      </SvgText>
      <Line x1={0} x2={width} y1={height} y2={height} stroke={colors.track} />
      {getLegendTicks(0, topHeightM, { ...STORM_HEIGHT[units], symbol: '' }).map(({ label, fraction }) => (
        <G key={label} transform={`translate(0 ${height * (1 - fraction)})`}>
          <Line x1={0} x2={width} y1={0} y2={0} stroke={colors.divider} />
          <SvgText x={-6} y={4} textAnchor="end" {...labelProps}>
            {label}
          </SvgText>
        </G>
      ))}
      {valueTicks
        .filter((_, index) => (index - zeroIndex) % tickStride === 0)
        .map(({ label, fraction }) => (
          <G key={label} transform={`translate(${width * fraction} 0)`}>
            <Line x1={0} x2={0} y1={0} y2={height} stroke={colors.divider} />
            <SvgText x={0} y={height + 14} textAnchor="middle" {...labelProps}>
              {label}
            </SvgText>
          </G>
        ))}
    </>
  );
}

/** A line joins adjacent tilts only, so that a layer without an echo stays a gap. */
function Series({ levels, productCode, width, height, valueRange: [min, max], topHeightM }: PlotProps) {
  const colors = useColors();
  const { stops, categories } = PRODUCTS[productCode].palette;
  const points = levels.map((level) => {
    const value = getLevelValue(level);
    if (value === null) return null;
    const x = width * (categories ? 0.5 : (value - min) / (max - min));
    return {
      x,
      y: height * (1 - level.heightM / topHeightM),
      color: formatColor(getScaleColor(stops, value)),
    };
  });
  return (
    <>
      {points.map((from, index) => {
        const to = points[index + 1];
        if (!from || !to) return null;
        return (
          <Line
            key={index}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.textSecondary}
            strokeWidth={1.5}
          />
        );
      })}
      {points.map(
        (point, index) =>
          point && (
            <Circle key={index} cx={point.x} cy={point.y} r={4.5} fill={point.color} stroke={colors.text} />
          ),
      )}
    </>
  );
}

/** Plots value against height. Screen readers read `ProfileTable` instead. */
export function ProfileChart({ levels, productCode, heightReference }: ProfileChartProps) {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const values = [
    ...PRODUCTS[productCode].palette.legendRange,
    ...levels.flatMap((level) => getLevelValue(level) ?? []),
  ];
  const plot: PlotProps | null = size && {
    levels,
    productCode,
    heightReference,
    width: size.width - MARGIN.left - MARGIN.right,
    height: size.height - MARGIN.top - MARGIN.bottom,
    valueRange: [Math.min(...values), Math.max(...values)],
    topHeightM: Math.max(MIN_TOP_HEIGHT_M, ...levels.map(({ heightM }) => 1.04 * heightM)),
  };
  return (
    <View aria-hidden style={styles.chart} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size && plot && (
        <Svg width={size.width} height={size.height} style={styles.svg}>
          <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
            <Axes {...plot} />
            <Series {...plot} />
          </G>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1, minHeight: 160 }, svg: { position: 'absolute' } });
