import { useLocalSearchParams } from 'expo-router';

import { NewCredentialsPage } from '@/ui/account/NewCredentialsPage';

export default function ResetPasswordRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <NewCredentialsPage purpose="resetPassword" initialEmail={email} />;
}
