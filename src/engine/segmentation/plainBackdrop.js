// Measures that tell subject from background mainly in front of a plain backdrop.

import { CHANNEL_COUNT, getSquaredColorDistance } from './colorSampling.js';
import { NO_ARC } from './graph.js';
import { saturateValue, sumValues, tabulateValues } from './numeric.js';

// Added to luma before comparing hues, which are unstable near black.
const DARK_LUMA = 20;
// Chroma, in color units, at which the backdrop's hue counts half.
const HALF_CHROMA = 40;
// Chroma error, as a fraction of the backdrop's chroma, at which a hue no longer matches.
const MAX_RELATIVE_HUE_ERROR = 0.67;
// A region is half a line at this distance from the color around it, and at this area in cells.
const LINE_CONTRAST = 40;
const LINE_AREA = 8;

/**
 * Returns how well each region matches the mean hue of the known background, from 0 to 1. A shadow
 * on a green screen matches. Nothing matches a gray backdrop.
 */
export function measureHueMatches({ count, areas, colors }, isKnownBackground) {
  const knownArea = sumValues(count, (region) => isKnownBackground[region] * areas[region]);
  const [luma, redGreen, blueYellow] = [0, 1, 2].map(
    (channel) =>
      sumValues(
        count,
        (region) =>
          isKnownBackground[region] * areas[region] * colors[region * CHANNEL_COUNT + channel],
      ) / knownArea,
  );
  const chroma = Math.sqrt(redGreen * redGreen + blueYellow * blueYellow);
  return tabulateValues(count, (region) => {
    const offset = region * CHANNEL_COUNT;
    const shading = (colors[offset] + DARK_LUMA) / (luma + DARK_LUMA);
    const redGreenError = colors[offset + 1] / shading - redGreen;
    const blueYellowError = colors[offset + 2] / shading - blueYellow;
    const error = Math.sqrt(redGreenError * redGreenError + blueYellowError * blueYellowError);
    return Math.max(0, chroma - error / MAX_RELATIVE_HUE_ERROR) / (chroma + HALF_CHROMA);
  });
}

/**
 * Returns how much each region looks like part of a thin line, from 0 to 1. A line and a blurred
 * edge both have blended colors, but only the line differs from the mean of its neighbors.
 */
export function measureLineStrengths({ count, areas, colors, graph, borderLengths }) {
  const { firstArcs, nextArcs, arcHeads } = graph;
  const meanNeighborColor = new Float32Array(CHANNEL_COUNT);
  return tabulateValues(count, (region) => {
    let perimeter = 0;
    for (let arc = firstArcs[region]; arc !== NO_ARC; arc = nextArcs[arc]) {
      perimeter += borderLengths[arc >> 1];
      const fraction = borderLengths[arc >> 1] / perimeter;
      const offset = arcHeads[arc] * CHANNEL_COUNT;
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        meanNeighborColor[channel] +=
          fraction * (colors[offset + channel] - meanNeighborColor[channel]);
      }
    }
    if (perimeter === 0) return 0;
    const squaredContrast = getSquaredColorDistance(colors, region, meanNeighborColor, 0);
    const smallness = 1 - saturateValue(areas[region], LINE_AREA);
    return smallness * saturateValue(squaredContrast, LINE_CONTRAST * LINE_CONTRAST);
  });
}
