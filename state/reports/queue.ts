import type { Services } from '@/services/types';

import { selectIsConnected, selectNow } from '../device';
import type { AppStore, RootState } from '../store';
import { combineSubscriptions, type Unsubscribe, watchState } from '../subscriptions';
import { abandonReport, advanceReport, isExpired } from './delivery';
import { isFinal } from './slice';
import type { ReportRecord } from './types';

const selectIdleReports = ({ reports }: RootState): ReportRecord[] =>
  reports.records.filter((record) => !isFinal(record) && !reports.busyIds.includes(record.id));

const selectSendableReports = (state: RootState) =>
  selectIsConnected(state) ? selectIdleReports(state) : [];

const selectExpiredReports = (state: RootState) =>
  selectIdleReports(state).filter((record) => isExpired(record, selectNow(state)));

export function startReportQueue(store: AppStore, { getTime }: Services): Unsubscribe {
  return combineSubscriptions(
    watchState(store, selectExpiredReports, (records) => {
      for (const record of records) store.dispatch(abandonReport(record, 'too_old'));
    }),
    watchState(store, selectSendableReports, (records) => {
      const timers = records.map((record) =>
        setTimeout(() => void store.dispatch(advanceReport(record)), Math.max(0, record.dueAtMs - getTime())),
      );
      return () => timers.forEach(clearTimeout);
    }),
  );
}
