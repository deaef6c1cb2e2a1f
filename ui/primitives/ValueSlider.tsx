import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

interface ValueSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function ValueSlider({ label, value, min, max, step, onChange }: ValueSliderProps) {
  const colors = useColors();
  return (
    <Slider
      accessibilityLabel={label}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
