import { useLocalSearchParams } from 'expo-router';

import { StormSheet } from '@/ui/features/probability/StormSheet';

export default function StormRoute() {
  return <StormSheet outlineId={useLocalSearchParams<{ id?: string }>().id} />;
}
