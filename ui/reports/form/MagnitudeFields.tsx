import { View } from 'react-native';

import { formatHailSize, HAIL_SIZES, WIND_ESTIMATES } from '@/core/reports/magnitudes';
import { formatValueWithUnit, QUANTITIES } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectCrowdMenu } from '@/state/reports/slice';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/tokens';

import { Card } from '../../primitives/Card';
import { ChipGroup } from '../../primitives/ChipGroup';
import { FormField } from '../../primitives/FormField';
import { formatWindInput } from './schema';
import { Tile, TileGrid } from './Tiles';
import { useReportForm } from './useReportForm';

const STONE_POINTS_PER_MM = 0.3;
const MIN_STONE_SIZE = 4;
const WIND_METHODS = [
  { value: false, label: 'Estimated' },
  { value: true, label: 'Measured' },
];

export function HailSizeField() {
  const styles = useStyles();
  const units = useAppSelector(selectUnits);
  const { values, setValues } = useReportForm();
  return (
    <TileGrid isRadioGroup title="Largest stone" columnCount={3}>
      {HAIL_SIZES.map(({ name, sizeMm }) => {
        const isSelected = sizeMm === values.hailSizeMm;
        const size = MIN_STONE_SIZE + Math.round(sizeMm * STONE_POINTS_PER_MM);
        return (
          <Tile
            key={name}
            title={name}
            detail={formatHailSize(sizeMm, units)}
            isSelected={isSelected}
            symbol={
              <View style={styles.stoneArea}>
                <View
                  style={[styles.stone, isSelected && styles.selectedStone, { width: size, height: size }]}
                />
              </View>
            }
            onPress={() => setValues({ hailSizeMm: sizeMm })}
          />
        );
      })}
    </TileGrid>
  );
}

export function WindSpeedField() {
  const unit = QUANTITIES.speed[useAppSelector(selectUnits)];
  const { form, values, setValues } = useReportForm();
  return (
    <>
      <Card>
        <ChipGroup
          label="How you know the speed"
          options={WIND_METHODS}
          value={values.isWindMeasured}
          onChange={(isWindMeasured) => setValues({ isWindMeasured })}
        />
        <FormField
          control={form.control}
          name="windSpeed"
          label={`Peak gust (${unit.symbol})`}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </Card>
      {!values.isWindMeasured && (
        <TileGrid isRadioGroup title="Estimate from its effect" columnCount={2}>
          {WIND_ESTIMATES.map(({ effect, speedMps }) => (
            <Tile
              key={effect}
              title={formatValueWithUnit(speedMps, unit)}
              detail={effect}
              isSelected={values.windSpeed === formatWindInput(speedMps, unit)}
              onPress={() => setValues({ windSpeed: formatWindInput(speedMps, unit) })}
            />
          ))}
        </TileGrid>
      )}
    </>
  );
}

export function CrowdOptionField() {
  const { values, setValues } = useReportForm();
  const categories = useAppSelector(selectCrowdMenu)?.categories;
  const category = categories?.find(({ name }) => name === values.crowdCategory);
  // The category of a retried report can have left the menu.
  const options = category?.options ?? (values.crowdOption ? [values.crowdOption] : []);
  return (
    <TileGrid isRadioGroup title="Which fits best?" columnCount={2}>
      {options.map((option) => (
        <Tile
          key={option.id}
          title={option.name}
          isSelected={option.id === values.crowdOption?.id}
          onPress={() => setValues({ crowdOption: option })}
        />
      ))}
    </TileGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stoneArea: { flexGrow: 1, justifyContent: 'center' },
  stone: {
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  selectedStone: { backgroundColor: colors.accent },
}));
