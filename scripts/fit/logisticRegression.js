import { getSigmoid, sumValues } from '../../src/engine/segmentation/numeric.js';

const NEWTON_ITERATION_COUNT = 10;

/**
 * Returns the weights that minimize the cross-entropy of `samples`, by Newton's method. A sample
 * has `features` and a `target` probability. `penalties` holds the L2 penalty of each weight.
 */
export function fitLogisticRegression(samples, penalties) {
  let weights = penalties.map(() => 0);
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const { gradient, hessian } = differentiateLoss(samples, penalties, weights);
    const step = solveLinearSystem(hessian, gradient);
    weights = weights.map((weight, index) => weight - step[index]);
  }
  return weights;
}

function differentiateLoss(samples, penalties, weights) {
  const featureCount = weights.length;
  const gradient = penalties.map((penalty, index) => penalty * weights[index]);
  const hessian = penalties.map((penalty, row) =>
    new Float64Array(featureCount).fill(penalty, row, row + 1),
  );
  for (const { features, target } of samples) {
    const probability = getSigmoid(
      sumValues(featureCount, (index) => weights[index] * features[index]),
    );
    const variance = probability * (1 - probability);
    for (let row = 0; row < featureCount; row++) {
      gradient[row] += (probability - target) * features[row];
      for (let column = 0; column < featureCount; column++) {
        hessian[row][column] += variance * features[row] * features[column];
      }
    }
  }
  return { gradient, hessian };
}

/** Gauss-Jordan elimination. `matrix` is positive definite, so it needs no pivoting. */
function solveLinearSystem(matrix, vector) {
  const rows = matrix.map((row, index) => [...row, vector[index]]);
  rows.forEach((pivotRow, pivotIndex) => {
    for (const row of rows) {
      if (row === pivotRow) continue;
      const factor = row[pivotIndex] / pivotRow[pivotIndex];
      for (let column = 0; column < row.length; column++) row[column] -= factor * pivotRow[column];
    }
  });
  return rows.map((row, index) => row.at(-1) / row[index]);
}
