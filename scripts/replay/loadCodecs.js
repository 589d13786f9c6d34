import { createRequire } from 'node:module';
import { createCodecs } from '../../src/render/createCodecs.js';

const require = createRequire(import.meta.url);

/** Returns the app's image codecs on Skia's headless build. */
export async function loadCodecs() {
  await require('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  // Skia binds CanvasKit when it is first evaluated, so it is required after loading.
  const headless = require('@shopify/react-native-skia/lib/commonjs/headless');
  return createCodecs({ ...headless, ...headless.getSkiaExports() });
}
