import { useSyncExternalStore } from 'react';

/** Returns the observable's value, or one field of it, and re-renders only when that changes. */
export function useObservable(observable, fieldName) {
  return useSyncExternalStore(observable.subscribe, () =>
    fieldName === undefined ? observable.get() : observable.get()[fieldName],
  );
}
