import { useLocalSearchParams } from 'expo-router';

import { LocationEditorPage } from '@/ui/savedLocations/LocationEditorPage';

export default function LocationEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <LocationEditorPage key={id} id={id} />;
}
