import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { getHazardSurface } from '@/core/alerts/style';
import { selectCarWarningStatus } from '@/state/car/status';
import { useAppSelector } from '@/state/hooks';
import { createThemedStyles } from '@/theme/ThemeContext';
import { COLORS, RADIUS, SPACING } from '@/theme/tokens';

import { AlertIcon } from '../alerts/AlertIcon';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';

/** The nearest warning. The card takes the hazard's colour while the car is inside it. */
export function CarWarningCard() {
  const styles = useStyles();
  const status = useAppSelector(selectCarWarningStatus, shallowEqual);
  const surface = status.kind === 'warning' && status.isOverCar ? getHazardSurface(status.alert) : null;
  const textStyle = surface && { color: COLORS.light[surface.isLight ? 'text' : 'onPrimary'] };
  return (
    <View testID="car-warning" style={[styles.card, surface && { backgroundColor: surface.color }]}>
      {status.kind === 'warning' && <AlertIcon alert={status.alert} size={32} />}
      {status.kind === 'clear' && <Glyph icon={CheckCircleIcon} color="success" weight="fill" />}
      {status.kind === 'unknown' && <Glyph icon={WarningIcon} color="caution" weight="fill" />}
      <View style={styles.texts}>
        <Text variant="value" numberOfLines={2} allowFontScaling={false} style={[styles.title, textStyle]}>
          {status.title}
        </Text>
        {status.detail !== '' && (
          <Text variant="label" numberOfLines={2} allowFontScaling={false} style={textStyle}>
            {status.detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.floating,
  },
  texts: { flexShrink: 1 },
  title: { fontSize: 17, lineHeight: 21 },
}));
