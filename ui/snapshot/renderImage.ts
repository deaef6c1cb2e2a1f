import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/core/geo/mercator';

export interface ImageSpecification extends Size {
  /** Pixels per point. */
  scale: number;
  /** Draws on the GPU, which iOS forbids while the app is in the background. */
  isAccelerated?: boolean;
}

/** Runs `draw`, in points, on an offscreen surface and returns the result of `encode`. It needs no view. */
export function renderImage<Encoded>(
  { width, height, scale, isAccelerated }: ImageSpecification,
  draw: (canvas: SkCanvas) => void,
  encode: (image: SkImage) => Encoded,
): Encoded {
  const [widthPx, heightPx] = [Math.round(width * scale), Math.round(height * scale)];
  const surface = isAccelerated
    ? Skia.Surface.MakeOffscreen(widthPx, heightPx)
    : Skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Cannot allocate a surface of ${widthPx} x ${heightPx} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('#00000000'));
    canvas.scale(scale, scale);
    draw(canvas);
    surface.flush();
    const image = surface.makeImageSnapshot();
    const encoded = encode(image);
    image.dispose();
    return encoded;
  } finally {
    surface.dispose();
  }
}
