import type { Icon } from 'phosphor-react-native';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { SailboatIcon } from 'phosphor-react-native/src/icons/Sailboat';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import { WavesIcon } from 'phosphor-react-native/src/icons/Waves';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { getHazardColors, getHazardSurface } from '@/core/alerts/style';
import type { Alert } from '@/state/alerts/types';
import { ColorSchemeContext } from '@/theme/ThemeContext';
import { COLORS, RADIUS } from '@/theme/tokens';

export const PHENOMENON_ICONS: Record<Alert['phenomenon'], Icon> = {
  tornado: TornadoIcon,
  extremeWind: WindIcon,
  thunderstorm: CloudLightningIcon,
  flashFlood: DropIcon,
  snowSquall: SnowflakeIcon,
  marine: SailboatIcon,
  hurricane: HurricaneIcon,
  stormSurge: WavesIcon,
  tropicalStorm: HurricaneIcon,
  other: InfoIcon,
};

/** The hazard's colour for an icon or a tint on the current surface. */
export function useHazardColor(alert: Alert): string {
  return getHazardColors(alert)[use(ColorSchemeContext) === 'dark' ? 'outline' : 'dark'];
}

/** A solid disc for a warning, and a ring for a watch or statement. */
export function AlertIcon({ alert, size }: { alert: Alert; size: number }) {
  const surface = getHazardSurface(alert);
  const glyphColor = COLORS.light[surface.isLight ? 'text' : 'onPrimary'];
  const color = useHazardColor(alert);
  const PhenomenonIcon = PHENOMENON_ICONS[alert.phenomenon];
  const isSolid = alert.kind === 'warning';
  const shape = isSolid ? { backgroundColor: surface.color } : { borderColor: color, borderWidth: 1.5 };
  return (
    <View aria-hidden style={[styles.disc, shape, { width: size, height: size }]}>
      <PhenomenonIcon size={size * 0.56} color={isSolid ? glyphColor : color} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
