import { StyleSheet, View } from 'react-native';

import { STRIKE_AGE_STOPS } from '@/core/features/strikes';
import { createUnit } from '@/core/units';
import {
  selectStrikeHistoryMin,
  STRIKE_HISTORY_CHOICES_MIN,
  updateFeatureOptions,
} from '@/state/features/options';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, RADIUS, SPACING } from '@/theme/tokens';

import { ChoiceRow } from '../../primitives/ChoiceRow';
import { ColorLegend } from '../../primitives/ColorLegend';
import { Section } from '../../primitives/Section';
import { FeatureOptionsSheet } from '../FeatureOptionsSheet';

const HISTORY_OPTIONS = STRIKE_HISTORY_CHOICES_MIN.map((value) => ({ value, label: `${value} min` }));

/** The newest strikes are white, so the legend has a dark ground in both appearances. */
function StrikeAgeLegend({ historyMin }: { historyMin: number }) {
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.legend}>
        <ColorLegend stops={STRIKE_AGE_STOPS} unit={createUnit('min ago', 0, historyMin)} />
      </View>
    </ColorSchemeContext>
  );
}

export function LightningOptions() {
  const dispatch = useAppDispatch();
  const historyMin = useAppSelector(selectStrikeHistoryMin);
  return (
    <FeatureOptionsSheet id="lightning" legend={<StrikeAgeLegend historyMin={historyMin} />}>
      <Section>
        <ChoiceRow
          label="Keep strikes for"
          subtitle="A new strike is a bolt, then a fading dot."
          options={HISTORY_OPTIONS}
          value={historyMin}
          onChange={(strikeHistoryMin) => dispatch(updateFeatureOptions({ strikeHistoryMin }))}
        />
      </Section>
    </FeatureOptionsSheet>
  );
}

const styles = StyleSheet.create({
  legend: {
    padding: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.dark.background,
  },
});
