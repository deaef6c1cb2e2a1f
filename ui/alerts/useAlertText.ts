import { skipToken } from '@reduxjs/toolkit/query';

import type { Alert } from '@/state/alerts/types';
import { alertHistoryApi } from '@/state/archive/alerts';

interface AlertTextState {
  text: string;
  /** Shown while `text` is empty. */
  emptyMessage: string;
  retry?: () => void;
}

/** The text of an archived alert is downloaded when it is first needed. */
export function useAlertText(alert: Alert): AlertTextState {
  const query = alertHistoryApi.useGetAlertTextQuery(alert.archive?.textId ?? skipToken);
  const text = query.currentData?.text ?? alert.text;
  if (query.isFetching) return { text, emptyMessage: 'Loading the text…' };
  if (query.isError)
    return { text, emptyMessage: 'The text didn’t load.', retry: () => void query.refetch() };
  return { text, emptyMessage: 'This message came without text.' };
}
