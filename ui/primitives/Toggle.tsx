import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPRING } from '@/theme/tokens';

import { PrimaryFill } from './PrimaryFill';
import { Touchable } from './Touchable';

const TRACK = { width: 50, height: 30 };
const THUMB_SIZE = 24;
const THUMB_MARGIN = (TRACK.height - THUMB_SIZE) / 2;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  const offset = useDerivedValue(() => withSpring(value ? TRACK.width - TRACK.height : 0, SPRING));
  const thumbPosition = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Touchable
      hasHaptic
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View style={styles.track}>
        {value && <PrimaryFill />}
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { ...TRACK, padding: THUMB_MARGIN, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onPrimary,
  },
}));
