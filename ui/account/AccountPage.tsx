import { selectAccountEmail, selectIsAccountLoaded } from '@/state/account/slice';
import { useAppSelector } from '@/state/hooks';

import { Page } from '../primitives/Page';
import { AccountDetails } from './AccountDetails';
import { SharingBanner } from './SharingBanner';
import { SignInForm } from './SignInForm';

export function AccountPage() {
  const isLoaded = useAppSelector(selectIsAccountLoaded);
  const email = useAppSelector(selectAccountEmail);
  return (
    <Page title="Couplet account">
      <SharingBanner />
      {isLoaded && (email === null ? <SignInForm /> : <AccountDetails email={email} />)}
    </Page>
  );
}
