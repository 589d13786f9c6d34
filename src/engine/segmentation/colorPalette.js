import { processInSlices } from '../slices.js';
import { CHANNEL_COUNT, getSquaredColorDistance } from './colorSampling.js';
import { saturateValue, tabulateValues } from './numeric.js';

export const ENTRIES_PER_REGION = 3;

// Squared color distance below which two palette entries count as equally near.
const MIN_SQUARED_DISTANCE = 16;
const TEXTURE_LEVEL_COUNT = 16;
const REGIONS_PER_SLICE = 500;

/**
 * Quantizes the region colors to at most `size` entries by splitting the cluster of largest
 * variance (Orchard and Bouman, "Color Quantization of Images", 1991). Returns each region's
 * ENTRIES_PER_REGION nearest palette `entries` and their `weights`, which sum to 1.
 */
export function* assignPaletteEntries({ count, colors }, size) {
  const palette = createPalette(colors, count, size);
  yield;
  const entries = new Int32Array(count * ENTRIES_PER_REGION);
  const weights = new Float32Array(count * ENTRIES_PER_REGION);
  const assignment = { size, entries, weights };
  yield* processInSlices(count, REGIONS_PER_SLICE, (start, end) => {
    for (let region = start; region < end; region++) {
      assignRegion(assignment, palette, colors, region);
    }
  });
  return assignment;
}

/** Like `assignPaletteEntries`, for texture levels. Adjacent levels share entries. */
export function assignTextureEntries({ count, textures, meanContrast }) {
  const getEntry = (slot) => {
    const texture = saturateValue(textures[(slot / ENTRIES_PER_REGION) | 0], meanContrast / 2);
    return TEXTURE_LEVEL_COUNT * texture + (slot % ENTRIES_PER_REGION);
  };
  return {
    size: TEXTURE_LEVEL_COUNT + ENTRIES_PER_REGION,
    entries: tabulateValues(count * ENTRIES_PER_REGION, getEntry, Int32Array),
    weights: new Float32Array(count * ENTRIES_PER_REGION).fill(1 / ENTRIES_PER_REGION),
  };
}

function createPalette(colors, count, size) {
  const allRegions = Array.from({ length: count }, (_, region) => region);
  const clusters = [createCluster(colors, allRegions)];
  while (clusters.length < size && clusters[0].scatter > 1) {
    clusters.push(...splitCluster(colors, clusters.shift()));
    clusters.sort(
      (first, second) => second.scatter - first.scatter || first.members[0] - second.members[0],
    );
  }
  return Float32Array.from(clusters.flatMap((cluster) => cluster.mean));
}

/** `scatter` is the sum of squared deviations along `splitChannel`, the widest channel. */
function createCluster(colors, members) {
  const cluster = { members, mean: [], scatter: 0, splitChannel: 0 };
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    let sum = 0;
    let squareSum = 0;
    for (let index = members.length - 1; index >= 0; index--) {
      const value = colors[members[index] * CHANNEL_COUNT + channel];
      sum += value;
      squareSum += value * value;
    }
    cluster.mean.push(sum / members.length);
    const scatter = squareSum - (sum * sum) / members.length;
    if (scatter > cluster.scatter) Object.assign(cluster, { scatter, splitChannel: channel });
  }
  return cluster;
}

function splitCluster(colors, { members, mean, splitChannel }) {
  const halves = [[], []];
  members.forEach((region) => {
    const isAboveMean = colors[region * CHANNEL_COUNT + splitChannel] > mean[splitChannel];
    halves[isAboveMean ? 1 : 0].push(region);
  });
  return halves.map((half) => createCluster(colors, half));
}

function assignRegion({ entries, weights }, palette, colors, region) {
  const firstSlot = region * ENTRIES_PER_REGION;
  const lastSlot = firstSlot + ENTRIES_PER_REGION - 1;
  for (let entry = palette.length / CHANNEL_COUNT - 1; entry >= 0; entry--) {
    const distance = MIN_SQUARED_DISTANCE + getSquaredColorDistance(colors, region, palette, entry);
    const weight = 1 / (distance * distance);
    if (weight <= weights[lastSlot]) continue;
    let slot = lastSlot;
    for (; slot > firstSlot && weights[slot - 1] < weight; slot--) {
      weights[slot] = weights[slot - 1];
      entries[slot] = entries[slot - 1];
    }
    weights[slot] = weight;
    entries[slot] = entry;
  }
  let weightSum = 0;
  for (let slot = firstSlot; slot <= lastSlot; slot++) weightSum += weights[slot];
  for (let slot = firstSlot; slot <= lastSlot; slot++) weights[slot] /= weightSum;
}
