import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Glyph icon={MagnifyingGlassIcon} size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={XCircleIcon}
          label="Clear search"
          variant="plain"
          color="textSecondary"
          weight="fill"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
