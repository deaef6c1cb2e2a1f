import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ApiFailure } from '@/services/api/failure';
import { SPACING } from '@/theme/tokens';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';
import { explainSignInFailure } from './notices';

interface SignInFieldsProps {
  form: { failure: ApiFailure | null; isSubmitting: boolean; submitForm: () => void };
  submitLabel: string;
  /** Why an earlier sign-in has ended. */
  notice: { title: string; message: string } | false;
  children: ReactNode;
}

export function SignInFields({ form, submitLabel, notice, children }: SignInFieldsProps) {
  return (
    <View style={styles.fields}>
      {notice && <Banner icon={WarningCircleIcon} {...notice} />}
      {children}
      {form.failure && (
        <Banner tone="danger" icon={WarningCircleIcon} title={explainSignInFailure(form.failure)} />
      )}
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.gutter, paddingTop: SPACING.xs } });
