import type { ComponentType } from 'react';
import { Provider } from 'react-redux';

import type { Insets } from '@/core/geo/camera';
import type { Point, Size } from '@/core/geo/mercator';
import type { CarServices } from '@/services/car/types';
import type { Services } from '@/services/types';
import { locateCar, panCarMap } from '@/state/car/camera';
import { startCarSession } from '@/state/car/session';
import { changeCarZoom } from '@/state/car/slice';
import { updateSettings } from '@/state/settings';
import { combineSubscriptions, type Unsubscribe } from '@/state/subscriptions';
import type { ColorScheme } from '@/theme/tokens';

import { startFrameCache } from '../radar/FrameCache';
import { createOffscreenContext } from '../snapshot/drawLayers';
import { CarScreen } from './CarScreen';

/** What a map template shows and calls. */
export interface CarController {
  Screen: ComponentType<{ size: Size; insets: Insets }>;
  /** `translation` is how far the map moves, in points. */
  pan(translation: Point): void;
  zoom(zoomChange: number): void;
  locate(): void;
  setColorScheme(colorScheme: ColorScheme): void;
  close: Unsubscribe;
}

/** Starts one drive. It needs neither the phone's screens nor its store. */
export async function openCarScreen(phoneServices: Services, car: CarServices): Promise<CarController> {
  const typefaces = await phoneServices.loadTypefaces();
  const { store, services, stop } = await startCarSession(phoneServices, car);
  const close = combineSubscriptions(startFrameCache(store, services), stop);
  const context = await createOffscreenContext({ store, services, typefaces });
  return {
    Screen: (props) => (
      <Provider store={store}>
        <CarScreen context={context} {...props} />
      </Provider>
    ),
    pan: (translation) => store.dispatch(panCarMap(translation)),
    zoom: (zoomChange) => store.dispatch(changeCarZoom(zoomChange)),
    locate: () => store.dispatch(locateCar()),
    setColorScheme: (mapStyle) => store.dispatch(updateSettings({ mapStyle })),
    close,
  };
}
