import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';

import { Banner } from '../primitives/Banner';
import { Button } from '../primitives/Button';

interface SignInFieldsProps {
  form: { error?: string; isSubmitting: boolean; submitForm: () => void };
  submitLabel: string;
  /** Why an earlier sign-in has ended. */
  notice: { title: string; message: string } | false;
  children: ReactNode;
}

export function SignInFields({ form, submitLabel, notice, children }: SignInFieldsProps) {
  return (
    <>
      {notice && <Banner icon={WarningCircleIcon} {...notice} />}
      {children}
      {form.error && <Banner tone="danger" icon={WarningCircleIcon} title={form.error} />}
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
