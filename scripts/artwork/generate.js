// Regenerates the images in assets/. The output is deterministic, and a full run takes minutes.
// Usage: npm run artwork [-- <target>...], where a target is "brand" or a background id.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SHADER_FACTORIES } from './backgrounds/catalog.js';
import { writeBackground } from './backgrounds/writeBackground.js';
import { writeBrandAssets } from './brand/writeBrandAssets.js';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const BACKGROUND_DIRECTORY = path.join(ASSET_DIRECTORY, 'backgrounds');
const ALL_TARGETS = ['brand', ...Object.keys(SHADER_FACTORIES)];

const requestedTargets = process.argv.slice(2);
const unknownTarget = requestedTargets.find((target) => !ALL_TARGETS.includes(target));
if (unknownTarget !== undefined) {
  console.error(`Unknown target "${unknownTarget}". Expected one of: ${ALL_TARGETS.join(', ')}`);
  process.exit(1);
}

await mkdir(BACKGROUND_DIRECTORY, { recursive: true });
for (const target of requestedTargets.length > 0 ? requestedTargets : ALL_TARGETS) {
  console.log(`Rendering ${target}`);
  if (target === 'brand') await writeBrandAssets(ASSET_DIRECTORY);
  else await writeBackground(target, BACKGROUND_DIRECTORY);
}
