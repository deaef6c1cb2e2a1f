import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import { DESTINATION_NAMES } from '@/core/reports/rules';
import { SECOND_MS } from '@/core/time';
import { selectIsConnected, selectNow } from '@/state/device';
import { useAppSelector } from '@/state/hooks';
import { getReportStatus, selectReports } from '@/state/reports/slice';
import type { RootState } from '@/state/store';

import { SharingChip } from '../linkedAccounts/SharingChip';
import { MapChip } from '../primitives/MapChip';
import { describeProgress } from './statusText';

const HISTORY_PATH = '/report/history';
const CONFIRMATION_DURATION_MS = 30 * SECOND_MS;

const formatSubject = (count: number) => (count === 1 ? 'Report' : `${count} reports`);

const selectJustSentReport = (state: RootState) =>
  selectReports(state).find(
    ({ stage, dueAtMs }) => stage === 'sent' && selectNow(state) - dueAtMs < CONFIRMATION_DURATION_MS,
  );

export function ReportStatusChips() {
  const records = useAppSelector(selectReports);
  const isConnected = useAppSelector(selectIsConnected);
  const sent = useAppSelector(selectJustSentReport);
  const queued = records.filter((record) => getReportStatus(record) === 'queued');
  const failed = records.filter((record) => getReportStatus(record) === 'failed' && !record.isAcknowledged);
  return (
    <>
      {failed.length > 0 && (
        <MapChip
          tone="danger"
          icon={WarningCircleIcon}
          title={`${formatSubject(failed.length)} failed`}
          detail="Tap to see why"
          href={HISTORY_PATH}
        />
      )}
      {queued[0] && (
        <MapChip
          tone={isConnected ? 'accent' : 'caution'}
          icon={CloudArrowUpIcon}
          title={`${formatSubject(queued.length)} queued`}
          detail={describeProgress(queued[0], isConnected)}
          href={HISTORY_PATH}
        />
      )}
      {sent && queued.length === 0 && (
        <MapChip
          tone="success"
          icon={CheckCircleIcon}
          title="Report sent"
          detail={`Accepted by ${DESTINATION_NAMES[sent.content.target]}`}
          href={HISTORY_PATH}
        />
      )}
      <SharingChip />
    </>
  );
}
