import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import { useAppSelector } from '@/state/hooks';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';

import { Banner } from '../primitives/Banner';
import { FormField } from '../primitives/FormField';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { SPOTTER_NOTICES } from './notices';
import { SharingRow } from './SharingRow';
import { SignInFields } from './SignInFields';
import { SignOutRow } from './SignOutRow';
import type { SignInForms } from './useSignInForms';

const TITLE = 'Spotter Network';

export function SpotterSection({ form }: { form: SignInForms['spotter'] }) {
  const account = useAppSelector((state) => selectLinkedAccount(state, 'spotter'));
  if (account && account.status !== 'revoked') {
    const isRestricted = account.status === 'restricted';
    return (
      <Section
        title={TITLE}
        footer="While sharing is on, your position goes on Spotter Network’s public map every minute, also with Couplet in the background. Quitting Couplet pauses it."
      >
        <ListRow
          title={account.label}
          subtitle={isRestricted ? 'Signed in' : 'Signed in · Can report'}
          icon={BinocularsIcon}
        >
          {isRestricted && <Banner icon={WarningCircleIcon} {...SPOTTER_NOTICES.restricted} />}
        </ListRow>
        <SharingRow />
        <SignOutRow service="spotter" />
      </Section>
    );
  }
  return (
    <Section title={TITLE} footer="Your password is passed on to Spotter Network and never stored.">
      <ListRow
        title="Report and share your location"
        subtitle="With your spotternetwork.org account"
        icon={BinocularsIcon}
      >
        <SignInFields form={form} submitLabel="Sign in" notice={account !== null && SPOTTER_NOTICES.revoked}>
          <FormField
            control={form.control}
            name="username"
            label="Username"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
          />
          <FormField
            isPassword
            control={form.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={form.submitForm}
          />
        </SignInFields>
      </ListRow>
    </Section>
  );
}
