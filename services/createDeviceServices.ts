import type { BillingServices } from './billing/deviceBilling';
import { createCommonServices } from './createCommonServices';
import { deviceDocuments } from './documents';
import type { FileStore } from './fileCache';
import { deviceLocation } from './location';
import type { Services } from './types';

export function createDeviceServices(
  apiUrl: string,
  billingServices: BillingServices,
  fileStore: FileStore,
): Services {
  return {
    ...createCommonServices(apiUrl, billingServices, fileStore),
    documents: deviceDocuments,
    location: deviceLocation,
  };
}
