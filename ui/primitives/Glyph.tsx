import type { Icon, IconWeight } from 'phosphor-react-native';
import { View } from 'react-native';

import { useColors } from '@/theme/ThemeContext';
import type { Colors } from '@/theme/tokens';

interface GlyphProps {
  icon: Icon;
  size?: number;
  color?: keyof Colors;
  weight?: IconWeight;
}

/** A decorative Phosphor icon in a theme colour. */
export function Glyph({ icon: IconComponent, size = 22, color = 'text', weight }: GlyphProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={colors[color]} weight={weight} />
    </View>
  );
}
