import { useCallback, useRef } from 'react';

import { useEffectWhileFocused } from './use-effect-while-focused';

/**
 * Wraps a `submit` that leaves the screen when it succeeds. Further calls are ignored while it runs
 * and, once it has returned true, until the screen is focused again: a button still receives taps
 * during the closing transition.
 */
export function useSingleSubmit<Arguments extends unknown[]>(
  submit: (...submitArguments: Arguments) => boolean | Promise<boolean>,
): (...submitArguments: Arguments) => Promise<void> {
  const isLockedRef = useRef(false);

  useEffectWhileFocused(
    useCallback(() => {
      isLockedRef.current = false;
    }, []),
  );

  return async (...submitArguments) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    let hasSucceeded = false;
    try {
      hasSucceeded = await submit(...submitArguments);
    } finally {
      if (!hasSucceeded) {
        isLockedRef.current = false;
      }
    }
  };
}
