import { Redirect, useLocalSearchParams } from 'expo-router';

import { isGridKind } from '@/core/grids/kinds';
import { GridOptionsSheet } from '@/ui/grids/options/GridOptionsSheet';

export default function GridOptionsRoute() {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  return isGridKind(kind) ? <GridOptionsSheet kind={kind} /> : <Redirect href="/layers" />;
}
