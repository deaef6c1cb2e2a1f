import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ApiFailure } from '@/services/api/failure';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Columns } from '../primitives/Columns';
import { Glyph } from '../primitives/Glyph';
import { Text } from '../primitives/Text';
import { FailureBanner } from './FailureBanner';

interface FormCardProps {
  icon: Icon;
  heading: string;
  message: string;
  form: { isSubmitting: boolean; failure: ApiFailure | null; submitForm: () => void };
  submitLabel: string;
  isDestructive?: boolean;
  /** The fields. */
  children: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** An explanation, and beside or under it a card with the fields and the submit button. */
export function FormCard({
  icon,
  heading,
  message,
  form,
  submitLabel,
  isDestructive,
  children,
  footer,
}: FormCardProps) {
  const styles = useStyles();
  const introduction = (
    <View style={styles.introduction}>
      <View style={[styles.circle, isDestructive && styles.destructiveCircle]}>
        <Glyph icon={icon} size={28} color={isDestructive ? 'danger' : 'accent'} />
      </View>
      <Text role="heading" variant="value" style={styles.centered}>
        {heading}
      </Text>
      <Text color="textSecondary" style={styles.centered}>
        {message}
      </Text>
    </View>
  );
  const fields = (
    <>
      <Card style={styles.card}>
        {children}
        <FailureBanner failure={form.failure} />
        <Button
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={form.isSubmitting}
          disabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Card>
      {footer}
    </>
  );
  return <Columns isBrief first={introduction} second={fields} />;
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  circle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentMuted,
  },
  destructiveCircle: { backgroundColor: `${colors.danger}1F` },
  centered: { maxWidth: '100%', width: 340, textAlign: 'center' },
  card: { gap: SPACING.gutter },
}));
