import { BackHandler } from 'react-native';

/** Makes the Escape key act as Android's back button on sheets and dialogs. */
export function emulateBackButton() {
  const listeners = new Set();

  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  document.addEventListener('keydown', (event) => {
    // As on Android, the newest listener goes first and stops the event by returning true.
    if (event.key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
}
