import { useLocalSearchParams } from 'expo-router';

import { LocationLink } from '@/ui/savedLocations/LocationLink';

export default function LocationLinkRoute() {
  const { id, site } = useLocalSearchParams<{ id?: string; site?: string }>();
  return <LocationLink id={id} siteId={site} />;
}
