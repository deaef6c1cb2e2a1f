import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { ApiFailure } from '@/services/api/failure';
import { useAppDispatch } from '@/state/hooks';
import { signInToDataPlan, signInToSpotterNetwork } from '@/state/linkedAccounts/signIn';

import { explainSignInFailure } from './notices';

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

function bindSignIn<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  signIn: (values: Values) => Promise<ApiFailure | null>,
) {
  const submitValues = form.handleSubmit(async (values) => {
    const failure = await signIn(values);
    if (failure) form.setError('root', { message: explainSignInFailure(failure) });
    else form.reset();
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  function submitForm() {
    if (!isSubmitting) void submitValues();
  }
  return { control: form.control, isDirty, isSubmitting, error: errors.root?.message, submitForm };
}

/** The page owns both forms, so that one question guards the input of either. */
export function useSignInForms() {
  const dispatch = useAppDispatch();
  const spotter = useForm({
    resolver: zodResolver(SPOTTER_SCHEMA),
    defaultValues: { username: '', password: '' },
  });
  const dataPlan = useForm({ resolver: zodResolver(DATA_PLAN_SCHEMA), defaultValues: { key: '' } });
  return {
    spotter: bindSignIn(spotter, (credentials) => dispatch(signInToSpotterNetwork(credentials))),
    dataPlan: bindSignIn(dataPlan, ({ key }) => dispatch(signInToDataPlan(key))),
  };
}

export type SignInForms = ReturnType<typeof useSignInForms>;
