import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { LatLon } from '@/core/geo/greatCircle';
import { fromMercator, toMercator } from '@/core/geo/mercator';
import { useAppSelector } from '@/state/hooks';
import { selectCamera, UNITED_STATES_CAMERA } from '@/state/map';
import { COLORS, RADIUS, SHADOW } from '@/theme/tokens';

import { createLabelLayer } from '../basemap/labelLayer';
import { createGroundLayer, createLineLayer } from '../basemap/shapeLayers';
import { createLocationLayer, LOCATION_OBSTACLES } from '../location/locationLayer';
import type { MapLayerFactory } from '../map/mapLayer';
import { type MapHandle, MapView } from '../map/MapView';

const INITIAL_ZOOM = 10;
const PIN_SIZE = 44;
/** The tip of the icon is this far above the bottom of its box. */
const PIN_TIP_OFFSET = PIN_SIZE / 16;

const LAYERS: MapLayerFactory[] = [
  createGroundLayer,
  createLineLayer,
  (context) => createLabelLayer(context, [LOCATION_OBSTACLES]),
  createLocationLayer,
];

interface PinPickerProps {
  /** Read once. Null opens where the home map is. */
  initialPosition: LatLon | null;
  /** Called with the position under the pin whenever the map settles, including the first time. */
  onChange: (position: LatLon) => void;
  style?: StyleProp<ViewStyle>;
}

/** A map that is dragged or tapped under a fixed pin. It fills its parent and sends no request. */
export function PinPicker({ initialPosition, onChange, style }: PinPickerProps) {
  const mapRef = useRef<MapHandle | null>(null);
  const homeCamera = useAppSelector(selectCamera) ?? UNITED_STATES_CAMERA;
  return (
    <View style={[styles.picker, style]}>
      <MapView
        ref={mapRef}
        label="Map with a pin at its center. Drag or tap to move the pin."
        layers={LAYERS}
        initialCamera={initialPosition ? { ...toMercator(initialPosition), zoom: INITIAL_ZOOM } : homeCamera}
        onSettle={(viewport) => onChange(fromMercator(viewport))}
        interceptTap={(center) => {
          mapRef.current?.moveTo({ center });
          return true;
        }}
      />
      <View aria-hidden style={styles.pin}>
        <MapPinIcon size={PIN_SIZE} color={COLORS.dark.accent} weight="fill" />
        <View style={StyleSheet.absoluteFill}>
          <MapPinIcon size={PIN_SIZE} color={COLORS.dark.background} weight="light" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card, boxShadow: SHADOW.inlineMap },
  pin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: PIN_TIP_OFFSET - PIN_SIZE,
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
});
