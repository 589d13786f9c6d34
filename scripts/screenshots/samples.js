// The sample photos, each with a loop around its subject in pixels of the photo.

import path from 'node:path';
import { interpolatePoints } from '../../e2e/support/touchscreen.js';

const SAMPLE_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/samples');

/** Rounds the corners of a closed polygon with one step of Chaikin's algorithm. */
function cutCorners(points) {
  return points.flatMap((point, index) => {
    const [firstQuarter, , thirdQuarter] = interpolatePoints(
      point,
      points[(index + 1) % points.length],
      4,
    );
    return [firstQuarter, thirdQuarter];
  });
}

/** `outline` has the format of an SVG polygon's points. A repeated point stays a sharp corner. */
function createSample(fileName, size, outline) {
  const corners = outline.split(/\s+/).map((pair) => pair.split(',').map(Number));
  return {
    filePath: path.join(SAMPLE_DIRECTORY, fileName),
    size,
    lasso: cutCorners(cutCorners(corners)),
  };
}

export const COFFEE = createSample(
  'coffee.png',
  { width: 600, height: 400 },
  `184,69 184,69 205,43 240,24 285,17 330,23 368,42 396,72 396,72 408,66 421,69 425,81 417,107
  417,107 444,135 466,170 480,212 477,258 458,306 421,349 368,377 310,389 250,388 192,371 141,341
  101,297 79,247 77,198 89,154 114,115 148,86`,
);

export const CAT = createSample(
  'chelsea.png',
  { width: 451, height: 300 },
  '235,2 340,45 383,150 340,255 235,298 130,255 87,150 130,45',
);
