import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatCount } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { getLayerFeature, type LayerId, selectIsLayerActive } from '@/state/layers';
import { selectPaneCount } from '@/state/panes/slice';
import type { RootState } from '@/state/store';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { AlertHistoryChip } from '../archive/AlertHistoryChip';
import { BaseMapCredit } from '../basemap/BaseMapCredit';
import { FeatureStatusChips } from '../features/FeatureStatusChips';
import { GridStatusChips } from '../grids/GridStatusChips';
import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RadarOptionChips } from '../radarOptions/RadarOptionChips';
import { ReportStatusChips } from '../reports/ReportStatusChips';
import { TextStatusChips } from '../text/TextStatusChips';
import { TrackStatusChip } from '../tracks/TrackStatus';
import { ChipsCollapsedContext } from './ChipsCollapsedContext';

/** More chips than this would cover much of a phone's map. */
const MAX_EXPANDED_CHIP_COUNT = 2;
/** The share of the visible map's height that the chips may take before they start collapsed. */
const MAX_EXPANDED_FRACTION = 0.45;

/** Each paid layer has a chip. */
const selectChipCount = (state: RootState) =>
  (Object.keys(state.layers.enabled) as LayerId[]).filter(
    (id) => getLayerFeature(id) && selectIsLayerActive(state, id),
  ).length;

/** Only for chips that overflow, because it takes the map's touches. It starts at the end, where the toggle is. */
function ScrollingArea({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
    >
      {children}
    </ScrollView>
  );
}

/** The chips of the active layers and options. While they are collapsed, a layer with a problem keeps its chip. */
export function StatusChips() {
  const chipCount = useAppSelector(selectChipCount);
  const hasPanes = useAppSelector((state) => selectPaneCount(state) > 1);
  const [isCollapsedByUser, setIsCollapsedByUser] = useState<boolean | null>(null);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [expandedHeight, setExpandedHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isCollapsible = chipCount > (hasPanes ? 0 : 1);
  const startsCollapsed =
    hasPanes ||
    chipCount > MAX_EXPANDED_CHIP_COUNT ||
    expandedHeight > MAX_EXPANDED_FRACTION * availableHeight;
  const isCollapsed = isCollapsible && (isCollapsedByUser ?? startsCollapsed);
  const countText = formatCount(chipCount, 'layer');
  const chips = (
    <View
      style={styles.chips}
      onLayout={({ nativeEvent: { layout } }) => {
        setContentHeight(layout.height);
        if (!isCollapsed) setExpandedHeight(layout.height);
      }}
    >
      <ReportStatusChips />
      <RadarOptionChips />
      <ChipsCollapsedContext value={isCollapsed}>
        <GridStatusChips />
        <FeatureStatusChips />
        <TextStatusChips />
      </ChipsCollapsedContext>
      <AlertHistoryChip />
      <TrackStatusChip />
      {isCollapsible && (
        <Touchable
          aria-label={`${isCollapsed ? 'Show' : 'Hide'} the legends of ${countText}`}
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsedByUser(!isCollapsed)}
        >
          <FloatingSurface style={styles.toggle}>
            {isCollapsed && <Glyph icon={StackIcon} size={18} color="accent" />}
            {isCollapsed && (
              <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
                {countText}
              </Text>
            )}
            <Glyph icon={isCollapsed ? CaretUpIcon : CaretDownIcon} size={18} />
          </FloatingSurface>
        </Touchable>
      )}
      <BaseMapCredit />
    </View>
  );
  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}>
      {contentHeight > availableHeight ? <ScrollingArea>{chips}</ScrollingArea> : chips}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  scrollView: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.control },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: SPACING.xs + 2,
    pointerEvents: 'box-none',
  },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
