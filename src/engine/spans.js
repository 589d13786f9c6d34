// A span is `{ left, right }` in integer pixels within one row; `right` is exclusive.

/** Returns the union of `spans` as sorted spans that neither overlap nor touch. */
export function mergeSpans(spans) {
  const merged = [];
  let lastSpan = null;
  for (const { left, right } of spans.slice().sort((first, second) => first.left - second.left)) {
    if (lastSpan && left <= lastSpan.right) {
      lastSpan.right = Math.max(lastSpan.right, right);
    } else {
      lastSpan = { left, right };
      merged.push(lastSpan);
    }
  }
  return merged;
}
