import { useLocalSearchParams } from 'expo-router';

import { StorePage } from '@/ui/store/StorePage';

export default function StoreRoute() {
  const { tier } = useLocalSearchParams<{ tier?: string }>();
  return <StorePage initialTier={tier === '1' ? 1 : 2} />;
}
