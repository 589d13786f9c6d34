/** Returns a value in [0, 1) that depends only on the arguments. */
export function getNoise(x, y, seed) {
  const hash = Math.imul(x + 1, 0x9e3779b1) ^ Math.imul(y + 1, 0x85ebca6b) ^ (seed * 0x10101);
  const mixed = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  return ((mixed ^ (mixed >>> 13)) >>> 0) / 2 ** 32;
}
