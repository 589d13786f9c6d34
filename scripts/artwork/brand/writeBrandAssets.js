import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { EMPTY_STATE_PALETTES, renderEmptyState } from './emptyState.js';
import { ICONS, renderIcon } from './icons.js';

/** Writes the PNG files that derive from mark.svg in `assetDirectory`. */
export async function writeBrandAssets(assetDirectory) {
  const markSvg = await readFile(path.join(assetDirectory, 'mark.svg'), 'utf8');
  const writePng = (name, image) =>
    image.png({ compressionLevel: 9 }).toFile(path.join(assetDirectory, `${name}.png`));

  for (const [name, options] of Object.entries(ICONS)) {
    await writePng(name, renderIcon(markSvg, options));
  }
  for (const [scheme, palette] of Object.entries(EMPTY_STATE_PALETTES)) {
    await writePng(`empty-state-${scheme}`, renderEmptyState(markSvg, palette));
  }
}
