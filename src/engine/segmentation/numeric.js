// Math.exp and Math.log may differ in the last bit between JavaScript engines. Rounding their
// results to 32 bits keeps the labels identical.

export function getSigmoid(logOdds) {
  return 1 / (1 + Math.fround(Math.exp(-logOdds)));
}

export function getLogRatio(numerator, denominator) {
  return Math.fround(Math.log(numerator / denominator));
}

/** Maps [0, ∞) to [0, 1). The result is 0.5 at `midpoint`. */
export function saturateValue(value, midpoint) {
  return value / (value + midpoint);
}

/** Returns an array of `getValue(index)`. On Hermes this is faster than `from` and `map`. */
export function tabulateValues(count, getValue, ArrayType = Float32Array) {
  const values = new ArrayType(count);
  for (let index = 0; index < count; index++) values[index] = getValue(index);
  return values;
}

export function sumValues(count, getValue) {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += getValue(index);
  return sum;
}
