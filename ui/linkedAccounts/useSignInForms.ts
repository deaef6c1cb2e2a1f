import { z } from 'zod';

import { useAppDispatch } from '@/state/hooks';
import { signInToDataPlan, signInToSpotterNetwork } from '@/state/linkedAccounts/signIn';

import { useAccountForm } from '../account/useAccountForm';

const MAX_CREDENTIAL_LENGTH = 254;

const SPOTTER_SCHEMA = z.object({
  username: z.string().trim().min(1, 'Enter your username.').max(MAX_CREDENTIAL_LENGTH, 'That is too long.'),
  password: z.string().min(1, 'Enter your password.').max(MAX_CREDENTIAL_LENGTH, 'That is too long.'),
});
const DATA_PLAN_SCHEMA = z.object({
  key: z
    .string()
    .trim()
    .regex(/^[\da-f]{32}$/i, 'A key has 32 characters: digits and the letters a to f.'),
});

/** The page owns both forms, so that one question guards the input of either. */
export function useSignInForms() {
  const dispatch = useAppDispatch();
  const spotter = useAccountForm({
    schema: SPOTTER_SCHEMA,
    defaultValues: { username: '', password: '' },
    send: (credentials) => dispatch(signInToSpotterNetwork(credentials)),
    resetsOnSuccess: true,
  });
  const dataPlan = useAccountForm({
    schema: DATA_PLAN_SCHEMA,
    defaultValues: { key: '' },
    send: ({ key }) => dispatch(signInToDataPlan(key)),
    resetsOnSuccess: true,
  });
  return { spotter, dataPlan };
}

export type SignInForms = ReturnType<typeof useSignInForms>;
