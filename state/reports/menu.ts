import { DAY_MS } from '@/core/time';
import type { Services } from '@/services/types';

import { api } from '../api';
import { selectNow } from '../device';
import type { AppStore, RootState } from '../store';
import { pollQuery, type Unsubscribe } from '../subscriptions';
import { selectCrowdMenu, setCrowdMenu } from './slice';
import type { CrowdMenu } from './types';

const menuApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCrowdMenu: build.query<CrowdMenu, void>({
      query: () => ({ url: '/reports/menu' }),
      async onQueryStarted(_, { dispatch, extra, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(setCrowdMenu({ ...result.data, fetchedAtMs: (extra as Services).getTime() }));
      },
    }),
  }),
});

export const { useGetCrowdMenuQuery } = menuApi;

function selectIsMenuCurrent(state: RootState): boolean {
  const menu = selectCrowdMenu(state);
  return menu !== null && selectNow(state) - menu.fetchedAtMs < DAY_MS;
}

/** Fetches the menu ahead of need, because the first report may be written offline. */
export function startMenuRefresh(store: AppStore): Unsubscribe {
  return pollQuery(store, menuApi.endpoints.getCrowdMenu, (state) =>
    selectIsMenuCurrent(state) ? null : undefined,
  );
}
