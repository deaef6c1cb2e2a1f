import { useLocalSearchParams } from 'expo-router';

import type { ProductQuery } from '@/state/text/endpoints';
import { ProductPage } from '@/ui/text/products/ProductPage';

export default function TextProductRoute() {
  const { id, type, office, date } = useLocalSearchParams<ProductQuery & { id?: string }>();
  return <ProductPage key={id} id={id} query={{ type, office, date }} />;
}
