import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../domain/durations';
import { useServices } from './use-services';

/** The current time, updated every `intervalMs` and whenever the app becomes active. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock, lifecycle } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    let cancelTimer = clock.startTimer(intervalMs, updateTime);
    function updateTime() {
      cancelTimer();
      setNowMs(clock.getTimeMs());
      cancelTimer = clock.startTimer(intervalMs, updateTime);
    }
    const unsubscribe = lifecycle.subscribeToForeground(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, lifecycle, intervalMs]);

  return nowMs;
}
