import { hasSameFields } from './hasSameFields.js';

/** Holds a value outside React state and notifies subscribers when it is replaced. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  function set(nextValue) {
    if (nextValue === value) return;
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  return {
    get: () => value,
    set,
    /** Merges `fields` into an object value. Notifies only if a field differs. */
    merge(fields) {
      if (!hasSameFields(value, fields)) set({ ...value, ...fields });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
