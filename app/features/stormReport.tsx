import { useLocalSearchParams } from 'expo-router';

import { StormReportSheet } from '@/ui/text/stormReport/StormReportSheet';

export default function StormReportRoute() {
  return <StormReportSheet id={useLocalSearchParams<{ id?: string }>().id} />;
}
