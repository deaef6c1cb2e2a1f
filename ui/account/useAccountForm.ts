import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldPath, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { type ApiFailure, toApiFailure } from '@/services/api/failure';

interface AccountFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** Fails by rejecting, as a service does, or by resolving to the failure, as a thunk does. */
  send: (values: Values) => Promise<ApiFailure | null | void>;
  /** For a form that outlives its sign-in, so that it does not keep the secret. */
  resetsOnSuccess?: boolean;
  /** The server error that belongs beside a field. Every other one becomes `failure`. */
  fieldError?: { code: string; name: FieldPath<Values>; message: string };
}

export function useAccountForm<Values extends FieldValues>(options: AccountFormOptions<Values>) {
  const { schema, defaultValues, send, resetsOnSuccess, fieldError } = options;
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isDirty } = form.formState;
  const [failure, setFailure] = useState<ApiFailure | null>(null);

  async function sendValues(values: Values) {
    const newFailure = await send(values).catch(toApiFailure);
    if (!newFailure) {
      if (resetsOnSuccess) form.reset();
    } else if (fieldError?.code === newFailure.code) {
      form.setError(fieldError.name, { message: fieldError.message });
    } else {
      setFailure(newFailure);
    }
  }

  function submitForm() {
    if (isSubmitting) return;
    setFailure(null);
    void form.handleSubmit(sendValues)();
  }

  return { control: form.control, setFocus: form.setFocus, isSubmitting, isDirty, failure, submitForm };
}
