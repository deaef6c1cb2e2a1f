import type { ApiFailure } from '@/services/api/failure';
import { STORAGE_FAILURE } from '@/state/linkedAccounts/signIn';

export const SPOTTER_NOTICES = {
  signedOut: {
    title: 'Sign in to Spotter Network',
    message: 'Its reports come from trained spotters, so they need your account.',
  },
  revoked: {
    title: 'You were signed out',
    message:
      'Spotter Network no longer accepts your sign-in. Sign in again to report and share your location.',
  },
  restricted: {
    title: 'This account can’t report',
    message: 'Spotter Network allows reports after its training. Once you’ve passed, sign out and in again.',
  },
};

export const REVOKED_KEY_NOTICE = {
  title: 'Your key no longer works',
  message: 'Check your subscription, then enter your key again.',
};

const EXPLANATIONS_BY_CODE: Record<string, string> = {
  spotter_credentials_invalid: 'That username or password is wrong.',
  spotter_account_suspended: 'Spotter Network has suspended this account.',
  data_plan_key_invalid: 'Your provider doesn’t recognize this key.',
  data_plan_key_revoked: 'This key has been revoked. Check your subscription.',
  data_plan_not_configured: 'Data plans are unavailable right now.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  [STORAGE_FAILURE.code]: 'Couldn’t save the sign-in on this device. Try again.',
};

export function explainSignInFailure({ kind, code }: ApiFailure): string {
  if (kind === 'offline') return 'No connection. Try again when you have a signal.';
  return EXPLANATIONS_BY_CODE[code ?? ''] ?? 'The service isn’t answering. Try again in a moment.';
}
