/** Matches a pixel whose channels are each within `tolerance` of `expected`. */
export function matchColor(expected, tolerance = 1) {
  // closeTo accepts a difference below 10 ** -precision / 2.
  const precision = -Math.log10(2 * tolerance + 1);
  return expected.map((channel) => expect.closeTo(channel, precision));
}
