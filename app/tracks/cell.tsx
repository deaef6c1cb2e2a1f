import { useLocalSearchParams } from 'expo-router';

import { CellSheet } from '@/ui/tracks/CellSheet';

export default function CellRoute() {
  return <CellSheet trackId={useLocalSearchParams<{ id?: string }>().id} />;
}
