import { useIsFocused } from 'expo-router';
import { useEffect, type EffectCallback } from 'react';

/**
 * Runs the memoised `effect` when the screen gains focus, and cleans it up on blur. expo-router's
 * `useFocusEffect` never runs on a screen that a `Stack.Protected` guard reveals, such as Home
 * after onboarding.
 */
export function useEffectWhileFocused(effect: EffectCallback): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? effect() : undefined), [isFocused, effect]);
}
