import type { Services } from '@/services/types';

import type { AppThunk } from '../store';
import { type LinkedAccount, type LinkedService, selectLinkedAccount, setLinkedAccount } from './slice';

const getTokenKey = (service: LinkedService) => `linkedToken.${service}`;

export const createBearerHeaders = (token: string) => ({ Authorization: `Bearer ${token}` });

/** The `Authorization` header of a linked service, or null when no token can be read. */
export async function readLinkedHeaders(
  { secureStorage }: Pick<Services, 'secureStorage'>,
  service: LinkedService,
): Promise<Record<string, string> | null> {
  const token = await secureStorage.getItem(getTokenKey(service)).catch(() => null);
  return token === null ? null : createBearerHeaders(token);
}

export function linkAccount(
  service: LinkedService,
  account: LinkedAccount,
  token: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(getTokenKey(service), token);
    dispatch(setLinkedAccount({ service, account }));
  };
}

export function unlinkAccount(service: LinkedService): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStorage }) => {
    dispatch(setLinkedAccount({ service, account: null }));
    await secureStorage.removeItem(getTokenKey(service));
  };
}

/** Records that the service refused its token, or that the token is missing, as after a device restore. */
export function revokeLinkedAccount(service: LinkedService): AppThunk<Promise<void>> {
  return async (dispatch, getState, { secureStorage }) => {
    const account = selectLinkedAccount(getState(), service);
    if (account) dispatch(setLinkedAccount({ service, account: { ...account, status: 'revoked' } }));
    await secureStorage.removeItem(getTokenKey(service));
  };
}
