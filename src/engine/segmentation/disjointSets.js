// Union-find in one Int32Array: an element holds its parent's index, a root its negated set size.

export function createDisjointSets(elementCount) {
  return new Int32Array(elementCount).fill(-1);
}

export function findRoot(sets, element) {
  let root = element;
  for (let parent = sets[root]; parent >= 0; parent = sets[root]) root = parent;
  if (root !== element) sets[element] = root;
  return root;
}

/** Attaches the smaller set to the larger. Does nothing if the roots are equal. */
export function mergeRoots(sets, firstRoot, secondRoot) {
  if (firstRoot === secondRoot) return;
  const isFirstLarger = sets[firstRoot] <= sets[secondRoot];
  const root = isFirstLarger ? firstRoot : secondRoot;
  const child = isFirstLarger ? secondRoot : firstRoot;
  sets[root] += sets[child];
  sets[child] = root;
}
