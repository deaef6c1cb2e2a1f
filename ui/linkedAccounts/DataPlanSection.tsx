import { router } from 'expo-router';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';

import { useAppSelector } from '@/state/hooks';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';

import { FormField } from '../primitives/FormField';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { REVOKED_KEY_NOTICE } from './notices';
import { SignInFields } from './SignInFields';
import { SignOutRow } from './SignOutRow';
import type { SignInForms } from './useSignInForms';

const TITLE = 'Data plan';

export function DataPlanSection({ form }: { form: SignInForms['dataPlan'] }) {
  const account = useAppSelector((state) => selectLinkedAccount(state, 'dataPlan'));
  if (account?.status === 'active') {
    return (
      <Section title={TITLE}>
        <ListRow title={account.label} subtitle="Linked" icon={KeyIcon} />
        <ListRow
          title="Choose your radar provider"
          subtitle="In Settings"
          icon={GearSixIcon}
          onPress={() => router.push('/settings')}
        />
        <SignOutRow service="dataPlan" />
      </Section>
    );
  }
  return (
    <Section title={TITLE} footer="The key is kept in this device’s secure storage.">
      <ListRow
        title="Use your own radar feed"
        subtitle="With the key from your data plan provider"
        icon={KeyIcon}
      >
        <SignInFields
          form={form}
          submitLabel="Link data plan"
          notice={account !== null && REVOKED_KEY_NOTICE}
        >
          <FormField
            isPassword
            control={form.control}
            name="key"
            label="Key"
            autoComplete="off"
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
        </SignInFields>
      </ListRow>
    </Section>
  );
}
