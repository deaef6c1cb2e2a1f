import { type ApiFailure, toApiFailure } from '@/services/api/failure';
import type { Schemas } from '@/services/api/types';

import type { AppThunk } from '../store';
import { turnSharingOff } from './sharing';
import type { LinkedAccount, LinkedService } from './slice';
import { createBearerHeaders, linkAccount, unlinkAccount } from './tokens';

const VISIBLE_KEY_LENGTH = 4;

export const STORAGE_FAILURE = { kind: 'unavailable', code: 'secure_storage_failed' } as const;

/** Resolves to null on success. */
type SignInThunk = AppThunk<Promise<ApiFailure | null>>;

function storeAccount(service: LinkedService, account: LinkedAccount, token: string): SignInThunk {
  return (dispatch) =>
    dispatch(linkAccount(service, account, token)).then(
      () => null,
      () => STORAGE_FAILURE,
    );
}

// These are plain thunks, because RTK Query would keep the password and the token in the store.
export function signInToSpotterNetwork(credentials: Schemas['SpotterCredentials']): SignInThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      const request = { method: 'POST', url: '/spotter/sessions', data: credentials };
      const { token, marker, canReport } = (await api.send<Schemas['SpotterSession']>(request)).data;
      const status = canReport ? 'active' : 'restricted';
      return await dispatch(storeAccount('spotter', { label: credentials.username, marker, status }, token));
    } catch (error) {
      return toApiFailure(error);
    }
  };
}

export function signInToDataPlan(key: string): SignInThunk {
  return async (dispatch, _getState, { api }) => {
    try {
      const request = { url: '/data-plan/account', headers: createBearerHeaders(key) };
      const { providerName } = (await api.send<Schemas['DataPlanAccount']>(request)).data;
      const label = `${providerName}, key ending ${key.slice(-VISIBLE_KEY_LENGTH)}`;
      return await dispatch(storeAccount('dataPlan', { label, status: 'active' }, key));
    } catch (error) {
      return toApiFailure(error);
    }
  };
}

export function signOut(service: LinkedService): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (service === 'spotter') await dispatch(turnSharingOff());
    await dispatch(unlinkAccount(service));
  };
}
