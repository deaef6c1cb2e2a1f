import { router } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { deletionSchema } from '@/core/billing/accountForms';
import { selectAccountEmail } from '@/state/account/slice';
import { useAppSelector } from '@/state/hooks';

import { FormField } from '../primitives/FormField';
import { Page } from '../primitives/Page';
import { StateView } from '../primitives/StateView';
import { useHost } from '../root/HostContext';
import { CURRENT_PASSWORD_FIELD_PROPS } from './fieldProps';
import { FormCard } from './FormCard';
import { useAccountForm } from './useAccountForm';

const DELETED_STATE = {
  icon: CheckCircleIcon,
  title: 'Your account is deleted',
  message:
    'Your email address, password and device list are erased. A subscription continues until you cancel it in the store.',
};
const SIGNED_OUT_STATE = {
  icon: SignOutIcon,
  title: 'You are signed out',
  message: 'Sign in to delete your account.',
};

export function DeleteAccountPage() {
  const { account } = useHost().services;
  const email = useAppSelector(selectAccountEmail);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useAccountForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    send: ({ password }) => account.deleteAccount(password).then(() => setIsDeleted(true)),
    fieldError: { code: 'invalid_credentials', name: 'password', message: 'This password is wrong.' },
  });
  return (
    <Page title="Delete account">
      {email === null && !form.isSubmitting ? (
        <StateView
          {...(isDeleted ? DELETED_STATE : SIGNED_OUT_STATE)}
          action={{ label: 'Done', onPress: () => router.dismissTo('/account') }}
        />
      ) : (
        <FormCard
          isDestructive
          icon={TrashIcon}
          heading="This cannot be undone"
          message="Your email address, password and device list are erased, and sharing stops. This does not cancel your subscription: do that in the store where you bought it."
          form={form}
          submitLabel="Delete my account"
        >
          <FormField {...CURRENT_PASSWORD_FIELD_PROPS} control={form.control} name="password" />
        </FormCard>
      )}
    </Page>
  );
}
