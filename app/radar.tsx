import { useLocalSearchParams } from 'expo-router';

import { RadarLinkPage } from '@/ui/archive/RadarLinkPage';

export default function RadarLinkRoute() {
  const parameters = useLocalSearchParams();
  return <RadarLinkPage key={JSON.stringify(parameters)} parameters={parameters} />;
}
