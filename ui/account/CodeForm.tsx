import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { codeSchema, type NewCredentials } from '@/core/billing/accountForms';
import { ACCOUNT_RULES } from '@/core/billing/entitlement';
import type { CodePurpose } from '@/services/account/AccountClient';
import { type ApiFailure, toApiFailure } from '@/services/api/failure';
import { FONT_FAMILY } from '@/theme/tokens';

import { FormField } from '../primitives/FormField';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { useHost } from '../root/HostContext';
import { FailureBanner } from './FailureBanner';
import { FormCard } from './FormCard';
import { PURPOSE_TEXTS } from './purposeTexts';
import { useAccountForm } from './useAccountForm';

const RESEND_TEXTS = {
  idle: 'Look in your spam folder first',
  sending: 'Sending…',
  sent: 'Sent. Use the newest code.',
};

interface CodeFormProps {
  purpose: CodePurpose;
  credentials: NewCredentials;
  onChangeEmail: () => void;
  onDone: () => void;
}

export function CodeForm({ purpose, credentials, onChangeEmail, onDone }: CodeFormProps) {
  const { account } = useHost().services;
  const [resendStep, setResendStep] = useState<keyof typeof RESEND_TEXTS>('idle');
  const [resendFailure, setResendFailure] = useState<ApiFailure | null>(null);
  const form = useAccountForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    send: ({ code }) => account.redeemCode(purpose, { ...credentials, code }).then(onDone),
    fieldError: { code: 'invalid_code', name: 'code', message: 'This code is wrong or has expired.' },
  });
  async function resendCode() {
    setResendStep('sending');
    const failure = await account.requestCode(credentials.email, purpose).then(() => null, toApiFailure);
    setResendFailure(failure);
    setResendStep(failure ? 'idle' : 'sent');
  }
  return (
    <FormCard
      icon={EnvelopeSimpleIcon}
      heading="Check your email"
      message={`We sent a message to ${credentials.email}.`}
      form={form}
      submitLabel={PURPOSE_TEXTS[purpose].submitLabel}
      footer={
        <>
          <FailureBanner failure={resendFailure} />
          <Section>
            <ListRow
              title="Send a new code"
              subtitle={RESEND_TEXTS[resendStep]}
              icon={ArrowClockwiseIcon}
              accessory={false}
              onPress={resendStep === 'sending' ? undefined : () => void resendCode()}
            />
            <ListRow title="Use another address" icon={PencilSimpleIcon} onPress={onChangeEmail} />
          </Section>
        </>
      }
    >
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label="Code"
        hint={`${ACCOUNT_RULES.codeLength} digits, valid for ${ACCOUNT_RULES.codeLifetimeMin} minutes`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILY.bold, fontSize: 23, letterSpacing: 6, textAlign: 'center' },
});
