import { memo } from 'react';

import type { Alert } from '@/state/alerts/types';

import { ListRow } from '../primitives/ListRow';
import { AlertIcon } from './AlertIcon';
import { openAlertDetail } from './navigation';
import { useAlertTime } from './useAlertTime';

const MAX_AREA_NAME_COUNT = 2;

function summarizeAreas(areaNames: string): string {
  const names = areaNames.split('; ');
  const omittedCount = names.length - MAX_AREA_NAME_COUNT;
  return omittedCount > 0
    ? `${names.slice(0, MAX_AREA_NAME_COUNT).join('; ')} and ${omittedCount} more`
    : areaNames;
}

export const AlertRow = memo(function AlertRow({ alert, isOverUser }: { alert: Alert; isOverUser: boolean }) {
  const expiryText = `${isOverUser ? 'Over you until' : 'Until'} ${useAlertTime(alert.expires)}`;
  return (
    <ListRow
      leading={<AlertIcon alert={alert} size={36} />}
      title={alert.title}
      subtitle={`${summarizeAreas(alert.areaNames) || alert.office}\n${expiryText}`}
      subtitleColor={isOverUser ? 'danger' : 'textSecondary'}
      onPress={() => openAlertDetail(alert)}
    />
  );
});
