import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { use, useEffect, useState } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';

import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/ThemeContext';
import { RADIUS, SHADOW } from '@/theme/tokens';

function useIsGlassEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    if (!isLiquidGlassAvailable()) return;
    const update = (isTransparencyReduced: boolean) => setIsEnabled(!isTransparencyReduced);
    void AccessibilityInfo.isReduceTransparencyEnabled().then(update);
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', update);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** The background of a control that floats over the map. */
export function FloatingSurface({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  if (useIsGlassEnabled()) {
    // The tint keeps text legible over bright echoes.
    const tintColor = `${colors.floating}B3`;
    return (
      <GlassView colorScheme={colorScheme} tintColor={tintColor} style={[styles.shape, style]} {...props} />
    );
  }
  return <View style={[styles.shape, styles.opaque, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  shape: { borderRadius: RADIUS.sheet },
  opaque: {
    backgroundColor: colors.floating,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: SHADOW.floating,
  },
}));
