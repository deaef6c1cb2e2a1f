import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAreaPositions } from '@/core/text/areas';
import { UNITED_STATES_CAMERA } from '@/state/map';
import { selectMapStyle } from '@/state/settings';
import { type ColorScheme, RADIUS, SHADOW } from '@/theme/tokens';

import { createLabelLayer } from '../../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../../basemap/shapeLayers';
import { createLocationLayer, LOCATION_OBSTACLES } from '../../location/locationLayer';
import type { MapLayer, MapLayerFactory } from '../../map/mapLayer';
import { type MapHandle, MapView } from '../../map/MapView';
import { type ColoredArea, drawRiskFills, drawRiskOutlines } from '../areaDrawing';

const MAP_HEIGHT = 230;
const INSETS = { top: 30, right: 30, bottom: 30, left: 30 };

function createAreaLayer(areas: ColoredArea[]): MapLayer<ColorScheme> {
  return {
    selectInput: selectMapStyle,
    draw(canvas, viewport, mapStyle) {
      drawRiskFills(canvas, viewport, areas, mapStyle);
      drawRiskOutlines(canvas, viewport, areas);
    },
  };
}

/** A fixed map that fits `areas`, which must keep their identity. A drag on it scrolls the page. */
export function AreaMap({ areas, label }: { areas: ColoredArea[]; label: string }) {
  const layers = useMemo(
    (): MapLayerFactory[] => [
      createGroundLayer,
      createLineLayer,
      () => createAreaLayer(areas),
      (context) => createLabelLayer(context, [LOCATION_OBSTACLES]),
      createLocationLayer,
    ],
    [areas],
  );
  const fitAreas = useCallback(
    (map: MapHandle | null) => {
      const positions = areas.flatMap(({ area }) => getAreaPositions(area));
      if (positions.length > 0) map?.moveTo({ positions }, INSETS);
    },
    [areas],
  );
  return (
    <View style={styles.frame}>
      <MapView ref={fitAreas} label={label} layers={layers} initialCamera={UNITED_STATES_CAMERA} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.inlineMap,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
