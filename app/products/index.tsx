import { useLocalSearchParams } from 'expo-router';

import { PANE_INDICES } from '@/state/panes/slice';
import { ProductPicker } from '@/ui/radar/ProductPicker';

export default function ProductsRoute() {
  const { pane } = useLocalSearchParams<{ pane?: string }>();
  return <ProductPicker paneIndex={PANE_INDICES.find((index) => String(index) === pane)} />;
}
