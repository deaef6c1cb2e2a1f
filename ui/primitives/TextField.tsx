import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { FONT_FAMILY, RADIUS, SPACING } from '@/theme/tokens';

import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text; the form's rules refuse it. */
  characterLimit?: number;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

const PASSWORD_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

/** A labelled input for a `Card` or a page. */
export function TextField({ label, hint, error, characterLimit, isPassword, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text variant="label" style={styles.grow}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" color={props.value.length > characterLimit ? 'danger' : 'textSecondary'}>
            {props.value.length} / {characterLimit}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && PASSWORD_PROPS)}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, props.style]}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeSlashIcon : EyeIcon}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!error && (
        <View role="alert" style={styles.line}>
          <Glyph icon={WarningCircleIcon} size={16} color="danger" weight="fill" />
          <Text variant="caption" color="danger" style={styles.grow}>
            {error}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs + 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  grow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
