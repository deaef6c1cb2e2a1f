import { ActivityIndicator, View } from 'react-native';

import { findEntryAt } from '@/core/widgets/timeline';
import { HOME_SCREEN_FORMAT, WATCH_FORMAT } from '@/core/widgets/types';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { ColorSchemeContext, createThemedStyles, useColors } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from '../../primitives/Text';
import { LockScreenPreview, WatchPreview } from './accessoryPreviews';
import { LargePreview, MediumPreview, SmallPreview } from './homeScreenPreviews';
import { useWidgetSnapshot } from './useWidgetSnapshot';

const PREVIEWS = {
  small: SmallPreview,
  medium: MediumPreview,
  large: LargePreview,
  lockScreen: LockScreenPreview,
  watch: WatchPreview,
};

/** The watch preview shows the newest frame only. */
const WATCH_PREVIEW_FORMAT = { ...WATCH_FORMAT, frameCount: 1 };

export type PreviewKind = keyof typeof PREVIEWS;

/** Renders the same snapshot and timeline that a widget receives. */
export function WidgetPreview({ kind, locationId }: { kind: PreviewKind; locationId: string }) {
  const styles = useStyles();
  const colors = useColors();
  const snapshot = useWidgetSnapshot(
    locationId,
    kind === 'watch' ? WATCH_PREVIEW_FORMAT : HOME_SCREEN_FORMAT,
  );
  const entry = useAppSelector((state) => snapshot && findEntryAt(snapshot.entries, selectNow(state)));
  const Preview = PREVIEWS[kind];
  if (!snapshot || !entry) {
    return (
      <View style={styles.stage}>
        {snapshot === undefined && <ActivityIndicator color={colors.accent} />}
        <Text variant="caption" color="textSecondary">
          {snapshot === undefined ? 'Drawing the preview…' : 'Can’t draw the preview. Trying again shortly.'}
        </Text>
      </View>
    );
  }
  const { status, scanText, notice } = entry;
  const summary = [snapshot.title, scanText, status.title, status.detail, notice].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${summary}`}
      testID="widget-preview"
      style={styles.stage}
    >
      <ColorSchemeContext value="dark">
        <Preview snapshot={snapshot} entry={entry} />
      </ColorSchemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    minHeight: 186,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    margin: -SPACING.sm,
    marginBottom: 0,
    padding: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.xs,
    backgroundColor: colors.surfaceMuted,
  },
}));
