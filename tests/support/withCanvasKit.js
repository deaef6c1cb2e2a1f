const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKitLoaded = initializeCanvasKit();

/** Extends a Jest environment with Skia's WebAssembly build, loaded once for each worker. */
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      this.global.CanvasKit = await canvasKitLoaded;
    }
  };
