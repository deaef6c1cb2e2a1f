import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LayerStatus, LayerStatusKind } from '@/core/layers/status';
import type { PaidLayerId } from '@/state/layers';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { ChipsCollapsedContext } from '../home/ChipsCollapsedContext';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FEATURE_DESCRIPTIONS } from '../store/featureDescriptions';
import { openLayerOptions } from './PaidLayerRow';
import { useLayerStatusText } from './useLayerStatusText';
import { useLegendWidth } from './useLegendWidth';

const COLLAPSED_PROBLEM_TEXTS: Partial<Record<LayerStatusKind, string>> = {
  gap: 'No data',
  outOfCoverage: 'No coverage',
  offline: 'Offline',
  error: 'Unavailable',
};

interface LayerStatusChipProps {
  id: PaidLayerId;
  title: string;
  status: LayerStatus;
  legend?: ReactNode;
  /** The layer works but is not what the user would assume, so its chip stays while the chips are collapsed. */
  hasNotice?: boolean;
}

/** Names an active layer on the map, with its valid time or problem and its legend. It opens the options. */
export function LayerStatusChip({ id, title, status, legend, hasNotice }: LayerStatusChipProps) {
  const statusText = useLayerStatusText(status);
  const legendWidth = useLegendWidth();
  const isCollapsed = use(ChipsCollapsedContext) && !hasNotice;
  const detail = isCollapsed ? COLLAPSED_PROBLEM_TEXTS[status.kind] : statusText.text;
  if (detail === undefined) return null;
  const hasLegend = Boolean(legend) && !isCollapsed;
  return (
    <Touchable
      testID={`layer-status-${id}`}
      aria-label={isCollapsed ? `${title}: ${statusText.text}` : undefined}
      onPress={() => openLayerOptions(id)}
      style={styles.target}
    >
      <FloatingSurface style={[styles.chip, hasLegend && { width: legendWidth }]}>
        <View style={styles.heading}>
          <Glyph icon={FEATURE_DESCRIPTIONS[id].icon} size={18} color="accent" />
          <View style={styles.text}>
            {!isCollapsed && (
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            )}
            <Text variant="caption" color={statusText.color} maxFontSizeMultiplier={1.3}>
              {detail}
            </Text>
          </View>
        </View>
        {hasLegend && legend}
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.control,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
