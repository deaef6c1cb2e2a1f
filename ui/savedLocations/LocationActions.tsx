import { router } from 'expo-router';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { AccessibilityInfo, View } from 'react-native';

import type { SavedLocation } from '@/core/savedLocations/locations';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { deleteLocation, moveLocation, selectSavedLocations } from '@/state/savedLocations/slice';
import { createThemedStyles } from '@/theme/ThemeContext';
import { SPACING } from '@/theme/tokens';

import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useHasLargeText } from '../primitives/useHasLargeText';

/** The move buttons do what dragging does, for users who cannot drag. */
export function LocationActions({ location: { id, name } }: { location: SavedLocation }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const dispatch = useAppDispatch();
  const locations = useAppSelector(selectSavedLocations);
  const index = locations.findIndex((location) => location.id === id);

  function moveTo(toIndex: number) {
    dispatch(moveLocation({ fromIndex: index, toIndex }));
    AccessibilityInfo.announceForAccessibility(`${name} is now ${toIndex + 1} of ${locations.length}`);
  }

  const actions = [
    {
      label: 'Rename',
      icon: PencilSimpleIcon,
      onPress: () => router.push({ pathname: '/locations/edit', params: { id } }),
    },
    { label: 'Move up', icon: ArrowUpIcon, isDisabled: index === 0, onPress: () => moveTo(index - 1) },
    {
      label: 'Move down',
      icon: ArrowDownIcon,
      isDisabled: index === locations.length - 1,
      onPress: () => moveTo(index + 1),
    },
    { label: 'Delete', icon: TrashIcon, isDestructive: true, onPress: () => dispatch(deleteLocation(id)) },
  ];
  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, isDisabled, isDestructive, onPress }) => (
        <Touchable
          key={label}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.action, hasLargeText && styles.half]}
        >
          <Glyph icon={icon} size={20} color={isDestructive ? 'danger' : 'accent'} />
          <Text variant="caption" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  action: { width: '25%', alignItems: 'center', gap: 2, paddingVertical: SPACING.sm + 2 },
  half: { width: '50%' },
  label: { textAlign: 'center' },
}));
