import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';

import { useAppDispatch } from '@/state/hooks';
import { signOut } from '@/state/linkedAccounts/signIn';
import type { LinkedService } from '@/state/linkedAccounts/slice';

import { ConfirmDialog } from '../primitives/ConfirmDialog';
import { ListRow } from '../primitives/ListRow';

const TEXTS = {
  spotter: {
    label: 'Sign out',
    title: 'Sign out of Spotter Network?',
    message: 'Location sharing stops, and reports that are still on this device won’t be sent.',
  },
  dataPlan: {
    label: 'Remove key',
    title: 'Remove your data plan key?',
    message: 'Radar goes back to the built-in providers.',
  },
};

export function SignOutRow({ service }: { service: LinkedService }) {
  const dispatch = useAppDispatch();
  const [isAsking, setIsAsking] = useState(false);
  const { label, ...question } = TEXTS[service];
  return (
    <>
      <ListRow
        title={label}
        icon={SignOutIcon}
        iconColor="danger"
        accessory={false}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        {...question}
        confirmLabel={label}
        onConfirm={() => void dispatch(signOut(service))}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
