import type { AccountDevice, AccountStatus } from '@/services/account/AccountClient';
import { toApiFailure } from '@/services/api/failure';
import type { Services } from '@/services/types';

import { api } from '../api';

const toQueryResult = <Data>(request: Promise<Data>) =>
  request.then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toApiFailure(error) }),
  );

export const { useListDevicesQuery, useRemoveDeviceMutation } = api
  .enhanceEndpoints({ addTagTypes: ['Devices'] })
  .injectEndpoints({
    endpoints: (build) => ({
      // The status is the cache key, so the list is read again when this device gets a slot.
      listDevices: build.query<AccountDevice[], AccountStatus>({
        queryFn: (_, { extra }) => toQueryResult((extra as Services).account.listDevices()),
        providesTags: ['Devices'],
        keepUnusedDataFor: 0,
      }),
      removeDevice: build.mutation<null, string>({
        queryFn: (id, { extra }) => toQueryResult(freeDeviceSlot(extra as Services, id)),
        invalidatesTags: ['Devices'],
      }),
    }),
  });

async function freeDeviceSlot({ account, billing }: Services, id: string): Promise<null> {
  await account.removeDevice(id);
  // If this device was waiting for a slot, it takes the free one. A failure is retried by the next refresh.
  await billing.refresh().catch(() => {});
  return null;
}
