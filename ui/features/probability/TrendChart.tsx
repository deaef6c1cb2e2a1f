import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { splitAtGaps, TREND_DURATION_MS, type TrendSample } from '@/core/features/storms';
import { formatTime, MINUTE_MS } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY } from '@/theme/tokens';

const HEIGHT = 132;
const MARGIN = { top: 8, right: 6, bottom: 22, left: 38 };
const PERCENT_TICKS = [0, 50, 100];
const TIME_TICKS = [
  { ageMin: 30, anchor: 'start' },
  { ageMin: 15, anchor: 'middle' },
  { ageMin: 0, anchor: 'end' },
] as const;

export interface TrendSeries {
  name: string;
  color: string;
  /** An SVG dash pattern, so that colour is not the only difference between lines. */
  dashes: string | undefined;
  samples: TrendSample[];
}

export function SeriesSwatch({ color, dashes }: Pick<TrendSeries, 'color' | 'dashes'>) {
  return (
    <Svg width={20} height={6}>
      <Line
        x1={2}
        y1={3}
        x2={18}
        y2={3}
        stroke={color}
        strokeDasharray={dashes}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function TrendChart({
  series,
  endMs,
  label,
}: {
  series: TrendSeries[];
  endMs: number;
  label: string;
}) {
  const colors = useColors();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const [width, setWidth] = useState(0);
  const right = width - MARGIN.right;
  const getX = (timeMs: number) => right - ((endMs - timeMs) / TREND_DURATION_MS) * (right - MARGIN.left);
  const getY = (percent: number) => MARGIN.top + (1 - percent / 100) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const tickFont = { fill: colors.textSecondary, fontFamily: FONT_FAMILY.regular, fontSize: 11.5 };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {PERCENT_TICKS.map((percent) => (
            <G key={percent}>
              <Line
                x1={MARGIN.left}
                x2={right}
                y1={getY(percent)}
                y2={getY(percent)}
                stroke={colors.divider}
              />
              <SvgText {...tickFont} x={MARGIN.left - 7} y={getY(percent) + 4} textAnchor="end">
                {`${percent}%`}
              </SvgText>
            </G>
          ))}
          {TIME_TICKS.map(({ ageMin, anchor }) => (
            <SvgText
              key={ageMin}
              {...tickFont}
              x={getX(endMs - ageMin * MINUTE_MS)}
              y={HEIGHT - 3}
              textAnchor={anchor}
            >
              {formatTime(endMs - ageMin * MINUTE_MS, timeDisplay, 'clock')}
            </SvgText>
          ))}
          {series.flatMap(({ name, color, dashes, samples }) =>
            splitAtGaps(samples).map((run, index) => (
              <G key={`${name} ${index}`}>
                <Polyline
                  points={run.map(({ timeMs, percent }) => `${getX(timeMs)},${getY(percent)}`).join(' ')}
                  fill="none"
                  stroke={color}
                  strokeDasharray={dashes}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
                {run.slice(-1).map(({ timeMs, percent }) => (
                  <Circle
                    key={timeMs}
                    cx={getX(timeMs)}
                    cy={getY(percent)}
                    r={4}
                    fill={color}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                  />
                ))}
              </G>
            )),
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
