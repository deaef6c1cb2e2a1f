import { useLocalSearchParams } from 'expo-router';

import { NewCredentialsPage } from '@/ui/account/NewCredentialsPage';

export default function SignUpRoute() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return <NewCredentialsPage purpose="signUp" initialEmail={email} />;
}
