import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler with a constant identity that calls the latest `callback`. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
