import { Stack } from 'expo-router';

import { ReportFormProvider } from './ReportFormProvider';

/** The steps are pages of their own stack, so that Back moves between them and keeps the input. */
export function ReportLayout() {
  return (
    <ReportFormProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </ReportFormProvider>
  );
}
