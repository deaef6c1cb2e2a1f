import { router } from 'expo-router';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { useWatch } from 'react-hook-form';

import { signInSchema } from '@/core/billing/accountForms';
import { ACCOUNT_RULES } from '@/core/billing/entitlement';

import { FormField } from '../primitives/FormField';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { useHost } from '../root/HostContext';
import { CURRENT_PASSWORD_FIELD_PROPS, EMAIL_FIELD_PROPS } from './fieldProps';
import { FormCard } from './FormCard';
import { useAccountForm } from './useAccountForm';

export function SignInForm() {
  const { account } = useHost().services;
  const form = useAccountForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: ({ email, password }) => account.signIn(email, password),
    fieldError: { code: 'invalid_credentials', name: 'password', message: 'The email or password is wrong.' },
  });
  const params = { email: useWatch({ control: form.control, name: 'email' }) };
  return (
    <FormCard
      icon={DevicesIcon}
      heading={`One subscription, ${ACCOUNT_RULES.maxDeviceCount}\u00A0devices`}
      message="An account is optional. It only shares Tier 2 between your iOS and Android devices."
      form={form}
      submitLabel="Sign in"
      footer={
        <Section>
          <ListRow
            title="Create an account"
            icon={UserPlusIcon}
            onPress={() => router.push({ pathname: '/account/sign-up', params })}
          />
          <ListRow
            title="Forgot password"
            icon={KeyIcon}
            onPress={() => router.push({ pathname: '/account/reset', params })}
          />
        </Section>
      }
    >
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}
