import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStoreValue } from './use-store-value';

type QueryParameter = string | number | boolean | null | undefined;

/**
 * Returns `query(...parameters)`, and repeats the call after each commit. A screen in the
 * background keeps its result until it is focused, so it adds nothing to the time of a save.
 * The result is cached by `parameters`, so `query` must not depend on other props or state.
 */
export function useQuery<Parameters extends QueryParameter[], Result>(
  query: (...parameters: Parameters) => Result,
  ...parameters: Parameters
): Result {
  const revision = useStoreValue('dataRevision');
  const isFocused = useIsFocused();
  const parameterKey = JSON.stringify(parameters);
  const runQuery = () => ({ revision, parameterKey, result: query(...parameters) });
  const [cached, setCached] = useState(runQuery);

  if (cached.parameterKey !== parameterKey || (isFocused && cached.revision !== revision)) {
    const current = runQuery();
    setCached(current);
    return current.result;
  }
  return cached.result;
}
