import { useLocalSearchParams } from 'expo-router';

import { DiscussionSheet } from '@/ui/text/discussion/DiscussionSheet';
import { parsePosition } from '@/ui/text/navigation';

export default function DiscussionRoute() {
  const params = useLocalSearchParams<{ id?: string; lat?: string; lon?: string }>();
  return <DiscussionSheet id={params.id} position={parsePosition(params)} />;
}
