import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { toApiFailure } from '../api/failure';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../secureStorage';

const STORAGE_KEY = 'couplet-account';

const credentialsSchema = z.object({
  email: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Sent with `refreshToken`, and the same for each attempt, so that a lost response ends no session. */
  requestId: z.string(),
});
type Credentials = z.infer<typeof credentialsSchema>;

export interface SessionOptions {
  http: AxiosInstance;
  secureStorage: SecureStorage;
  createUuid: () => string;
}

export class SignedOutError extends Error {
  constructor() {
    super('The request needs an account session, and there is none');
  }
}

function parseCredentials(record: string | null): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(record ?? ''));
  } catch {
    return null;
  }
}

const isTokenRefused = (error: unknown) =>
  ['invalid_token', 'token_expired'].includes(toApiFailure(error).code ?? '');

/** Keeps the account's tokens in secure storage and rotates them. */
export class Session {
  private credentials: Credentials | null | undefined;
  private rotation: Promise<void> | null = null;

  constructor(
    private readonly options: SessionOptions,
    private readonly onRevoked: () => void,
  ) {}

  async getEmail(): Promise<string | null> {
    return (await this.loadCredentials())?.email ?? null;
  }

  async saveTokens(email: string, tokens: Schemas['SessionTokens']): Promise<void> {
    // The schema refuses a captive portal's answer.
    this.credentials = credentialsSchema.parse({ ...tokens, email, requestId: this.options.createUuid() });
    await this.options.secureStorage.setItem(STORAGE_KEY, JSON.stringify(this.credentials));
  }

  async deleteTokens(): Promise<void> {
    this.credentials = null;
    await this.options.secureStorage.removeItem(STORAGE_KEY);
  }

  async send<Body>(request: AxiosRequestConfig, canRetry = true): Promise<Body> {
    const credentials = await this.loadCredentials();
    if (!credentials) throw new SignedOutError();
    try {
      const headers = { Authorization: `Bearer ${credentials.accessToken}` };
      return (await this.options.http.request<Body>({ ...request, headers })).data;
    } catch (error) {
      if (!isTokenRefused(error) || !canRetry) throw error;
      if (credentials === this.credentials) {
        this.rotation ??= this.rotateTokens(credentials).finally(() => (this.rotation = null));
      }
      await this.rotation;
      return this.send(request, false);
    }
  }

  private async loadCredentials(): Promise<Credentials | null> {
    if (this.credentials === undefined) {
      const stored = parseCredentials(await this.options.secureStorage.getItem(STORAGE_KEY));
      if (this.credentials === undefined) this.credentials = stored;
    }
    return this.credentials;
  }

  /** A sign-out or sign-in during the request takes precedence over its result. */
  private async rotateTokens(credentials: Credentials): Promise<void> {
    const { email, refreshToken, requestId } = credentials;
    try {
      const body = { refreshToken, requestId };
      const { data } = await this.options.http.post<Schemas['SessionTokens']>(
        '/account/session/refresh',
        body,
      );
      if (credentials === this.credentials) await this.saveTokens(email, data);
    } catch (error) {
      if (!isTokenRefused(error)) throw error;
      if (credentials !== this.credentials) return;
      await this.deleteTokens();
      this.onRevoked();
    }
  }
}
