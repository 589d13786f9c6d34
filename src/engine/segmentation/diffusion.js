import { UNKNOWN } from './cellGrid.js';
import { NO_ARC } from './graph.js';

const SWEEP_COUNT = 6;

/**
 * Smooths one value per region without crossing edges, by Gauss-Seidel sweeps of the random walker
 * with priors (Grady, "Multilabel Random Walker Image Segmentation Using Prior Models", 2005).
 * `fidelity` is the weight of the input value per cell. Only UNKNOWN regions change.
 */
export function diffuseValues({ regions, affinities }, values, fidelity) {
  const { count, kinds, areas } = regions;
  const { firstArcs, nextArcs, arcHeads } = regions.graph;
  const diffused = values.slice();
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep++) {
    for (let rank = 0; rank < count; rank++) {
      const region = sweep & 1 ? count - 1 - rank : rank;
      if (kinds[region] !== UNKNOWN) continue;
      let weightSum = fidelity * areas[region];
      let valueSum = weightSum * values[region];
      for (let arc = firstArcs[region]; arc !== NO_ARC; arc = nextArcs[arc]) {
        const affinity = affinities[arc >> 1];
        weightSum += affinity;
        valueSum += affinity * diffused[arcHeads[arc]];
      }
      diffused[region] = valueSum / weightSum;
    }
  }
  return diffused;
}
