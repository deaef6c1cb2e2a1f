import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { View } from 'react-native';

import type { TvMenu, TvMenuItem } from '@/state/tv/menuTypes';
import { MENU_PAGE_SIZE } from '@/state/tv/remote';

import { AlertIcon } from '../alerts/AlertIcon';
import { createTvStyles, useSurfaceStyles, useTvScale } from './tvStyles';
import { TvGlyph, TvText } from './TvText';

function MenuRow({ item, isFocused }: { item: TvMenuItem; isFocused: boolean }) {
  const styles = useStyles();
  const scale = useTvScale();
  const color = isFocused ? 'background' : 'text';
  const secondaryColor = isFocused ? 'background' : 'textSecondary';
  const selectedColor = isFocused ? 'background' : 'accent';
  return (
    <View testID={isFocused ? 'tv-focus' : undefined} style={[styles.row, isFocused && styles.focused]}>
      {item.kind === 'choice' && item.alert && <AlertIcon alert={item.alert} size={32 * scale} />}
      <View style={styles.texts}>
        <TvText variant="heading" color={color}>
          {item.title}
        </TvText>
        {item.subtitle && (
          <TvText variant="caption" color={secondaryColor}>
            {item.subtitle}
          </TvText>
        )}
      </View>
      {item.kind === 'link' && <TvGlyph icon={CaretRightIcon} color={secondaryColor} weight="bold" />}
      {item.kind === 'choice' && item.isSelected && (
        <TvGlyph icon={CheckIcon} size={22} color={selectedColor} weight="bold" />
      )}
      {item.kind === 'toggle' &&
        (item.isSelected ? (
          <TvGlyph icon={CheckCircleIcon} size={26} color={selectedColor} weight="fill" />
        ) : (
          <TvGlyph icon={CircleIcon} size={26} color={secondaryColor} />
        ))}
    </View>
  );
}

/** Shows the rows around the focused one. */
export function TvMenuPanel({ title, notice, items, focusedIndex }: TvMenu & { focusedIndex: number }) {
  const styles = useStyles();
  const { surface } = useSurfaceStyles();
  const startIndex = Math.max(
    0,
    Math.min(items.length - MENU_PAGE_SIZE, focusedIndex - Math.floor(MENU_PAGE_SIZE / 2)),
  );
  return (
    <View testID="tv-menu" style={[surface, styles.panel]}>
      <View style={styles.titleRow}>
        <TvText variant="title" role="heading" style={styles.texts}>
          {title}
        </TvText>
        {items.length > MENU_PAGE_SIZE && (
          <TvText color="textSecondary">
            {focusedIndex + 1} of {items.length}
          </TvText>
        )}
      </View>
      {notice && (
        <TvText color="textSecondary" style={styles.notice}>
          {notice}
        </TvText>
      )}
      {items.slice(startIndex, startIndex + MENU_PAGE_SIZE).map((item, index) => (
        <MenuRow key={item.id} item={item} isFocused={startIndex + index === focusedIndex} />
      ))}
    </View>
  );
}

const useStyles = createTvStyles((colors, scale) => ({
  panel: { width: scale(400), padding: scale(12) },
  titleRow: { flexDirection: 'row', alignItems: 'center', height: scale(48), paddingHorizontal: scale(14) },
  notice: { paddingHorizontal: scale(14), paddingBottom: scale(6) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: scale(12),
    height: scale(55),
    paddingHorizontal: scale(14),
    borderRadius: scale(14),
  },
  focused: { backgroundColor: colors.text },
  texts: { flex: 1 },
}));
