import { createContext } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { ReportValues } from './schema';

/** Leaves the form without the question about unsaved input. */
export const CloseFormContext = createContext(() => {});

/** The form that the steps under `/report` share, with its current values and errors. */
export function useReportForm() {
  const form = useFormContext<ReportValues>();
  const values = useWatch({ control: form.control }) as ReportValues;
  const { errors } = useFormState({ control: form.control });
  /** Validates again once an error is showing, so that it goes as soon as it is fixed. */
  function setValues(changes: Partial<ReportValues>) {
    for (const [name, value] of Object.entries(changes)) form.setValue(name as keyof ReportValues, value);
    if (Object.keys(errors).length > 0) void form.trigger();
  }
  return { form, values, errors, setValues };
}
