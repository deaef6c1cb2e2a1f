import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet } from 'react-native';

import { formatCount, MISSING_VALUE } from '@/core/units';
import {
  countNearbyAlerts,
  isWarning,
  selectAlertsOverUser,
  selectDisplayedNotice,
  selectOutageText,
  selectUnlocatedAlerts,
} from '@/state/alerts/selectors';
import { selectIsArchive } from '@/state/archive/slice';
import { useAppSelector } from '@/state/hooks';
import { RADIUS, SPACING } from '@/theme/tokens';

import { FloatingSurface } from '../primitives/FloatingSurface';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { openAlertList } from './navigation';

function useAppearance() {
  const count = useAppSelector((state) => countNearbyAlerts(state, 'warning'));
  const hasUnlocatedWarning = useAppSelector((state) => selectUnlocatedAlerts(state).some(isWarning));
  const notice = useAppSelector(selectDisplayedNotice);
  const outageText = useAppSelector((state) => (selectIsArchive(state) ? null : selectOutageText(state)));
  const overUserCount = useAppSelector((state) =>
    selectIsArchive(state) ? 0 : selectAlertsOverUser(state).filter(isWarning).length,
  );
  if (outageText) {
    return { icon: WarningIcon, color: 'caution', text: `${count || ''}?`, label: outageText } as const;
  }
  if (count > 0) {
    const label = formatCount(count, 'warning');
    return { icon: WarningIcon, color: 'danger', text: String(count), label } as const;
  }
  if (overUserCount > 0) {
    const label = `${formatCount(overUserCount, 'warning')} over you`;
    return { icon: WarningIcon, color: 'danger', text: String(overUserCount), label } as const;
  }
  if (hasUnlocatedWarning) {
    return { icon: WarningIcon, color: 'caution', text: '?', label: 'Warnings without an outline' } as const;
  }
  return notice
    ? ({ icon: WarningIcon, color: 'textSecondary', text: MISSING_VALUE, label: notice } as const)
    : ({ icon: ShieldCheckIcon, color: 'success', text: '0', label: 'No warnings' } as const);
}

/** Counts the warnings in the radar's range. Zero needs a current feed, and no warning over the user. */
export function AlertCountButton() {
  const { icon, color, text, label } = useAppearance();
  const isArchive = useAppSelector(selectIsArchive);
  return (
    <Touchable
      testID="alert-count"
      aria-label={isArchive ? `Archive: ${label}` : label}
      accessibilityHint="Opens the list"
      onPress={openAlertList}
    >
      <FloatingSurface style={styles.button}>
        <Glyph icon={icon} color={color} weight={color === 'danger' ? 'fill' : 'regular'} />
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
