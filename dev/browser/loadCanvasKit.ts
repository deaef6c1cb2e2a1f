declare const CanvasKitInit: (options: { locateFile: (name: string) => string }) => Promise<unknown>;

export async function loadCanvasKit(): Promise<void> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit({ locateFile: (name) => `/${name}` }) });
}
