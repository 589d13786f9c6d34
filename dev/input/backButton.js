import { BackHandler } from 'react-native';

/** A browser has no Android back button, and react-native-web logs an error for each listener. */
export function ignoreBackButtonListeners() {
  BackHandler.addEventListener = () => ({ remove: () => undefined });
}
