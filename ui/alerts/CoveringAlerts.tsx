import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { containsPosition } from '@/core/alerts/geometry';
import type { Alert } from '@/state/alerts/types';
import type { LatLon } from '@/core/geo/greatCircle';
import { selectActiveAlerts } from '@/state/alerts/selectors';
import { useAppSelector } from '@/state/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { PHENOMENON_ICONS, useHazardColor } from './AlertIcon';
import { openAlertDetail } from './navigation';
import { useAlertTime } from './useAlertTime';

function CoveringAlertRow({ alert }: { alert: Alert }) {
  const color = useHazardColor(alert);
  const PhenomenonIcon = PHENOMENON_ICONS[alert.phenomenon];
  return (
    <Touchable onPress={() => openAlertDetail(alert)} style={[styles.row, { backgroundColor: `${color}21` }]}>
      <PhenomenonIcon size={20} color={color} weight="bold" />
      <View style={styles.text}>
        <Text variant="label">{alert.title}</Text>
        <Text variant="caption" color="textSecondary">
          until {useAlertTime(alert.expires)}
        </Text>
      </View>
      <Glyph icon={CaretRightIcon} size={16} />
    </Touchable>
  );
}

/** The Inspector's list of the alerts that cover `position`, whichever layers are on. */
export function CoveringAlerts({ position }: { position: LatLon }) {
  const alerts = useAppSelector(selectActiveAlerts).filter((alert) => containsPosition(alert, position));
  if (alerts.length === 0) return null;
  return (
    <View testID="covering-alerts" style={styles.list}>
      {alerts.map((alert) => (
        <CoveringAlertRow key={alert.id} alert={alert} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
