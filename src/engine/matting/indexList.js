// A growable list of pixel indexes. On Hermes it appends about four times faster than an Array.

const INITIAL_CAPACITY = 4096;

export function createIndexList() {
  return { items: new Int32Array(INITIAL_CAPACITY), capacity: INITIAL_CAPACITY, count: 0 };
}

export function appendIndex(list, index) {
  if (list.count === list.capacity) {
    list.capacity *= 4;
    const items = new Int32Array(list.capacity);
    items.set(list.items);
    list.items = items;
  }
  list.items[list.count++] = index;
}

/** Returns a view of the indexes appended so far. */
export function getIndexes({ items, count }) {
  return items.subarray(0, count);
}
