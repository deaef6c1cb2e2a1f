import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { View } from 'react-native';

import { getBearingDeg, getCompassPoint, getDistanceM, type LatLon } from '@/core/geo/greatCircle';
import type { PickerItem } from '@/core/sites/search';
import { formatSiteId } from '@/core/sites/sites';
import { formatValueWithUnit, QUANTITIES, type UnitSystem } from '@/core/units';
import { useAppSelector } from '@/state/hooks';
import { selectUnits } from '@/state/settings';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Badge } from '../primitives/Badge';
import { Glyph } from '../primitives/Glyph';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PickerItemRowProps {
  item: PickerItem;
  origin: LatLon | null;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  favorite?: { isFavorite: boolean; onToggle: () => void };
}

/** Returns "14 mi ENE", or nothing for the item that is the origin itself. */
function formatOffset(origin: LatLon | null, item: LatLon, units: UnitSystem): string | null {
  const distanceM = origin ? getDistanceM(origin, item) : 0;
  if (!origin || distanceM === 0) return null;
  const distance = formatValueWithUnit(distanceM, { ...QUANTITIES.distance[units], decimalCount: 0 });
  return `${distance} ${getCompassPoint(getBearingDeg(origin, item))}`;
}

export function PickerItemRow({
  item,
  origin,
  isSelected,
  isFirst,
  isLast,
  onPress,
  favorite,
}: PickerItemRowProps) {
  const styles = useStyles();
  const idLabel = formatSiteId(item.id);
  const offset = formatOffset(origin, item, useAppSelector(selectUnits));
  return (
    <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
      <View style={[styles.row, !isFirst && styles.divided]}>
        <Touchable hasHaptic aria-selected={isSelected} onPress={onPress} style={styles.content}>
          <View style={styles.text}>
            <Text>
              <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
                {idLabel}
              </Text>
              {`  ${item.name}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              {offset ? `${offset} · ${item.description}` : item.description}
            </Text>
          </View>
          {item.problem && <Badge label={item.problem} tone="caution" />}
          {isSelected && <Glyph icon={CheckIcon} size={18} color="accent" weight="bold" />}
        </Touchable>
        {favorite && (
          <IconButton
            hasHaptic
            icon={StarIcon}
            variant="plain"
            label={favorite.isFavorite ? `Remove ${idLabel} from favorites` : `Add ${idLabel} to favorites`}
            color={favorite.isFavorite ? 'accent' : 'textSecondary'}
            weight={favorite.isFavorite ? 'fill' : 'regular'}
            onPress={favorite.onToggle}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingLeft: SPACING.gutter, backgroundColor: colors.surface },
  firstCard: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCard: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  text: { flex: 1 },
}));
