import { useLocalSearchParams } from 'expo-router';

import { isTargetId } from '@/core/palettes/targets';
import { PalettesPage } from '@/ui/palettes/PalettesPage';

export default function PalettesRoute() {
  const { product } = useLocalSearchParams<{ product?: string }>();
  return <PalettesPage requestedId={isTargetId(product) ? product : undefined} />;
}
