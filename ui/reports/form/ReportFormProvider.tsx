import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { useAppSelector } from '@/state/hooks';
import { selectIsSpotterLinked } from '@/state/linkedAccounts/slice';
import { selectLastTarget } from '@/state/reports/slice';
import { selectUnits } from '@/state/settings';
import type { RootState } from '@/state/store';

import { returnToMap } from '../../primitives/Sheet';
import { useDiscardGuard } from '../../primitives/useDiscardGuard';
import { useHost } from '../../root/HostContext';
import { createReportSchema, EMPTY_VALUES, hasEnteredDetails, type ReportValues } from './schema';
import { CloseFormContext } from './useReportForm';

const selectInitialTarget = (state: RootState) =>
  selectIsSpotterLinked(state) ? (selectLastTarget(state) ?? 'spotter') : 'crowd';

export function ReportFormProvider({ children }: { children: ReactNode }) {
  const { services } = useHost();
  const form = useForm<ReportValues>({
    defaultValues: { ...EMPTY_VALUES, target: useAppSelector(selectInitialTarget) },
    resolver: zodResolver(createReportSchema(useAppSelector(selectUnits), services.getTime)),
  });
  const hasInput = useWatch({ control: form.control, compute: hasEnteredDetails });
  const { discardDialog, releaseGuard } = useDiscardGuard(hasInput, 'Discard this report?');
  function closeForm() {
    releaseGuard();
    returnToMap();
  }
  return (
    <FormProvider {...form}>
      <CloseFormContext value={closeForm}>{children}</CloseFormContext>
      {discardDialog}
    </FormProvider>
  );
}
