// The browser preview loads Skia's WebAssembly build from dev/public/.
import { cpSync } from 'node:fs';

for (const name of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(require.resolve(`canvaskit-wasm/bin/full/${name}`), `${__dirname}/../dev/public/${name}`);
}
