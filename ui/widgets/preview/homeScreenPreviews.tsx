import { StyleSheet, View } from 'react-native';

import { HOME_SCREEN_FORMAT } from '@/core/widgets/types';
import { SPACING } from '@/theme/tokens';

import {
  MapHeader,
  MapImage,
  Notice,
  type PreviewProps,
  StatusRow,
  WIDGET_COLORS,
  WidgetText,
} from './parts';

// These follow the layouts of targets/widget/RadarWidgetView.swift.

const { sizePt } = HOME_SCREEN_FORMAT;
const SMALL_SIZE = 170;
const LARGE_ROW_COUNT = 2;

export function SmallPreview({ snapshot, entry }: PreviewProps) {
  return (
    <View style={[styles.widget, styles.small]}>
      <MapImage {...{ snapshot, entry, sizePt }} style={styles.fill} />
      <MapHeader title={snapshot.title} scanText={entry.shortScanText} isStale={entry.isStale} />
      <Notice entry={entry} />
      <StatusRow status={entry.status} style={styles.lastRow} />
    </View>
  );
}

export function MediumPreview({ snapshot, entry }: PreviewProps) {
  const otherCount = entry.warnings.length - 1;
  return (
    <View style={[styles.widget, styles.medium]}>
      <MapImage {...{ snapshot, entry, sizePt }} style={styles.mediumMap} />
      <View style={styles.panel}>
        <View style={styles.panelTitle}>
          <WidgetText variant="bodyStrong">{snapshot.title}</WidgetText>
          <WidgetText color={entry.isStale ? 'danger' : 'textSecondary'} numberOfLines={2}>
            {entry.scanText}
          </WidgetText>
        </View>
        <Notice entry={entry} />
        {otherCount > 0 && !entry.notice && (
          <WidgetText color="textSecondary" style={styles.otherCount}>
            +{otherCount} more nearby
          </WidgetText>
        )}
        <StatusRow status={entry.status} style={styles.mediumRow} />
      </View>
    </View>
  );
}

export function LargePreview({ snapshot, entry }: PreviewProps) {
  const statuses = [entry.status, ...entry.warnings.slice(1, LARGE_ROW_COUNT)];
  const otherCount = entry.warnings.length - LARGE_ROW_COUNT;
  return (
    <View style={[styles.widget, styles.large]}>
      <MapImage {...{ snapshot, entry, sizePt }} style={styles.fill} />
      <MapHeader title={snapshot.title} scanText={entry.scanText} isStale={entry.isStale} />
      <Notice entry={entry} />
      {statuses.map((status, index) => (
        <StatusRow key={index} status={status} style={styles.largeRow} />
      ))}
      {otherCount > 0 && (
        <WidgetText color="textSecondary" style={styles.largeOtherCount}>
          +{otherCount} more nearby
        </WidgetText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: { overflow: 'hidden', borderRadius: 22, backgroundColor: WIDGET_COLORS.background },
  small: { width: SMALL_SIZE, height: SMALL_SIZE },
  medium: { width: '100%', maxWidth: sizePt, height: SMALL_SIZE, flexDirection: 'row' },
  large: { width: '100%', maxWidth: sizePt, height: sizePt },
  fill: { flex: 1 },
  lastRow: { paddingBottom: SPACING.sm },
  mediumMap: { width: '46%' },
  panel: { flex: 1, padding: SPACING.sm },
  panelTitle: { flex: 1, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  otherCount: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs, fontSize: 11 },
  mediumRow: { paddingHorizontal: SPACING.sm, borderRadius: 14, backgroundColor: WIDGET_COLORS.surface },
  largeRow: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  largeOtherCount: { paddingLeft: 38, paddingTop: SPACING.xs, paddingBottom: SPACING.sm, fontSize: 11 },
});
