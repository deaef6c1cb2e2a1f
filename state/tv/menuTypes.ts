import type { UnknownAction } from '@reduxjs/toolkit';

import type { Alert } from '../alerts/types';
import type { AppThunk } from '../store';
import type { TvMenuRoute } from './slice';

interface ItemText {
  id: string;
  title: string;
  subtitle?: string;
}

/** A `choice` closes the menus, a `toggle` leaves them open, and a `link` opens another menu. */
export type TvMenuItem = ItemText &
  (
    | { kind: 'choice'; isSelected: boolean; action: UnknownAction | AppThunk; alert?: Alert }
    | { kind: 'toggle'; isSelected: boolean; action: UnknownAction }
    | { kind: 'link'; route: TvMenuRoute }
  );

export interface TvMenu {
  title: string;
  /** Says why the list is empty or may be incomplete. */
  notice?: string | null;
  items: TvMenuItem[];
}
