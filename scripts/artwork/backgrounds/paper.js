// Cream paper, crumpled and flattened again, under raking light.

import { createGradient } from '../shading/color.js';
import { createFractalNoise, createRandom } from '../shading/noise.js';

const FACET_LAYERS = [
  { cellCount: 3, contrast: 0.15 },
  { cellCount: 6, contrast: 0.12 },
  { cellCount: 13, contrast: 0.08 },
  { cellCount: 29, contrast: 0.04 },
];

// Cells outside the image, so that each lookup has all of its neighbors.
const GRID_MARGIN = 3;
const SEARCH_RADIUS = 2;

function createPyramid(getRandom) {
  const rotation = getRandom(0, 2 * Math.PI);
  const faces = [0, 1, 2, 3].map((index) => {
    const angle = rotation + (index * Math.PI) / 2 + getRandom(-0.4, 0.4);
    const steepness = index % 2 ? getRandom(0.5, 0.7) : getRandom(0.9, 1.4);
    return { slopeX: steepness * Math.cos(angle), slopeY: steepness * Math.sin(angle) };
  });
  return { x: getRandom(0, 1), y: getRandom(0, 1), faces };
}

/**
 * Returns the light on the lower envelope of randomly placed inverted pyramids. Like creased paper,
 * that surface is continuous and consists of flat facets.
 */
function createFacetSampler(cellCount, getRandom) {
  const gridSide = cellCount + 2 * GRID_MARGIN;
  const pyramids = Array.from({ length: gridSide * gridSide }, () => createPyramid(getRandom));

  return (x, y) => {
    const gridX = x * cellCount + GRID_MARGIN;
    const gridY = y * cellCount + GRID_MARGIN;
    let minHeight = Infinity;
    let light = 0;
    for (let row = Math.floor(gridY) - SEARCH_RADIUS; row <= gridY + SEARCH_RADIUS; row++) {
      for (
        let column = Math.floor(gridX) - SEARCH_RADIUS;
        column <= gridX + SEARCH_RADIUS;
        column++
      ) {
        const pyramid = pyramids[row * gridSide + column];
        const { face, height } = findFace(pyramid, gridX - column, gridY - row);
        if (height < minHeight) {
          minHeight = height;
          light = (0.6 * face.slopeX + 0.8 * face.slopeY) * (0.25 + 1.6 * height);
        }
      }
    }
    return light;
  };
}

/** Returns the face of `pyramid` above (x, y), in cell coordinates, and its height there. */
function findFace(pyramid, x, y) {
  let face = null;
  let height = -Infinity;
  for (const candidate of pyramid.faces) {
    const planeHeight = candidate.slopeX * (x - pyramid.x) + candidate.slopeY * (y - pyramid.y);
    if (planeHeight > height) {
      face = candidate;
      height = planeHeight;
    }
  }
  return { face, height };
}

export function createPaperShader() {
  const sampleNoise = createFractalNoise('paper');
  const getRandom = createRandom('paper');
  const sampleGradient = createGradient(['#C4BBAC', '#E0D9CC', '#F2EDE3', '#FDFBF5']);
  const layers = FACET_LAYERS.map(({ cellCount, contrast }) => ({
    sampleFacets: createFacetSampler(cellCount, getRandom),
    contrast,
  }));

  return (x, y) => {
    const warpedX = x + 0.003 * sampleNoise(x * 6 + 50, y * 6, 6, 0.55);
    const warpedY = y + 0.003 * sampleNoise(x * 6, y * 6 + 50, 6, 0.55);
    let light = 0.68 - 0.06 * (x + y) + 0.018 * sampleNoise(x * 160, y * 160, 2, 0.9);
    for (const { sampleFacets, contrast } of layers) {
      light += contrast * sampleFacets(warpedX, warpedY);
    }
    return sampleGradient(light);
  };
}
