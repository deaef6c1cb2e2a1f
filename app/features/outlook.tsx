import { useLocalSearchParams } from 'expo-router';

import { parsePosition } from '@/ui/text/navigation';
import { OutlookSheet } from '@/ui/text/outlook/OutlookSheet';

export default function OutlookRoute() {
  return <OutlookSheet position={parsePosition(useLocalSearchParams<{ lat?: string; lon?: string }>())} />;
}
