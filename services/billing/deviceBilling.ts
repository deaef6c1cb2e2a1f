import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { AccountClient, type DeviceDescription } from '../account/AccountClient';
import { createHttpClient } from '../api/client';
import { deviceSecureStorage } from '../secureStorage';
import type { Billing } from './index';
import type { NativeStore } from './nativeStore';
import { StoreBilling } from './StoreBilling';

export interface BillingServices {
  billing: Billing;
  account: AccountClient;
}

function describeDevice(): DeviceDescription {
  return Platform.OS === 'ios'
    ? { platform: 'ios', name: Constants.deviceName || 'iPhone' }
    : { platform: 'android', name: Constants.deviceName || 'Android device' };
}

/** Create it once in a process: two clients would each rotate the one refresh token. */
export function createDeviceBilling(apiUrl: string): BillingServices {
  const account = new AccountClient({
    http: createHttpClient(apiUrl),
    secureStorage: deviceSecureStorage,
    createUuid: randomUUID,
    describeDevice,
  });
  return { account, billing: new StoreBilling(requireNativeModule<NativeStore>('StoreBilling'), account) };
}
