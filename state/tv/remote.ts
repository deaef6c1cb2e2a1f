import { togglePlayback } from '../radar/playback';
import { selectSite } from '../sites/slice';
import type { AppThunk, RootState } from '../store';
import { panTvMap, zoomTvMap } from './camera';
import { selectMenu, selectVisibleMenu } from './menus';
import type { TvMenuItem } from './menuTypes';
import {
  closeMenus,
  focusMenuItem,
  focusToolbarButton,
  popMenu,
  pushMenu,
  setTvMode,
  type TvMenuRoute,
} from './slice';

export type RemoteKey = keyof typeof DIRECTIONS | 'select' | 'back' | 'playPause';

const DIRECTIONS = {
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};
/** The rows that a menu shows at once. Left and right move by this many. */
export const MENU_PAGE_SIZE = 7;
export const TOOLBAR_BUTTONS = [
  'play',
  'sites',
  'products',
  'layers',
  'warnings',
  'pan',
  'zoomOut',
  'zoomIn',
] as const;
export type ToolbarButton = (typeof TOOLBAR_BUTTONS)[number];

const clampIndex = (index: number, itemCount: number) => Math.max(0, Math.min(itemCount - 1, index));

/** The focus starts on the current choice. */
export function openMenu(route: TvMenuRoute): AppThunk {
  return (dispatch, getState) => {
    const { items } = selectMenu(getState(), route);
    const focusedItem = items.find((item) => item.kind === 'choice' && item.isSelected) ?? items[0];
    dispatch(pushMenu({ route, focusedId: focusedItem?.id ?? null }));
  };
}

function activateMenuItem(item: TvMenuItem): AppThunk {
  return (dispatch) => {
    if (item.kind === 'link') return dispatch(openMenu(item.route));
    dispatch(item.action);
    if (item.kind === 'choice') dispatch(closeMenus());
  };
}

function activateToolbarButton(button: ToolbarButton): AppThunk {
  return (dispatch) => {
    if (button === 'play') dispatch(togglePlayback());
    else if (button === 'pan') dispatch(setTvMode('panning'));
    else if (button === 'zoomIn' || button === 'zoomOut') dispatch(zoomTvMap(button === 'zoomIn' ? 1 : -1));
    else dispatch(openMenu({ name: button }));
  };
}

/** While this is false, Back leaves the app, as both platforms require of a first screen. */
export function selectIsBackHandled(state: RootState): boolean {
  const { menus, mode } = state.tv;
  if (!selectSite(state)) return menus.length > 1;
  return menus.length > 0 || mode !== 'hidden';
}

export function pressRemoteKey(key: RemoteKey): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { mode, toolbarIndex } = state.tv;
    const menu = selectVisibleMenu(state);
    if (key === 'playPause') {
      dispatch(togglePlayback());
    } else if (key === 'back') {
      if (!selectIsBackHandled(state)) return;
      dispatch(menu ? popMenu() : setTvMode(mode === 'panning' ? 'toolbar' : 'hidden'));
    } else if (menu) {
      const step = key === 'select' ? 0 : DIRECTIONS[key].y + DIRECTIONS[key].x * MENU_PAGE_SIZE;
      const item = menu.items[clampIndex(menu.focusedIndex + step, menu.items.length)];
      if (item) dispatch(key === 'select' ? activateMenuItem(item) : focusMenuItem(item.id));
    } else if (mode === 'panning' && key !== 'select') {
      dispatch(panTvMap(DIRECTIONS[key]));
    } else if (mode !== 'toolbar') {
      dispatch(setTvMode('toolbar'));
    } else if (key === 'select') {
      dispatch(activateToolbarButton(TOOLBAR_BUTTONS[toolbarIndex] ?? 'play'));
    } else {
      dispatch(focusToolbarButton(clampIndex(toolbarIndex + DIRECTIONS[key].x, TOOLBAR_BUTTONS.length)));
    }
  };
}
