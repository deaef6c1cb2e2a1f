import type { Schemas } from '@/services/api/types';

export type SpotterReportType = Schemas['SpotterReport']['type'];
export type ReportReceipt = Schemas['ReportReceipt'];
export type CrowdMenu = Schemas['CrowdMenu'];
export type ReportFailure = NonNullable<ReportReceipt['failure']> | 'server_unreachable';

export type ReportContent = Omit<Schemas['SpotterReport'], 'id'> | Omit<Schemas['CrowdReport'], 'id'>;

export interface ReportDraft {
  content: ReportContent;
  /** The mPING names at the time of the report, because the menu can change. Null for a spotter report. */
  crowdNames: { category: string; option: string } | null;
  isPin: boolean;
}

/**
 * `waiting`: only on the device. `forwarding`: the server has it. `unconfirmed`: the attempts have ended
 * without an answer, and the server has yet to say whether one of them arrived.
 */
export type ReportStage = 'waiting' | 'forwarding' | 'unconfirmed' | 'sent' | 'failed';

export interface ReportRecord extends ReportDraft {
  id: string;
  stage: ReportStage;
  failure: ReportFailure | null;
  attemptCount: number;
  /** A request has been started, whether or not it counted as an attempt. */
  wasSubmitted: boolean;
  pollCount: number;
  /** The time of the next request, or of the outcome once the stage is final. */
  dueAtMs: number;
  /** The user has seen the failure in the history. */
  isAcknowledged: boolean;
}
