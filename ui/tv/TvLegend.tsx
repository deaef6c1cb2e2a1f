import { View } from 'react-native';

import { formatColor, getScaleColor } from '@/core/palettes/colorScale';
import { getLegendTicks } from '@/core/palettes/legendTicks';
import { PRODUCTS } from '@/core/radar/products';
import { useAppSelector } from '@/state/hooks';
import { selectRadarPalette } from '@/state/palettes/selectors';
import { selectProductCode } from '@/state/radar/selectors';
import { selectUnits } from '@/state/settings';

import { createTvStyles } from './tvStyles';
import { TvText } from './TvText';

const SWATCH_COUNT = 72;

export function TvLegend() {
  const styles = useStyles();
  const productCode = useAppSelector(selectProductCode);
  const unit = PRODUCTS[productCode].quantity[useAppSelector(selectUnits)];
  const { stops, categories, legendRange } = useAppSelector((state) =>
    selectRadarPalette(state, productCode),
  );
  if (categories) {
    return (
      <View style={styles.categories}>
        {categories.map(({ name, rgba }) => (
          <View key={name} style={styles.category}>
            <View style={[styles.dot, { backgroundColor: rgba }]} />
            <TvText variant="caption">{name}</TvText>
          </View>
        ))}
      </View>
    );
  }
  const [min, max] = legendRange ?? [stops[0]?.value ?? 0, stops.at(-1)?.value ?? 1];
  const swatchColors = Array.from({ length: SWATCH_COUNT }, (_, index) =>
    formatColor(getScaleColor(stops, min + ((max - min) * (index + 0.5)) / SWATCH_COUNT)),
  );
  return (
    <View style={styles.legend}>
      <View style={styles.bar}>
        {swatchColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.swatch, { backgroundColor }]} />
        ))}
      </View>
      <View>
        <TvText variant="caption" color="textSecondary">
          {unit.symbol || ' '}
        </TvText>
        {getLegendTicks(min, max, unit).map(({ label, fraction }) => (
          <TvText
            key={label}
            variant="caption"
            color="textSecondary"
            style={[styles.tick, { left: `${100 * fraction}%` }]}
          >
            {label}
          </TvText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createTvStyles((colors, scale) => ({
  legend: { flex: 1, gap: scale(3) },
  bar: { flexDirection: 'row', height: scale(8), borderRadius: scale(4), overflow: 'hidden' },
  swatch: { flex: 1 },
  tick: { position: 'absolute', width: scale(48), marginLeft: scale(-24), textAlign: 'center' },
  categories: { flex: 2, flexDirection: 'row', flexWrap: 'wrap', columnGap: scale(10) },
  category: { flexDirection: 'row', alignItems: 'center', gap: scale(4) },
  dot: {
    width: scale(10),
    height: scale(10),
    borderRadius: scale(3),
    borderWidth: 1,
    borderColor: colors.track,
  },
}));
