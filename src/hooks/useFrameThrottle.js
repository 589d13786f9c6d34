import { useCallback, useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * Returns a stable function that has `callback` run in the next frame with the latest argument.
 * Calls that `callback` itself causes are ignored.
 */
export function useFrameThrottle(callback) {
  const latestCallback = useLatestCallback(callback);
  const frameId = useRef(null);
  const latestArgument = useRef(undefined);

  useEffect(
    () => () => {
      if (frameId.current !== null) cancelAnimationFrame(frameId.current);
      frameId.current = null;
    },
    [],
  );

  return useCallback(
    (argument) => {
      latestArgument.current = argument;
      frameId.current ??= requestAnimationFrame(() => {
        latestCallback(latestArgument.current);
        frameId.current = null;
      });
    },
    [latestCallback],
  );
}
