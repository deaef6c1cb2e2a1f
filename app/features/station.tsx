import { useLocalSearchParams } from 'expo-router';

import { StationSheet } from '@/ui/features/observation/StationSheet';

export default function StationRoute() {
  return <StationSheet reportId={useLocalSearchParams<{ id?: string }>().id} />;
}
