import { readFileSync } from 'node:fs';

import { AlphaType, ColorType, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Size } from '@/core/geo/mercator';
import type { Typefaces } from '@/services/typefaces';

export function loadTestTypefaces(): Typefaces {
  const load = (name: string) => {
    const bytes = readFileSync(`node_modules/@expo-google-fonts/figtree/${name}/Figtree_${name}.ttf`);
    return Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(bytes)))!;
  };
  return { regular: load('400Regular'), semibold: load('600SemiBold'), bold: load('700Bold') };
}

/** Draws offscreen and returns a function that gives the unpremultiplied RGBA of a pixel. */
export function renderPixels({ width, height }: Size, draw: (canvas: SkCanvas) => void) {
  const surface = Skia.Surface.Make(width, height)!;
  draw(surface.getCanvas());
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = surface.makeImageSnapshot().readPixels(0, 0, info)!;
  return (x: number, y: number) => {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return Array.from(pixels.subarray(offset, offset + 4));
  };
}
