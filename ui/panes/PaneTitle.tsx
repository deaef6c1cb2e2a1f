import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { StyleSheet } from 'react-native';

import { formatTilt } from '@/core/radar/products';
import { formatTime } from '@/core/time';
import { useAppSelector } from '@/state/hooks';
import type { PaneIndex } from '@/state/panes/slice';
import { PANE_SELECTORS, type PaneSelectors } from '@/state/radar/selectors';
import { selectTimeDisplay } from '@/state/settings';
import type { RootState } from '@/state/store';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { openProductPicker } from '../radar/navigation';

function selectTimeText(state: RootState, pane: PaneSelectors): string {
  const scan = pane.selectDisplayedScan(state);
  if (scan) return formatTime(scan.scanTime, selectTimeDisplay(state), 'seconds');
  const isSettled =
    pane.selectLoadedScans(state).length > 0 ||
    pane.selectRadarProblem(state) ||
    pane.selectListing(state).isCancelled;
  return isSettled ? 'No scan' : 'Loading…';
}

/** A pane's product, tilt and scan time. It opens the Product Picker for that pane. */
export function PaneTitle({ paneIndex }: { paneIndex: PaneIndex }) {
  const pane = PANE_SELECTORS[paneIndex];
  const label = useAppSelector(pane.selectProductLabel);
  const tilt = useAppSelector(pane.selectTilt);
  const timeText = useAppSelector((state) => selectTimeText(state, pane));
  const isStale = useAppSelector(pane.selectIsDataStale);
  const tiltText = tilt === null ? '' : `· ${formatTilt(tilt)}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable
      aria-label={`Pane ${paneIndex + 1}: ${[label, tiltText].join(' ').trim()}, ${timeText}${isStale ? ', out of date' : ''}`}
      accessibilityHint="Changes the product or tilt"
      onPress={() => openProductPicker(paneIndex)}
      style={styles.target}
    >
      <FloatingSurface style={styles.pill}>
        <Text variant="label" style={styles.title} {...textProps}>
          {label}
        </Text>
        {tilt !== null && (
          <Text variant="label" style={styles.fixed} {...textProps}>
            {tiltText}
          </Text>
        )}
        <Glyph icon={CaretDownIcon} size={14} />
        {isStale && <Glyph icon={WarningCircleIcon} size={13} color="danger" weight="fill" />}
        <Text
          variant="caption"
          color={isStale ? 'danger' : 'textSecondary'}
          style={styles.fixed}
          {...textProps}
        >
          {timeText}
        </Text>
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 1,
    paddingHorizontal: SPACING.md + 2,
  },
  title: { flexShrink: 1 },
  fixed: { flexShrink: 0 },
});
