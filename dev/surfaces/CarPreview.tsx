import { useEffect, useState } from 'react';
import { Image, Pressable, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { type CarServices, TICK_INTERVAL_MS } from '@/services/car/types';
import type { Services } from '@/services/types';
import { BUTTON_IMAGES } from '@/ui/car/buttonImages';
import { type CarController, openCarScreen } from '@/ui/car/openCarScreen';

const BUTTON_SIZE = 40;
const INSETS = { top: 0, right: BUTTON_SIZE + 8, bottom: 0, left: 0 };

const browserCarServices: CarServices = {
  startTicker(listener) {
    const timer = setInterval(listener, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  async readPosition() {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

/** Stands in for the car's map template: its buttons, its pan gesture and its day and night modes. */
function MapTemplate({ Screen, pan, zoom, locate, setColorScheme }: CarController) {
  const { width, height } = useWindowDimensions();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => void setColorScheme(colorScheme), [setColorScheme, colorScheme]);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) => pan({ x: changeX, y: changeY }));
  const buttons = [
    { label: 'Zoom in', image: BUTTON_IMAGES.zoomIn, onPress: () => zoom(1) },
    { label: 'Zoom out', image: BUTTON_IMAGES.zoomOut, onPress: () => zoom(-1) },
    { label: 'Locate', image: BUTTON_IMAGES.locate, onPress: locate },
  ];
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.screen}>
          <Screen size={{ width, height }} insets={INSETS} />
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {buttons.map(({ label, image, onPress }) => (
          <Pressable key={label} role="button" aria-label={label} onPress={onPress}>
            <Image source={image} style={styles.button} />
          </Pressable>
        ))}
      </View>
    </GestureHandlerRootView>
  );
}

export function CarPreview({ services }: { services: Services }) {
  const [controller, setController] = useState<CarController | null>(null);
  useEffect(() => {
    const opening = openCarScreen(services, browserCarServices);
    void opening.then(setController);
    return () => void opening.then(({ close }) => close());
  }, [services]);
  return controller && <MapTemplate {...controller} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  buttons: { position: 'absolute', right: 8, bottom: 8, gap: 6 },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
});
