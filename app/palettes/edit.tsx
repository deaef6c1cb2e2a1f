import { Redirect, useLocalSearchParams } from 'expo-router';

import { isTargetId } from '@/core/palettes/targets';
import { PaletteEditorPage } from '@/ui/palettes/editor/PaletteEditorPage';

export default function PaletteEditorRoute() {
  const { product, id, copy } = useLocalSearchParams<{ product?: string; id?: string; copy?: string }>();
  if (!isTargetId(product)) return <Redirect href="/palettes" />;
  return <PaletteEditorPage targetId={product} paletteId={id ?? copy} isCopy={id === undefined} />;
}
