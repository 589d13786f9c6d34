import { useSyncExternalStore } from 'react';

/** Returns `select(value)` of the observable, and re-renders only when that changes. */
export function useSelector(observable, select) {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}

/** Returns the observable's value, or one field of it. */
export function useObservable(observable, fieldName) {
  return useSelector(observable, (value) => (fieldName ? value[fieldName] : value));
}
