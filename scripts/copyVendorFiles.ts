import { cpSync } from 'node:fs';

// The workers in public/ are not bundled, so their libraries are served as files.
for (const fileName of ['libheif-bundle.js', 'LICENSE']) {
  cpSync(`node_modules/libheif-js/libheif-wasm/${fileName}`, `public/vendor/libheif/${fileName}`);
}
cpSync('node_modules/idb-keyval/dist/umd.js', 'public/vendor/idb-keyval.js');
