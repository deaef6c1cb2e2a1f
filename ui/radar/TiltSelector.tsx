import { useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { formatTilt } from '@/core/radar/products';
import { useColors } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
import { Section } from '../primitives/Section';
import { Text } from '../primitives/Text';

interface TiltSelectorProps {
  /** Ascending; undefined while they load. */
  tilts: readonly number[] | undefined;
  tilt: number | null;
  /** The lowest tilt is reported as null, so that it carries over to a site whose lowest tilt differs. */
  onChange: (tilt: number | null) => void;
}

/** One row that scrolls, because a scan pattern has up to 15 tilts. */
export function TiltSelector({ tilts, tilt, onChange }: TiltSelectorProps) {
  const colors = useColors();
  const scrollView = useRef<ScrollView>(null);
  const offsetsDeg = tilts?.map((candidate) => Math.abs(candidate - (tilt ?? -90))) ?? [];
  const selectedIndex = offsetsDeg.indexOf(Math.min(...offsetsDeg));
  const revealChip = (x: number) =>
    scrollView.current?.scrollTo({ x: x - 2 * MIN_TOUCH_SIZE, animated: false });
  return (
    <Section title="Tilt">
      {tilts ? (
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
        >
          <View role="radiogroup" aria-label="Tilt" style={styles.row}>
            {tilts.map((option, index) => (
              <Chip
                key={option}
                role="radio"
                aria-checked={index === selectedIndex}
                label={formatTilt(option)}
                isSelected={index === selectedIndex}
                onLayout={({ nativeEvent }) => index === selectedIndex && revealChip(nativeEvent.layout.x)}
                onPress={() => onChange(index === 0 ? null : option)}
              />
            ))}
          </View>
        </ScrollView>
      ) : (
        <View style={styles.row}>
          <ActivityIndicator color={colors.accent} style={styles.progress} />
          <Text color="textSecondary">Loading tilts…</Text>
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.sm + 2 },
  progress: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
