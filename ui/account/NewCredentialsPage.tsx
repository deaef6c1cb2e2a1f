import { router } from 'expo-router';
import { useState } from 'react';

import { type NewCredentials, newCredentialsSchema } from '@/core/billing/accountForms';
import { ACCOUNT_RULES } from '@/core/billing/entitlement';
import type { CodePurpose } from '@/services/account/AccountClient';

import { FormField } from '../primitives/FormField';
import { Page } from '../primitives/Page';
import { useDiscardGuard } from '../primitives/useDiscardGuard';
import { useHost } from '../root/HostContext';
import { CodeForm } from './CodeForm';
import { EMAIL_FIELD_PROPS } from './fieldProps';
import { FormCard } from './FormCard';
import { PURPOSE_TEXTS } from './purposeTexts';
import { useAccountForm } from './useAccountForm';

/** Sign-up and password reset: an address and a password, and then the code that was mailed. */
export function NewCredentialsPage({
  purpose,
  initialEmail = '',
}: {
  purpose: CodePurpose;
  initialEmail?: string;
}) {
  const { account } = useHost().services;
  const { title, icon, heading, message, passwordLabel } = PURPOSE_TEXTS[purpose];
  const [credentials, setCredentials] = useState<NewCredentials | null>(null);
  const form = useAccountForm({
    schema: newCredentialsSchema,
    defaultValues: { email: initialEmail, password: '' },
    async send(values) {
      await account.requestCode(values.email, purpose);
      setCredentials(values);
    },
    fieldError: { code: 'invalid_parameter', name: 'email', message: 'This address cannot receive email.' },
  });
  const { discardDialog, releaseGuard } = useDiscardGuard(form.isDirty, 'Leave without finishing?');
  function closePage() {
    releaseGuard();
    router.dismissTo('/account');
  }
  return (
    <Page title={title}>
      {credentials ? (
        <CodeForm
          purpose={purpose}
          credentials={credentials}
          onChangeEmail={() => setCredentials(null)}
          onDone={closePage}
        />
      ) : (
        <FormCard icon={icon} heading={heading} message={message} form={form} submitLabel="Email me a code">
          <FormField
            {...EMAIL_FIELD_PROPS}
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormField
            isPassword
            control={form.control}
            name="password"
            label={passwordLabel}
            hint={`At least ${ACCOUNT_RULES.minPasswordLength} characters`}
            autoComplete="new-password"
            enterKeyHint="send"
            onSubmitEditing={form.submitForm}
          />
        </FormCard>
      )}
      {discardDialog}
    </Page>
  );
}
