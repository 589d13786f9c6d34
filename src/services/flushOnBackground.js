import { AppState } from 'react-native';

/** Calls `flush` whenever the app leaves the foreground. Returns the unsubscribe function. */
export function flushOnBackground(flush) {
  const subscription = AppState.addEventListener('change', (appState) => {
    // iOS reports only 'inactive' when the user closes the app from the app switcher.
    if (appState !== 'active') flush();
  });
  return () => subscription.remove();
}
