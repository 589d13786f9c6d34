import { scheduleOnRN } from 'react-native-worklets';

/**
 * Rebuilds a worklet from its serialized code, as the UI thread does. There, a captured function
 * that is not a worklet can be passed to scheduleOnRN, but calling it throws.
 */
export function loadOnUiRuntime(value) {
  if (typeof value !== 'function') return value;
  if (value === scheduleOnRN) return (remote, ...args) => remote.originalFunction(...args);
  if (!value.__workletHash) {
    const rejectCall = () => {
      throw new Error(`The UI thread called the non-worklet function name=${value.name}`);
    };
    return Object.assign(rejectCall, { originalFunction: value });
  }
  const capturedEntries = Object.entries(value.__closure);
  const __closure = Object.fromEntries(
    capturedEntries.map(([name, captured]) => [name, loadOnUiRuntime(captured)]),
  );
  return new Function(`return ${value.__initData.code}`)().bind({ __closure });
}
