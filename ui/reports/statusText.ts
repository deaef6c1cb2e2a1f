import { DESTINATION_NAMES, MAX_AGE_MS, MAX_ATTEMPT_COUNT, type ReportTarget } from '@/core/reports/rules';
import { formatDuration } from '@/core/time';
import type { ReportFailure, ReportRecord } from '@/state/reports/types';

function explainFailure(failure: ReportFailure, target: ReportTarget): string {
  const name = DESTINATION_NAMES[target];
  const explanations: Record<ReportFailure, string> = {
    too_old: `Too old to send. Reports to ${name} can be up to ${formatDuration(MAX_AGE_MS[target])} old.`,
    time_in_future: 'Its time is in the future. Check this device’s clock.',
    may_have_been_received: `It may have been received. ${name} didn’t confirm it, so it wasn’t sent again.`,
    token_revoked: `You’re signed out of ${name}. Sign in again under Accounts.`,
    reporting_not_permitted: `Your ${name} account isn’t allowed to report.`,
    rejected: `The report was refused as invalid for ${name}.`,
    destination_unreachable: `${name} was unavailable for all ${MAX_ATTEMPT_COUNT} tries.`,
    destination_disabled: `${name} isn’t taking reports from Couplet right now.`,
    payload_unreadable: 'Couplet’s server couldn’t pass it on.',
    server_unreachable: `Couplet’s server couldn’t be reached in ${MAX_ATTEMPT_COUNT} tries.`,
  };
  return explanations[failure];
}

export function describeProgress(
  { stage, attemptCount, content }: ReportRecord,
  isConnected: boolean,
): string {
  if (stage === 'forwarding') return `Waiting for ${DESTINATION_NAMES[content.target]} to accept it`;
  if (!isConnected) return 'Sends when you’re back online';
  return attemptCount > 1 ? `Sending, try ${attemptCount} of ${MAX_ATTEMPT_COUNT}` : 'Sending';
}

export function explainStatus(record: ReportRecord, isConnected: boolean): string {
  const { stage, failure, content } = record;
  if (stage === 'sent') return `Accepted by ${DESTINATION_NAMES[content.target]}.`;
  if (stage === 'unconfirmed')
    return 'It may have been received. Couplet will find out once its server answers.';
  return failure ? explainFailure(failure, content.target) : `${describeProgress(record, isConnected)}.`;
}
