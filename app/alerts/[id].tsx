import { useLocalSearchParams } from 'expo-router';

import { AlertDetailSheet } from '@/ui/alerts/AlertDetailSheet';

export default function AlertDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertDetailSheet key={id} id={id} />;
}
