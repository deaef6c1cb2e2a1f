import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';

import { formatAge, formatTime } from '@/core/time';
import { selectIsArchive } from '@/state/archive/slice';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectIsDataStale, selectIsPastFrame } from '@/state/radar/selectors';
import type { Scan } from '@/state/radar/slice';
import { selectTimeDisplay } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';

export const HEADER_MAX_FONT_SCALE = 1.5;
const MARKER_SIZE = 13;

/** The time and age of the displayed frame, or in the archive its date. Stale data is red and has a warning sign. */
export function ScanStatus({ scan }: { scan: Scan }) {
  const styles = useStyles();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const isArchive = useAppSelector(selectIsArchive);
  const age = useAppSelector((state) =>
    isArchive ? formatTime(scan.scanTime, timeDisplay, 'date') : formatAge(scan.scanTime, selectNow(state)),
  );
  const isStale = useAppSelector(selectIsDataStale);
  const isPast = useAppSelector(selectIsPastFrame) || isArchive;
  const ageColor = isStale ? 'danger' : 'textSecondary';
  return (
    <View style={styles.row}>
      <Text testID="scan-time" variant="captionStrong" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
        {formatTime(scan.scanTime, timeDisplay)}
      </Text>
      <View style={styles.age}>
        <View style={styles.marker}>
          {isStale && <Glyph icon={WarningCircleIcon} size={MARKER_SIZE} color={ageColor} weight="fill" />}
          {!isStale && isPast && (
            <Glyph icon={ClockCounterClockwiseIcon} size={MARKER_SIZE} color={ageColor} />
          )}
          {!isStale && !isPast && <View style={styles.dot} />}
        </View>
        <Text
          testID="data-age"
          aria-label={isStale ? `${age}, out of date` : age}
          variant={isStale ? 'captionStrong' : 'caption'}
          color={ageColor}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          {age}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  age: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs - 1 },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.success },
}));
