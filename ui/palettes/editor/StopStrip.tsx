import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import type { StopSelection } from '@/core/palettes/stopEditing';
import { createThemedStyles } from '@/theme/ThemeContext';
import { COLORS, RADIUS, SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';

const STOP_WIDTH = 52;

interface StopStripProps {
  selection: StopSelection;
  unitSymbol: string;
  onSelect: (index: number) => void;
}

/** One swatch for each stop. The selected one stays in the middle. */
export function StopStrip({
  selection: { stops, index: selectedIndex },
  unitSymbol,
  onSelect,
}: StopStripProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, SPACING.md + (selectedIndex + 0.5) * STOP_WIDTH - width / 2),
    });
  }, [selectedIndex, width]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Stops"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {stops.map(({ value, rgba, endRgba = rgba }, index) => (
        <Touchable
          key={index}
          hasHaptic
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={`Stop ${index + 1}, ${value} ${unitSymbol}`}
          onPress={() => onSelect(index)}
          style={[styles.stop, index === selectedIndex && styles.selected]}
        >
          <LinearGradient
            colors={[rgba, endRgba]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.swatch}
          />
          <Text variant="captionStrong" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
            {String(value).replace('-', '−')}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.md },
  stop: {
    width: STOP_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  swatch: {
    width: 40,
    height: 32,
    borderRadius: 10,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.divider,
    backgroundColor: COLORS.dark.background,
  },
}));
