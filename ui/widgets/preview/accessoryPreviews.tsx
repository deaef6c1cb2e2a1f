import { StyleSheet, View } from 'react-native';

import { WATCH_FORMAT } from '@/core/widgets/types';
import { RADIUS, SPACING } from '@/theme/tokens';

import {
  MapHeader,
  MapImage,
  Notice,
  type PreviewProps,
  StatusRow,
  SYMBOL_ICONS,
  WIDGET_COLORS,
  WidgetText,
} from './parts';

const ACCESSORY_HEIGHT = 72;
const TINT = '#FFFFFF24';

/** The inline, circular and rectangular layouts of targets/_shared/AccessoryView.swift. */
export function LockScreenPreview({ snapshot, entry }: PreviewProps) {
  const { status } = entry;
  const SymbolIcon = SYMBOL_ICONS[status.symbol];
  const symbol = <SymbolIcon size={16} weight="bold" color={WIDGET_COLORS.text} />;
  return (
    <View style={styles.lockScreen}>
      <View style={styles.line}>
        {symbol}
        <WidgetText variant="label" style={styles.shrink}>
          {entry.inlineText}
        </WidgetText>
      </View>
      <View style={styles.accessories}>
        <View style={styles.circular}>
          {symbol}
          <WidgetText variant="captionStrong">{status.shortTitle}</WidgetText>
          <WidgetText style={styles.circularTime}>{entry.shortScanText}</WidgetText>
        </View>
        <View style={styles.shrink}>
          <View style={styles.line}>
            {symbol}
            <WidgetText variant="label" style={styles.shrink}>
              {status.title}
            </WidgetText>
          </View>
          <WidgetText>{status.detail}</WidgetText>
          <WidgetText color="textSecondary">
            {entry.shortScanText} · {entry.notice ?? snapshot.title}
          </WidgetText>
        </View>
      </View>
    </View>
  );
}

export function WatchPreview({ snapshot, entry }: PreviewProps) {
  return (
    <View style={styles.watchCase}>
      <View style={styles.watchScreen}>
        <MapImage {...{ snapshot, entry }} sizePt={WATCH_FORMAT.sizePt} style={styles.fill} />
        <MapHeader title={snapshot.title} scanText={entry.shortScanText} isStale={entry.isStale} />
        <Notice entry={entry} />
        <StatusRow status={entry.status} style={styles.watchRow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    width: '100%',
    maxWidth: 364,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: WIDGET_COLORS.background,
  },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrink: { flexShrink: 1 },
  fill: { flex: 1 },
  accessories: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  circular: {
    width: ACCESSORY_HEIGHT,
    height: ACCESSORY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: TINT,
  },
  circularTime: { fontSize: 9, lineHeight: 11 },
  watchCase: { padding: 7, borderRadius: 36, backgroundColor: '#000000' },
  watchScreen: {
    width: WATCH_FORMAT.sizePt - 12,
    height: WATCH_FORMAT.sizePt + 28,
    overflow: 'hidden',
    borderRadius: 29,
    backgroundColor: WIDGET_COLORS.background,
  },
  watchRow: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
