import {
  type AutoImage,
  HybridAutoPlay,
  MapTemplate,
  type RootComponentInitialProps,
  useSafeAreaInsets,
} from '@iternio/react-native-auto-play';
import { useEffect } from 'react';

import type { CarServices } from '@/services/car/types';
import type { Services } from '@/services/types';

import { BUTTON_IMAGES } from './buttonImages';
import { type CarController, openCarScreen } from './openCarScreen';

const createImage = (name: keyof typeof BUTTON_IMAGES): AutoImage => ({
  type: 'asset',
  image: BUTTON_IMAGES[name],
});

function createMapTemplate({ Screen, pan, zoom, locate, setColorScheme }: CarController): MapTemplate {
  function TemplateScreen({ window: { width, height }, colorScheme }: RootComponentInitialProps) {
    useEffect(() => void setColorScheme(colorScheme), [colorScheme]);
    return <Screen size={{ width, height }} insets={useSafeAreaInsets()} />;
  }
  return new MapTemplate({
    component: TemplateScreen,
    // CarPlay keeps only the first two buttons while it pans. Android Auto has no gestures without a pan button.
    mapButtons: [
      { type: 'custom', image: createImage('zoomIn'), onPress: () => zoom(1) },
      { type: 'custom', image: createImage('zoomOut'), onPress: () => zoom(-1) },
      { type: 'custom', image: createImage('locate'), onPress: () => locate() },
      { type: 'pan', image: createImage('pan') },
    ],
    onDidPan: (translation) => pan(translation),
    onDidUpdateZoomGestureWithCenter: (_center, scale) => scale > 0 && zoom(Math.log2(scale)),
    onDoubleClick: () => zoom(1),
    onAppearanceDidChange: setColorScheme,
    onStopNavigation: () => {},
  });
}

/** Shows the car screen whenever CarPlay or Android Auto is connected. */
export function connectAutoPlay(services: Services, car: CarServices): void {
  let connection: Promise<CarController> | null = null;
  function disconnect() {
    void connection?.then((controller) => controller.close());
    connection = null;
  }
  async function connect() {
    disconnect();
    const opening = (connection = openCarScreen(services, car));
    const controller = await opening;
    if (connection === opening) await createMapTemplate(controller).setRootTemplate();
  }
  HybridAutoPlay.addListener('didConnect', () => void connect());
  HybridAutoPlay.addListener('didDisconnect', disconnect);
}
