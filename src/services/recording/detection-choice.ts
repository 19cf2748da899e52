import type { Storage } from '../../storage/create-storage';
import type { Clock } from '../ports/system';

/** What the driver has chosen, whatever the permissions allow. */
export type DetectionChoice =
  { state: 'on' } | { state: 'off' } | { state: 'paused'; pausedUntilMs: number };

export function getDetectionChoice({ records }: Storage, clock: Clock): DetectionChoice {
  if (!records.get('settings').autoDetect) {
    return { state: 'off' };
  }
  const pausedUntilMs = records.get('detectionPausedUntilMs');
  return pausedUntilMs !== null && clock.getTimeMs() < pausedUntilMs
    ? { state: 'paused', pausedUntilMs }
    : { state: 'on' };
}
