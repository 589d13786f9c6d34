// Puts Skia's WebAssembly build where the browser entry serves it from.

import { copyFileSync } from 'node:fs';

copyFileSync(
  new URL(import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.wasm')),
  new URL('public/canvaskit.wasm', import.meta.url),
);
