import { isAxiosError } from 'axios';

import type { Schemas } from './types';

/** `offline` is no connection or a timeout; `unavailable` is a 5xx; `gap` is a 404; `locked` is a 403. */
export type FailureKind = 'offline' | 'unavailable' | 'gap' | 'locked' | 'invalid';

/** Serializable, so that it can be kept in the store. */
export interface ApiFailure {
  kind: FailureKind;
  /** The server's stable error code, when it answered. */
  code: string | null;
}

/** Whether the same request can succeed later. */
export function isTransientFailure(failure: ApiFailure | null | undefined): boolean {
  return failure?.kind === 'offline' || failure?.kind === 'unavailable';
}

function getFailureKind(status: number): FailureKind {
  if (status === 403) return 'locked';
  if (status === 404) return 'gap';
  return status >= 500 || status === 401 || status === 429 ? 'unavailable' : 'invalid';
}

export function toApiFailure(error: unknown): ApiFailure {
  const response = isAxiosError<Partial<Schemas['ErrorBody']> | null>(error) ? error.response : undefined;
  // A success status with an unreadable body comes from a captive portal or a cut connection.
  if (!response || response.status < 400) return { kind: 'offline', code: null };
  return { kind: getFailureKind(response.status), code: response.data?.code ?? null };
}
