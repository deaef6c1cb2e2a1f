import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { BASE_ENTITLEMENT, type Tier } from '@/core/billing/entitlement';
import { FakeBilling } from '@/dev/FakeBilling';
import { AccountClient } from '@/services/account/AccountClient';
import { createApiClient, createHttpClient } from '@/services/api/client';
import { createFileCache, type FileStore } from '@/services/fileCache';
import type { Services } from '@/services/types';

import { createFakeBasemap } from './fakeBasemap';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeLocation } from './fakeLocation';
import { createFakePush } from './fakePush';
import { loadTestTypefaces } from './skia';

export type FakeResponse = { status?: number; data?: unknown; headers?: Record<string, string> };
export type FakeHandler = (request: InternalAxiosRequestConfig) => FakeResponse | Promise<FakeResponse>;

/** Answers by exact path. A path without a handler, or a handler that throws, is a network failure. */
function createFakeServer() {
  const handlers = new Map<string, FakeHandler>();
  const requests: InternalAxiosRequestConfig[] = [];
  async function adapter(config: InternalAxiosRequestConfig) {
    requests.push(config);
    const handler = handlers.get(config.url ?? '');
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = {
      status: 200,
      statusText: '',
      headers: {},
      config,
      ...(await handler(config)),
    } as AxiosResponse;
    if (!config.validateStatus?.(response.status))
      throw new AxiosError('Failed', undefined, config, null, response);
    return response;
  }
  const getRequests = (path: string) => requests.filter((request) => request.url === path);
  return { handlers, requests, getRequests, adapter };
}

export function createMemoryStorage(records = new Map<string, string>()) {
  return {
    records,
    getItem: async (key: string) => records.get(key) ?? null,
    setItem: async (key: string, value: string) => void records.set(key, value),
    removeItem: async (key: string) => void records.delete(key),
  };
}

export function createMemoryFileStore(files = new Map<string, Uint8Array>()): FileStore {
  return {
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, byteCount: bytes.length })),
    readFile: async (name) => files.get(name) ?? null,
    writeFile: async (name, bytes) => void files.set(name, bytes),
    deleteFile: async (name) => void files.delete(name),
  };
}

function createFakeSignal() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    emit: (value: boolean) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The clock is `Date.now`, so Jest's fake timers control it. Reuse the result to simulate a restart. */
export function createFakeServices({ tier = 0 }: { tier?: Tier } = {}) {
  const server = createFakeServer();
  const storage = createMemoryStorage();
  const getTime = () => Date.now();
  const billing = new FakeBilling({
    storage,
    getTime,
    requestToken: async (entitlement) => `tier-${entitlement.tier}`,
  });
  billing.update({ entitlement: { ...BASE_ENTITLEMENT, tier } });
  const secureStorage = createMemoryStorage();
  const services = {
    account: new AccountClient({
      http: createHttpClient('http://127.0.0.1', server.adapter),
      secureStorage,
      createUuid: randomUUID,
      describeDevice: () => ({ name: 'iPhone', platform: 'ios' }),
    }),
    api: createApiClient('http://127.0.0.1', billing, server.adapter),
    basemap: createFakeBasemap(),
    billing,
    connectivity: createFakeSignal(),
    documents: createFakeDocuments(),
    fileCache: createFileCache(createMemoryFileStore()),
    foreground: createFakeSignal(),
    location: createFakeLocation(),
    push: createFakePush(),
    secureStorage,
    storage,
    createUuid: randomUUID,
    getTime,
    loadTypefaces: async () => loadTestTypefaces(),
  } satisfies Services;
  return { ...services, server };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
