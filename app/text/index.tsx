import { useLocalSearchParams } from 'expo-router';

import { TextProductsPage } from '@/ui/text/products/TextProductsPage';

export default function TextProductsRoute() {
  return <TextProductsPage initialType={useLocalSearchParams<{ type?: string }>().type} />;
}
