import type { Page } from '@playwright/test';

interface RadarProbe {
  /** When the bundle and Skia's WebAssembly had loaded, on the page's performance clock. */
  bundleLoadedMs: number;
  /** When the frame after the one that drew the first sweep began. */
  firstFrameMs: number | null;
  decodeCount: number;
  /** Of the sweep images that have not been disposed. */
  imageByteCount: number;
}

declare global {
  var radarProbe: RadarProbe;
}

/** Observes the sweep images that the app hands to CanvasKit. Call it before `app.launch`. */
export async function installRadarProbe(page: Page): Promise<() => Promise<RadarProbe>> {
  await page.addInitScript(() => {
    const MIN_SWEEP_ROW_COUNT = 300;
    const probe: RadarProbe = { bundleLoadedMs: 0, firstFrameMs: null, decodeCount: 0, imageByteCount: 0 };
    const markFirstFrame = () => (probe.firstFrameMs ??= performance.now());
    globalThis.radarProbe = probe;

    function observeImages(canvasKit: {
      MakeImage(info: { height: number }, bytes: Uint8Array, stride: number): any;
    }) {
      const makeImage = canvasKit.MakeImage.bind(canvasKit);
      canvasKit.MakeImage = (info, bytes, stride) => {
        const image = makeImage(info, bytes, stride);
        if (info.height < MIN_SWEEP_ROW_COUNT) return image;
        const [byteCount, deleteImage] = [bytes.length, image.delete.bind(image)];
        const makeShader = image.makeShaderOptions.bind(image);
        probe.decodeCount += 1;
        probe.imageByteCount += byteCount;
        image.delete = () => {
          probe.imageByteCount -= byteCount;
          deleteImage();
        };
        image.makeShaderOptions = (...options: unknown[]) => {
          requestAnimationFrame(() => requestAnimationFrame(markFirstFrame));
          return makeShader(...options);
        };
        return image;
      };
    }

    Object.defineProperty(globalThis, 'CanvasKit', {
      configurable: true,
      set(canvasKit) {
        probe.bundleLoadedMs = performance.now();
        observeImages(canvasKit);
        Object.defineProperty(globalThis, 'CanvasKit', { value: canvasKit });
      },
    });
  });
  return () => page.evaluate(() => globalThis.radarProbe);
}
