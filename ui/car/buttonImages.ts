import type { ImageRequireSource } from 'react-native';

/** The car draws its own buttons, and takes only images for them. scripts/drawIcons.ts writes these. */
export const BUTTON_IMAGES: Record<'zoomIn' | 'zoomOut' | 'locate' | 'pan', ImageRequireSource> = {
  zoomIn: require('../../assets/car/zoom-in.png'),
  zoomOut: require('../../assets/car/zoom-out.png'),
  locate: require('../../assets/car/locate.png'),
  pan: require('../../assets/car/pan.png'),
};
