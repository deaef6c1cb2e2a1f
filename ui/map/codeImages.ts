import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';

/** `bytes` must fill its ArrayBuffer: native Skia ignores `byteOffset`, so pass `slice()`, not `subarray()`. */
function createImage(bytes: Uint8Array, width: number, height: number, colorType: ColorType): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const info = { width, height, colorType, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, data, bytes.length / height);
  data.dispose();
  if (!image) throw new Error(`Skia refused a ${width} x ${height} image of ${bytes.length} bytes`);
  return image;
}

/** One byte for each cell. A shader reads the code as `floor(eval(p).a * 255.0 + 0.5)`. */
export function createCodeImage(codes: Uint8Array, width: number, height: number): SkImage {
  return createImage(codes, width, height, ColorType.Alpha_8);
}

/** One row of RGBA pixels, such as the result of `createColorLookup`. */
export function createLookupImage(rgbaBytes: Uint8Array): SkImage {
  return createImage(rgbaBytes, rgbaBytes.length / 4, 1, ColorType.RGBA_8888);
}

export function createNearestShader(image: SkImage): SkShader {
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
}
