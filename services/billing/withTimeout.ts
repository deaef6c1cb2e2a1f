import { REQUEST_TIMEOUT_MS } from '../api/client';
import { BillingError } from './index';

/** For store calls that show no prompt. A purchase sheet stays open for as long as the user needs. */
export function withTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timeout')), REQUEST_TIMEOUT_MS);
    void request
      .then(resolve, () => reject(new BillingError('unreachable')))
      .finally(() => clearTimeout(timer));
  });
}
