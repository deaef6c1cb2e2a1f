import { createSelector } from '@reduxjs/toolkit';

import { formatAlertTime } from '@/core/alerts/times';
import { describeLayerStatus } from '@/core/layers/status';
import { formatTilt, getProductGroups, PRODUCTS } from '@/core/radar/products';

import { zoomToAlert } from '../alerts/zoom';
import { selectNow } from '../device';
import { type LayerId, selectIsLayerActive, setLayerEnabled } from '../layers';
import { radarApi } from '../radar/api';
import { selectProductListParams } from '../radar/productList';
import { selectProductCode, selectTilt } from '../radar/selectors';
import { setProduct, setTilt } from '../radar/slice';
import { selectSettings, selectTimeDisplay, type Settings, updateSettings } from '../settings';
import type { RootState } from '../store';
import { selectTrackStatus } from '../tracks/selectors';
import type { TvMenu, TvMenuItem } from './menuTypes';
import { selectRegionMenu, selectSiteMenu } from './siteMenus';
import type { TvMenuRoute } from './slice';
import { selectTvAlerts, selectTvWarningNotice } from './warnings';

function selectProducts(state: RootState) {
  const params = selectProductListParams(state);
  return params ? radarApi.endpoints.getProducts.select(params)(state).data : undefined;
}

function selectProductMenu(state: RootState): TvMenu {
  const tilt = selectTilt(state);
  const tiltItems: TvMenuItem[] =
    tilt === null
      ? []
      : [{ kind: 'link', id: 'tilt', title: 'Tilt', subtitle: formatTilt(tilt), route: { name: 'tilts' } }];
  const productItems = getProductGroups(selectProducts(state)?.map(({ code }) => code))
    .flatMap(({ codes }) => codes)
    .map((code): TvMenuItem => ({
      kind: 'choice',
      id: code,
      title: PRODUCTS[code].name,
      subtitle: PRODUCTS[code].explanation,
      isSelected: code === selectProductCode(state),
      action: setProduct(code),
    }));
  return { title: 'Products', items: [...tiltItems, ...productItems] };
}

function selectTiltMenu(state: RootState): TvMenu {
  const tilts = selectProducts(state)?.find(({ code }) => code === selectProductCode(state))?.tilts ?? [];
  return {
    title: 'Tilt',
    notice: tilts.length === 0 ? 'Tilts are unavailable' : null,
    items: tilts.map((tilt, index) => ({
      kind: 'choice',
      id: String(tilt),
      title: formatTilt(tilt),
      isSelected: tilt === selectTilt(state),
      action: setTilt(index === 0 ? null : tilt),
    })),
  };
}

function selectLayerMenu(state: RootState): TvMenu {
  const { smoothing, mapStyle, units, timeDisplay } = selectSettings(state);
  const createLayerItem = (id: LayerId, title: string, subtitle: string): TvMenuItem => {
    const isSelected = selectIsLayerActive(state, id);
    return {
      kind: 'toggle',
      id,
      title,
      subtitle,
      isSelected,
      action: setLayerEnabled({ id, isEnabled: !isSelected }),
    };
  };
  const createSettingItem = (title: string, isSelected: boolean, change: Partial<Settings>): TvMenuItem => ({
    kind: 'toggle',
    id: title,
    title,
    isSelected,
    action: updateSettings(change),
  });
  const trackText = selectIsLayerActive(state, 'tracks')
    ? describeLayerStatus(selectTrackStatus(state), selectNow(state), timeDisplay)
    : 'Where each cell is heading';
  const [isLight, isMetric, isUtc] = [mapStyle === 'light', units === 'metric', timeDisplay === 'utc'];
  return {
    title: 'Layers',
    items: [
      createLayerItem('warnings', 'Warnings', 'Bold outlines'),
      createLayerItem('watches', 'Watches', 'Thin outlines'),
      createLayerItem('tracks', 'Storm tracks', trackText),
      createSettingItem('Smooth radar', smoothing, { smoothing: !smoothing }),
      createSettingItem('Light map', isLight, { mapStyle: isLight ? 'dark' : 'light' }),
      createSettingItem('Metric units', isMetric, { units: isMetric ? 'imperial' : 'metric' }),
      createSettingItem('Times in UTC', isUtc, { timeDisplay: isUtc ? 'local' : 'utc' }),
    ],
  };
}

function selectWarningMenu(state: RootState): TvMenu {
  return {
    title: 'Warnings and watches',
    notice: selectTvWarningNotice(state),
    items: selectTvAlerts(state).map((alert) => ({
      kind: 'choice',
      id: alert.id,
      title: alert.title,
      subtitle: `Until ${formatAlertTime(alert.expires, selectNow(state), selectTimeDisplay(state))} · ${alert.areaNames || alert.office}`,
      isSelected: false,
      alert,
      action: alert.polygon.length > 0 ? zoomToAlert(alert) : () => {},
    })),
  };
}

const MENU_SELECTORS = {
  sites: selectSiteMenu,
  products: selectProductMenu,
  tilts: selectTiltMenu,
  layers: selectLayerMenu,
  warnings: selectWarningMenu,
};

export const selectMenu = (state: RootState, route: TvMenuRoute): TvMenu =>
  route.name === 'region' ? selectRegionMenu(state, route.regionName) : MENU_SELECTORS[route.name](state);

export const selectVisibleMenu = createSelector(
  [(state: RootState) => state],
  (state): (TvMenu & { focusedIndex: number }) | null => {
    const openMenu = state.tv.menus.at(-1);
    if (!openMenu) return null;
    const menu = selectMenu(state, openMenu.route);
    return {
      ...menu,
      focusedIndex: Math.max(
        0,
        menu.items.findIndex(({ id }) => id === openMenu.focusedId),
      ),
    };
  },
  { devModeChecks: { identityFunctionCheck: 'never' } },
);
