import { router } from 'expo-router';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useState } from 'react';

import { selectAccountStatus } from '@/state/account/slice';
import { useAppSelector } from '@/state/hooks';

import { Columns } from '../primitives/Columns';
import { ConfirmDialog } from '../primitives/ConfirmDialog';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { useHost } from '../root/HostContext';
import { CurrentPlan } from '../store/CurrentPlan';
import { DeviceList } from './DeviceList';

const NO_SUBSCRIPTION_TEXT =
  'This account has no Tier 2 subscription to share. Subscribe in Store, or sign in on the device where you bought it.';

export function AccountDetails({ email }: { email: string }) {
  const { account } = useHost().services;
  const { sharing } = useAppSelector(selectAccountStatus);
  const [signOutStep, setSignOutStep] = useState<'confirming' | 'sending' | null>(null);
  function signOut() {
    setSignOutStep('sending');
    void account.signOut().finally(() => setSignOutStep(null));
  }
  return (
    <>
      <Columns
        first={
          <Section title="Account" footer={sharing === 'noSubscription' ? NO_SUBSCRIPTION_TEXT : undefined}>
            <ListRow title="Signed in" subtitle={email} icon={UserCircleIcon} />
            <CurrentPlan />
          </Section>
        }
        second={
          <>
            <DeviceList />
            <Section>
              <ListRow
                title={signOutStep === 'sending' ? 'Signing out…' : 'Sign out'}
                icon={SignOutIcon}
                accessory={false}
                onPress={signOutStep === 'sending' ? undefined : () => setSignOutStep('confirming')}
              />
              <ListRow
                title="Delete account"
                icon={TrashIcon}
                iconColor="danger"
                onPress={() => router.push('/account/delete')}
              />
            </Section>
          </>
        }
      />
      <ConfirmDialog
        isVisible={signOutStep === 'confirming'}
        title="Sign out?"
        message="Your account stops sharing Tier 2 with this device. Your palettes and settings stay."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setSignOutStep(null)}
      />
    </>
  );
}
