import { UNKNOWN } from './cellGrid.js';
import { ENTRIES_PER_REGION } from './colorPalette.js';
import { getLogRatio, sumValues, tabulateValues } from './numeric.js';

// Likelihood of a color that a class has not shown. It bounds the log ratio.
const MIN_LIKELIHOOD = 0.0005;
// Area added to each histogram's total, as a fraction of the unknown area.
const PRIOR_AREA_FRACTION = 0.002;

/** Assigns every region to a single histogram. */
export function createGlobalLayout({ count }) {
  const weights = new Float32Array(count).fill(1);
  return { histogramCount: 1, slotsPerRegion: 1, histograms: new Int32Array(count), weights };
}

/** Assigns each region bilinearly to four histograms of a lattice with `spacing` cells between. */
export function createLocalLayout({ count, centersX, centersY, gridSize }, spacing) {
  const columnCount = Math.floor(gridSize.width / spacing) + 2;
  const rowCount = Math.floor(gridSize.height / spacing) + 2;
  const histograms = new Int32Array(4 * count);
  const weights = new Float32Array(4 * count);
  for (let slot = 0; slot < 4 * count; slot++) {
    const x = centersX[slot >> 2] / spacing;
    const y = centersY[slot >> 2] / spacing;
    const columnOffset = slot & 1;
    const rowOffset = (slot >> 1) & 1;
    histograms[slot] = ((y | 0) + rowOffset) * columnCount + (x | 0) + columnOffset;
    weights[slot] = (columnOffset ? x % 1 : 1 - (x % 1)) * (rowOffset ? y % 1 : 1 - (y % 1));
  }
  return { histogramCount: columnCount * rowCount, slotsPerRegion: 4, histograms, weights };
}

/**
 * Fits palette histograms of subject and background to the regions' subject `probabilities`.
 * Returns each region's log likelihood ratio, without its own contribution, and `separation`: one
 * minus the Bhattacharyya coefficient of the layout's first pair of histograms.
 */
export function compareColorLikelihoods({ regions, palette, layout, probabilities }) {
  const { count, kinds, areas } = regions;
  const { size, entries, weights: entryWeights } = palette;
  const { slotsPerRegion, histograms, weights } = layout;
  const { subjectBins, backgroundBins, subjectTotals, backgroundTotals } = fillHistograms({
    regions,
    palette,
    layout,
    probabilities,
  });

  const logRatios = tabulateValues(count, (region) => {
    if (kinds[region] !== UNKNOWN) return 0;
    const subjectArea = areas[region] * probabilities[region];
    const backgroundArea = areas[region] - subjectArea;
    const firstEntry = region * ENTRIES_PER_REGION;
    let subject = MIN_LIKELIHOOD;
    let background = MIN_LIKELIHOOD;
    for (let slot = region * slotsPerRegion; slot < (region + 1) * slotsPerRegion; slot++) {
      const histogram = histograms[slot];
      let subjectSum = 0;
      let backgroundSum = 0;
      for (let entry = firstEntry; entry < firstEntry + ENTRIES_PER_REGION; entry++) {
        const bin = histogram * size + entries[entry];
        const weight = weights[slot] * entryWeights[entry];
        subjectSum += weight * (subjectBins[bin] - weight * subjectArea);
        backgroundSum += weight * (backgroundBins[bin] - weight * backgroundArea);
      }
      subject += subjectSum / subjectTotals[histogram];
      background += backgroundSum / backgroundTotals[histogram];
    }
    return getLogRatio(subject, background);
  });
  const overlap = sumValues(size, (bin) => Math.sqrt(subjectBins[bin] * backgroundBins[bin]));
  return { logRatios, separation: 1 - overlap / Math.sqrt(subjectTotals[0] * backgroundTotals[0]) };
}

function fillHistograms({ regions, palette, layout, probabilities }) {
  const { count, areas, unknownArea } = regions;
  const { size, entries, weights: entryWeights } = palette;
  const { histogramCount, slotsPerRegion, histograms, weights } = layout;
  const subjectBins = new Float64Array(histogramCount * size);
  const backgroundBins = subjectBins.slice();
  const subjectTotals = new Float64Array(histogramCount).fill(PRIOR_AREA_FRACTION * unknownArea);
  const backgroundTotals = subjectTotals.slice();
  for (let slot = 0; slot < count * slotsPerRegion; slot++) {
    const region = (slot / slotsPerRegion) | 0;
    const histogram = histograms[slot];
    const area = weights[slot] * areas[region];
    const subjectArea = area * probabilities[region];
    const backgroundArea = area - subjectArea;
    subjectTotals[histogram] += subjectArea;
    backgroundTotals[histogram] += backgroundArea;
    const endEntry = (region + 1) * ENTRIES_PER_REGION;
    for (let entry = region * ENTRIES_PER_REGION; entry < endEntry; entry++) {
      const bin = histogram * size + entries[entry];
      subjectBins[bin] += entryWeights[entry] * subjectArea;
      backgroundBins[bin] += entryWeights[entry] * backgroundArea;
    }
  }
  return { subjectBins, backgroundBins, subjectTotals, backgroundTotals };
}
