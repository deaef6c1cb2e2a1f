import { type ApiClient, type ApiRequest, REQUEST_TIMEOUT_MS } from '../api/client';

/** The client's own timeout is a timer. This one aborts a request when `abortOverdueRequests` finds it late. */
export function createTickedApiClient(api: ApiClient, getTime: () => number) {
  const deadlinesMs = new Map<AbortController, number>();
  return {
    ...api,
    async send<Body>(request: ApiRequest) {
      const controller = new AbortController();
      request.signal?.addEventListener?.('abort', () => controller.abort());
      deadlinesMs.set(controller, getTime() + (request.timeout ?? REQUEST_TIMEOUT_MS));
      try {
        return await api.send<Body>({ ...request, signal: controller.signal });
      } finally {
        deadlinesMs.delete(controller);
      }
    },
    abortOverdueRequests(): void {
      for (const [controller, deadlineMs] of deadlinesMs) if (getTime() >= deadlineMs) controller.abort();
    },
  };
}
