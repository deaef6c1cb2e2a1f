import type { AxiosRequestConfig } from 'axios';

import { toApiFailure } from '../api/failure';
import type { Schemas } from '../api/types';
import { Session, type SessionOptions, SignedOutError } from './Session';

const DEVICE_ID_KEY = 'couplet-device-id';
const MAX_DEVICE_NAME_LENGTH = 60;

type EntitlementResponse = Schemas['EntitlementResponse'];

export type CodePurpose = Schemas['CodeRequest']['purpose'];
export type DeviceDescription = Omit<Schemas['DeviceRegistration'], 'id'>;
export type AccountDevice = Schemas['RegisteredDevice'] & { isCurrent: boolean };

export interface AccountStatus {
  email: string | null;
  /** Null until the server has answered. */
  sharing: EntitlementResponse['sharing'] | 'deviceLimitReached';
  /** The server ended the session: the device was removed, or the password reset. */
  wasRevoked: boolean;
}

export const SIGNED_OUT: AccountStatus = { email: null, sharing: null, wasRevoked: false };

interface AccountOptions extends SessionOptions {
  describeDevice: () => DeviceDescription;
}

/** The optional account that shares a subscription between devices. Pass a rejection to `toApiFailure`. */
export class AccountClient {
  private readonly session: Session;
  private readonly listeners = new Set<(status: AccountStatus) => void>();
  private deviceId: Promise<string> | null = null;

  constructor(private readonly options: AccountOptions) {
    this.session = new Session(options, () => this.announceStatus({ ...SIGNED_OUT, wasRevoked: true }));
  }

  /** Called once secure storage has been read, and after each change. */
  onStatusChange(listener: (status: AccountStatus) => void): () => void {
    this.listeners.add(listener);
    void this.session
      .getEmail()
      .catch(() => null)
      .then((email) => this.listeners.has(listener) && listener({ ...SIGNED_OUT, email }));
    return () => this.listeners.delete(listener);
  }

  async requestCode(email: string, purpose: CodePurpose): Promise<void> {
    await this.options.http.post('/account/codes', { email, purpose });
  }

  /** Creates the account or resets its password, and signs in. */
  redeemCode(purpose: CodePurpose, credentials: Schemas['VerifiedCredentials']): Promise<void> {
    const url = purpose === 'signUp' ? '/account' : '/account/password';
    return this.startSession(credentials.email, { url, data: credentials });
  }

  signIn(email: string, password: string): Promise<void> {
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    return this.startSession(email, { url: '/account/session', headers, data: { email, password } });
  }

  /** Also works offline; the device then keeps its slot until it signs in again or is removed. */
  async signOut(): Promise<void> {
    await this.session.send({ method: 'DELETE', url: '/account/session' }).catch(() => {});
    await this.clearSession();
  }

  async deleteAccount(password: string): Promise<void> {
    await this.session.send({ method: 'POST', url: '/account/deletion', data: { password } });
    await this.clearSession();
  }

  async listDevices(): Promise<AccountDevice[]> {
    const devices = await this.session.send<Schemas['RegisteredDevice'][]>({ url: '/devices' });
    const currentId = await this.getDeviceId();
    return devices.map((device) => ({ ...device, isCurrent: device.id === currentId }));
  }

  async removeDevice(id: string): Promise<void> {
    await this.session.send({ method: 'DELETE', url: `/devices/${id}` }).catch((error: unknown) => {
      if (toApiFailure(error).code !== 'not_found') throw error;
    });
  }

  /** Null, without a request, for a device that has neither a receipt nor an account. */
  async fetchEntitlement(receipts: Schemas['Receipt'][]): Promise<EntitlementResponse | null> {
    const request = { method: 'POST', url: '/entitlement', data: { receipts } };
    try {
      return await this.fetchSharedEntitlement(request);
    } catch (error) {
      if (!(error instanceof SignedOutError)) throw error;
      return receipts.length > 0
        ? (await this.options.http.request<EntitlementResponse>(request)).data
        : null;
    }
  }

  private async fetchSharedEntitlement(request: AxiosRequestConfig): Promise<EntitlementResponse> {
    const email = await this.session.getEmail();
    let response = await this.session.send<EntitlementResponse>(request);
    const needsSlot = response.sharing === 'deviceNotRegistered';
    const hasNewSlot = needsSlot && (await this.registerDevice());
    if (hasNewSlot) response = await this.session.send<EntitlementResponse>(request);
    if (email !== (await this.session.getEmail())) throw new SignedOutError();
    const sharing = needsSlot && !hasNewSlot ? 'deviceLimitReached' : response.sharing;
    this.announceStatus({ email, sharing, wasRevoked: false });
    return response;
  }

  /** False when the account has no free slot. */
  private async registerDevice(): Promise<boolean> {
    const { name, platform } = this.options.describeDevice();
    const shortName = [...name].slice(0, MAX_DEVICE_NAME_LENGTH).join('');
    const data = { id: await this.getDeviceId(), name: shortName, platform };
    try {
      await this.session.send({ method: 'POST', url: '/devices', data });
      return true;
    } catch (error) {
      if (toApiFailure(error).code === 'device_limit_reached') return false;
      throw error;
    }
  }

  private getDeviceId(): Promise<string> {
    const { secureStorage, createUuid } = this.options;
    return (this.deviceId ??= secureStorage.getItem(DEVICE_ID_KEY).then(async (storedId) => {
      const id = storedId ?? createUuid();
      if (!storedId) await secureStorage.setItem(DEVICE_ID_KEY, id);
      return id;
    }));
  }

  private async startSession(email: string, request: AxiosRequestConfig): Promise<void> {
    const { data } = await this.options.http.request<Schemas['SessionTokens']>({
      method: 'POST',
      ...request,
    });
    await this.session.saveTokens(email, data);
    this.announceStatus({ ...SIGNED_OUT, email });
  }

  private async clearSession(): Promise<void> {
    await this.session.deleteTokens();
    this.announceStatus(SIGNED_OUT);
  }

  private announceStatus(status: AccountStatus): void {
    this.listeners.forEach((listener) => listener(status));
  }
}
