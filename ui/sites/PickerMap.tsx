import { useMemo } from 'react';

import type { LatLon } from '@/core/geo/greatCircle';
import { toMercator } from '@/core/geo/mercator';
import type { Marker } from '@/core/sites/markers';
import type { PickerItem } from '@/core/sites/search';
import { UNITED_STATES_CAMERA } from '@/state/map';

import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { createLocationLayer, LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerFactory } from '../map/mapLayer';
import { MapView } from '../map/MapView';
import { createMarkerLayer, createMarkerObstacles } from './markerLayer';

const REGION_ZOOM = 5.2;
const LABEL_MIN_ZOOM = 4.3;
const MINOR_LABEL_MIN_ZOOM = 6;

interface PickerMapProps<Item> {
  label: string;
  items: readonly Item[];
  selectedId: string | null;
  /** Where the map opens; null shows the United States. */
  center: LatLon | null;
  onSelect: (item: Item) => void;
}

function createMarkers(items: readonly PickerItem[], selectedId: string | null): Marker[] {
  return items
    .map(({ id, lat, lon, isMinor }) => {
      const isSelected = id === selectedId;
      const labelMinZoom = isMinor ? MINOR_LABEL_MIN_ZOOM : LABEL_MIN_ZOOM;
      return { id, lat, lon, isSelected, minZoom: 0, labelMinZoom: isSelected ? 0 : labelMinZoom };
    })
    .sort((first, second) => first.labelMinZoom - second.labelMinZoom);
}

export function PickerMap<Item extends PickerItem>({
  label,
  items,
  selectedId,
  center,
  onSelect,
}: PickerMapProps<Item>) {
  const layers = useMemo((): MapLayerFactory[] => {
    const markers = createMarkers(items, selectedId);
    const selectMarkers = () => markers;
    const selectItem = (id: string) => {
      const item = items.find((candidate) => candidate.id === id);
      if (item) onSelect(item);
    };
    return [
      createGroundLayer,
      createLineLayer,
      (context) =>
        createLabelLayer(context, [createMarkerObstacles(context, selectMarkers), LOCATION_OBSTACLES]),
      createLocationLayer,
      (context) => createMarkerLayer(context, selectMarkers, selectItem),
    ];
  }, [items, selectedId, onSelect]);
  const camera = center ? { ...toMercator(center), zoom: REGION_ZOOM } : UNITED_STATES_CAMERA;
  return <MapView label={label} layers={layers} initialCamera={camera} />;
}
