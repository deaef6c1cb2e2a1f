import { useLocalSearchParams } from 'expo-router';

import { parseStrike, type Strike } from '@/core/features/strikes';
import { StrikeSheet } from '@/ui/features/lightning/StrikeSheet';

export default function StrikeRoute() {
  return <StrikeSheet strike={parseStrike(useLocalSearchParams<Partial<Record<keyof Strike, string>>>())} />;
}
