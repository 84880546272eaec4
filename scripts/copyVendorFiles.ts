import { cpSync } from 'node:fs';

// public/image-worker.js loads the decoder on demand, so it is served as a file and not bundled.
for (const fileName of ['libheif-bundle.js', 'LICENSE']) {
  cpSync(`node_modules/libheif-js/libheif-wasm/${fileName}`, `public/vendor/libheif/${fileName}`);
}
