import { selectionAsync } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For controls that change a selection. */
  hasHaptic?: boolean;
}

export function Touchable({ style, hasHaptic, onPress, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={(event) => {
        if (hasHaptic) void selectionAsync();
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
