import { AppState } from 'react-native';

/** Flushes `autosave` whenever the app leaves the foreground. Returns the unsubscribe function. */
export function flushOnBackground(autosave) {
  const subscription = AppState.addEventListener('change', (appState) => {
    // iOS reports only 'inactive' when the user closes the app from the app switcher.
    if (appState !== 'active') autosave.flush();
  });
  return () => subscription.remove();
}
