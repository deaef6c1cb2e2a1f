import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { PRIMARY_GRADIENT, RADIUS } from '@/theme/tokens';

/** Fills a pill-shaped parent with the primary gradient, behind its other children. */
export function PrimaryFill() {
  return (
    <LinearGradient
      colors={PRIMARY_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, borderRadius: RADIUS.pill },
});
