import { View } from 'react-native';

import { isExpired } from '@/core/text/outlooks';
import { formatAge, formatTime } from '@/core/time';
import { selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import type { TextProduct } from '@/state/text/endpoints';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from '../../primitives/Glyph';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';
import { useHasLargeText } from '../../primitives/useHasLargeText';
import { TEXT_TYPES } from './textTypes';

interface ProductRowProps {
  product: TextProduct;
  isArchived: boolean;
  onPress: () => void;
}

export function ProductRow({ product, isArchived, onPress }: ProductRowProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const timeText = useAppSelector((state) =>
    isArchived
      ? formatTime(product.issued, timeDisplay, 'weekdayTime')
      : formatAge(product.issued, selectNow(state)),
  );
  const hasExpired = useAppSelector((state) => !isArchived && isExpired(product, selectNow(state)));
  const description = product.areaNames || product.summary;
  const isWatchSummary = product.type === 'discussion' && product.areaNames !== '' && product.summary !== '';
  return (
    <Touchable testID="text-product" onPress={onPress} style={styles.row}>
      {!hasLargeText && (
        <View style={[styles.disc, hasExpired && styles.expiredDisc]}>
          <Glyph
            icon={TEXT_TYPES[product.type].icon}
            size={20}
            color={hasExpired ? 'textSecondary' : 'accent'}
          />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{product.title}</Text>
        {description !== '' && (
          <Text variant="caption" numberOfLines={2}>
            {description}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong" color="textSecondary">
            {hasExpired ? `Expired · issued ${timeText}` : timeText}
          </Text>
          {isArchived ? '\n' : ' · '}
          {isWatchSummary ? product.summary : product.office}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginLeft: SPACING.gutter,
    paddingRight: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  disc: { padding: SPACING.sm + 2, borderRadius: RADIUS.pill, backgroundColor: colors.accentMuted },
  expiredDisc: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: 2 },
}));
