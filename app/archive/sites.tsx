import { useLocalSearchParams } from 'expo-router';

import { ArchiveSitePage } from '@/ui/archive/ArchiveSitePage';

export default function ArchiveSitesRoute() {
  const { time } = useLocalSearchParams<{ time?: string }>();
  return <ArchiveSitePage timeMs={new Date(Number(time)).getTime() || null} />;
}
