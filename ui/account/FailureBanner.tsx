import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { ApiFailure } from '@/services/api/failure';

import { Banner } from '../primitives/Banner';

const TEXTS_BY_CODE: Record<string, { title: string; message: string }> = {
  rate_limited: {
    title: 'Too many attempts',
    message: 'For your security, wait a while before you try again.',
  },
  invalid_parameter: { title: 'That was not accepted', message: 'Check the email address and try again.' },
};
const OFFLINE_TEXTS = { title: 'Couplet cannot be reached', message: 'Check your connection and try again.' };
const SERVER_TEXTS = { title: 'Accounts are unavailable', message: 'Try again in a few minutes.' };

export function FailureBanner({ failure, onRetry }: { failure: ApiFailure | null; onRetry?: () => void }) {
  if (!failure) return null;
  const texts =
    TEXTS_BY_CODE[failure.code ?? ''] ?? (failure.kind === 'offline' ? OFFLINE_TEXTS : SERVER_TEXTS);
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  return <Banner tone="danger" icon={WarningCircleIcon} action={action} {...texts} />;
}
