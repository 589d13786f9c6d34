// An erased area is not always background: a brush that slips erases a little of the subject. Auto
// therefore labels the regions without the mask first, and uses erased regions as evidence only if
// they contradict that result on a large scale.

import { clamp } from '../../utils/clamp.js';
import { ERASED, getMaskKind, processRows, UNKNOWN } from './cellGrid.js';
import { tabulateValues } from './numeric.js';
import { findLabelComponents } from './regionComponents.js';
import { getKindArea } from './regions.js';

// A connected erased area is deliberate if it covers this fraction of a part of the subject.
const MIN_DELIBERATE_FRACTION = 1 / 3;

/** Returns 1 for each UNKNOWN region of which `mask` erases most cells, and 0 for the others. */
export function* findErasedRegions({ image, mask, grid, regions }) {
  const { width, left, top, cellSize, kinds } = grid;
  const { count, areas, cellRegions } = regions;
  const centerOffset = cellSize >> 1;
  const erasedAreas = new Int32Array(count);
  const getCenterX = (column) => clamp(left + column * cellSize + centerOffset, 0, image.width - 1);
  const centersX = tabulateValues(width, getCenterX, Int32Array);
  yield* processRows(grid, (row) => {
    const rowStart = clamp(top + row * cellSize + centerOffset, 0, image.height - 1) * image.width;
    for (let column = 0, cell = row * width; column < width; column++, cell++) {
      if (kinds[cell] !== UNKNOWN) continue;
      if (getMaskKind(mask[rowStart + centersX[column]]) === ERASED)
        erasedAreas[cellRegions[cell]]++;
    }
  });
  return tabulateValues(count, (region) => erasedAreas[region] > areas[region] / 2, Uint8Array);
}

/**
 * Returns a copy of `regions` in which the `isErased` regions are ERASED, except for small areas
 * inside the subject of `labels`. Returns null if no part of that subject was erased deliberately.
 */
export function markErasedBackground(regions, labels, isErased) {
  const { count } = regions;
  const isErasedSubject = tabulateValues(
    count,
    (region) => labels[region] & isErased[region],
    Uint8Array,
  );
  if (!isErasedSubject.includes(1)) return null;
  const subjectParts = findLabelComponents(regions, labels);
  const erasedParts = findLabelComponents(regions, isErasedSubject);
  const getPartArea = ({ roots, componentAreas }, region) => componentAreas[roots[region]];
  const isDeliberate = (region) =>
    isErasedSubject[region] &&
    getPartArea(erasedParts, region) >= MIN_DELIBERATE_FRACTION * getPartArea(subjectParts, region);
  if (!labels.some((_, region) => isDeliberate(region))) return null;

  const isBackground = (region) => (labels[region] ? isDeliberate(region) : isErased[region]);
  const kinds = regions.kinds.map((kind, region) => (isBackground(region) ? ERASED : kind));
  const unknownArea = getKindArea({ ...regions, kinds }, UNKNOWN);
  return { ...regions, kinds, unknownArea };
}
