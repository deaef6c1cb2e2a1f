import { router } from 'expo-router';

import type { Alert } from '@/state/alerts/types';

export function openAlertDetail({ id }: Alert): void {
  router.push({ pathname: '/alerts/[id]', params: { id } });
}

export function openAlertList(): void {
  router.push('/alerts');
}
