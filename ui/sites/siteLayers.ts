import { createSelector } from '@reduxjs/toolkit';
import { Skia } from '@shopify/react-native-skia';
import { selectionAsync } from 'expo-haptics';

import { getNearestWorldCopy, getWorldSize, projectPosition, toMercator } from '@/core/geo/mercator';
import type { Marker } from '@/core/sites/markers';
import { getRangeRing, isTerminalRadar } from '@/core/sites/sites';
import { selectMapStyle } from '@/state/settings';
import { showSite } from '@/state/sites/showSite';
import { type RadarSite, selectDisplayedSites, selectSite, setSite } from '@/state/sites/slice';
import { COLORS, type ColorScheme } from '@/theme/tokens';

import { createStrokePaint } from '../map/drawing';
import type { MapLayer, MapLayerContext, MapLayerFactory } from '../map/mapLayer';
import { createMarkerLayer } from './markerLayer';

const RING_VERTEX_COUNT = 360;
/** Below this zoom a tap on a site also moves the map to it. Above, the user keeps the storm in view. */
const MIN_STORM_ZOOM = 6;

function createNeighborMarker(site: RadarSite, hasSelection: boolean): Marker {
  const { id, lat, lon } = site;
  // Markers cover data: terminal radars show only at city scale, and none shows in the national view
  // once a radar is chosen.
  const zooms = isTerminalRadar(site)
    ? { minZoom: 9, labelMinZoom: 9 }
    : { minZoom: hasSelection ? 4.5 : 0, labelMinZoom: 5.3 };
  return { id, lat, lon, isSelected: false, ...zooms };
}

export const selectSiteMarkers = createSelector(
  [selectDisplayedSites, selectSite],
  (sites, selected): Marker[] => {
    const neighbors = sites
      .filter((site) => site.id !== selected?.id)
      .map((site) => createNeighborMarker(site, selected !== null))
      .sort((first, second) => first.minZoom - second.minZoom);
    if (!selected) return neighbors;
    const { id, lat, lon } = selected;
    return [{ id, lat, lon, isSelected: true, minZoom: 0, labelMinZoom: Infinity }, ...neighbors];
  },
);

export function createSiteMarkerLayer(context: MapLayerContext) {
  const { store } = context;
  return createMarkerLayer(context, selectSiteMarkers, (siteId, { zoom }) => {
    const site = selectDisplayedSites(store.getState()).find(({ id }) => id === siteId);
    void selectionAsync();
    if (site && zoom < MIN_STORM_ZOOM) store.dispatch(showSite(site));
    else store.dispatch(setSite(siteId));
  });
}

export function createRangeRingLayer(): MapLayer<{ site: RadarSite | null; mapStyle: ColorScheme }> {
  return {
    selectInput: (state) => ({ site: selectSite(state), mapStyle: selectMapStyle(state) }),
    draw(canvas, viewport, { site, mapStyle }) {
      if (!site) return;
      // Offsets from the site keep the ring in one piece where the world wraps.
      const [center, origin, worldSize] = [
        projectPosition(viewport, site),
        toMercator(site),
        getWorldSize(viewport.zoom),
      ];
      const points = getRangeRing(site, RING_VERTEX_COUNT)
        .map(toMercator)
        .map(({ x, y }) => ({
          x: center.x + (getNearestWorldCopy(x, origin.x) - origin.x) * worldSize,
          y: center.y + (y - origin.y) * worldSize,
        }));
      const path = Skia.Path.Polygon(points, true);
      const paint = createStrokePaint(`${COLORS[mapStyle].accent}73`, 1);
      canvas.drawPath(path, paint);
      path.dispose();
      paint.dispose();
    },
  };
}

export const siteLayers: MapLayerFactory[] = [createRangeRingLayer, createSiteMarkerLayer];
