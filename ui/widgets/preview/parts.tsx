import type { Icon } from 'phosphor-react-native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { WidgetEntry, WidgetSnapshot, WidgetStatus, WidgetSymbol } from '@/core/widgets/types';
import { COLORS, RADIUS, SPACING } from '@/theme/tokens';

import { PHENOMENON_ICONS } from '../../alerts/AlertIcon';
import { Text, type TextProps } from '../../primitives/Text';

export const WIDGET_COLORS = COLORS.dark;
const STALE_OPACITY = 0.45;

export const SYMBOL_ICONS: Record<WidgetSymbol, Icon> = {
  tornado: PHENOMENON_ICONS.tornado,
  wind: PHENOMENON_ICONS.extremeWind,
  'cloud.bolt.fill': PHENOMENON_ICONS.thunderstorm,
  'drop.fill': PHENOMENON_ICONS.flashFlood,
  snowflake: PHENOMENON_ICONS.snowSquall,
  'sailboat.fill': PHENOMENON_ICONS.marine,
  hurricane: PHENOMENON_ICONS.hurricane,
  'water.waves': PHENOMENON_ICONS.stormSurge,
  'exclamationmark.triangle.fill': WarningIcon,
  'checkmark.circle': CheckCircleIcon,
  'questionmark.circle': QuestionIcon,
};

export interface PreviewProps {
  snapshot: WidgetSnapshot;
  entry: WidgetEntry;
}

/** A preview has the widget's fixed size, so its text does not scale. */
export function WidgetText(props: TextProps) {
  return <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} {...props} />;
}

interface MapImageProps extends PreviewProps {
  sizePt: number;
  style?: StyleProp<ViewStyle>;
}

/** The newest frame and its overlay at their own size, cropped around the location. */
export function MapImage({ snapshot, entry, sizePt, style }: MapImageProps) {
  const [frame, overlay] = [snapshot.frames.at(-1), snapshot.overlays[entry.overlayIndex]];
  const imageStyle = [styles.image, { width: sizePt, height: sizePt }];
  return (
    <View style={[styles.map, style]}>
      {frame && (
        <Image
          source={{ uri: `data:image/jpeg;base64,${frame.image}` }}
          style={[imageStyle, entry.isStale && { opacity: STALE_OPACITY }]}
        />
      )}
      {overlay && <Image source={{ uri: `data:image/png;base64,${overlay}` }} style={imageStyle} />}
    </View>
  );
}

/** The location and the scan time, over the top of the map. */
export function MapHeader({
  title,
  scanText,
  isStale,
}: {
  title: string;
  scanText: string;
  isStale: boolean;
}) {
  return (
    <View style={styles.header}>
      <WidgetText variant="captionStrong" style={[styles.pill, styles.title]}>
        {title}
      </WidgetText>
      <WidgetText color={isStale ? 'danger' : 'text'} style={[styles.pill, styles.time]}>
        {scanText}
      </WidgetText>
    </View>
  );
}

/** A warning over the location fills the row with its colour. */
export function StatusRow({ status, style }: { status: WidgetStatus; style?: StyleProp<ViewStyle> }) {
  const SymbolIcon = SYMBOL_ICONS[status.symbol];
  const urgentText = status.isUrgent && styles.urgentText;
  return (
    <View style={[styles.row, style, status.isUrgent && { backgroundColor: status.color }]}>
      <SymbolIcon size={16} weight="bold" color={status.isUrgent ? WIDGET_COLORS.background : status.color} />
      <View style={styles.rowText}>
        <WidgetText variant="captionStrong" numberOfLines={3} style={[styles.rowTitle, urgentText]}>
          {status.title}
        </WidgetText>
        <WidgetText color="textSecondary" numberOfLines={2} style={[styles.rowDetail, urgentText]}>
          {status.detail}
        </WidgetText>
      </View>
    </View>
  );
}

export function Notice({ entry }: { entry: WidgetEntry }) {
  return (
    entry.notice && (
      <WidgetText color="caution" style={styles.notice}>
        {entry.notice}
      </WidgetText>
    )
  );
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute' },
  header: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    left: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  pill: {
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    fontSize: 11,
    backgroundColor: WIDGET_COLORS.surface,
  },
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10, paddingVertical: 6 },
  rowText: { flex: 1 },
  rowTitle: { fontSize: 12, lineHeight: 14 },
  rowDetail: { fontSize: 11, lineHeight: 14 },
  urgentText: { color: WIDGET_COLORS.background },
  notice: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    fontSize: 11,
    backgroundColor: WIDGET_COLORS.background,
  },
});
