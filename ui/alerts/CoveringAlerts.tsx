import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { containsPosition } from '@/core/alerts/geometry';
import type { Alert } from '@/state/alerts/types';
import type { LatLon } from '@/core/geo/greatCircle';
import { selectDisplayedAlerts } from '@/state/alerts/selectors';
import { useAppSelector } from '@/state/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Chip } from '../primitives/Chip';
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

/** The alerts that cover `position`, whichever layers are on. Only the most severe shows until asked. */
export function CoveringAlerts({ position }: { position: LatLon }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [first, ...others] = useAppSelector(selectDisplayedAlerts).filter((alert) =>
    containsPosition(alert, position),
  );
  if (!first) return null;
  return (
    <View testID="covering-alerts" style={styles.list}>
      <View style={styles.firstLine}>
        <View style={styles.firstRow}>
          <CoveringAlertRow alert={first} />
        </View>
        {others.length > 0 && !isExpanded && (
          <Chip
            label={`+${others.length}`}
            aria-label={`Also show ${others.map((alert) => alert.title).join(', ')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
      {isExpanded && others.map((alert) => <CoveringAlertRow key={alert.id} alert={alert} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  firstRow: { flex: 1 },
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
