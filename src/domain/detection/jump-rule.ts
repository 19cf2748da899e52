import type { Coordinates } from '../coordinates';
import { SECOND_MS } from '../durations';
import { STOP_DURATION_MS } from './constants';
import type { ValidFix } from './fix-filter';
import { calculateDistanceM } from './geometry';
import type { Odometer } from './odometer';

/**
 * A change of position that no reported speed explains, but that a car could have made. It counts
 * as distance unless the position jumps back, as it does after multipath or a wrong Wi-Fi position.
 */
export interface Jump {
  from: Coordinates;
  to: ValidFix;
  /** The value to restore if the position jumps back. */
  odometerBefore: Odometer | null;
}

export function isJump(from: ValidFix, to: ValidFix): boolean {
  const speedMps = Math.max(from.speedMps ?? 0, to.speedMps ?? 0);
  const explainedM = (speedMps * (to.timestampMs - from.timestampMs)) / SECOND_MS;
  return calculateDistanceM(from, to) > explainedM + from.accuracyM + to.accuracyM;
}

/** Whether `fix` still shows the position at which `jump` ended. */
export function isAtJumpTarget({ to }: Jump, fix: ValidFix): boolean {
  return calculateDistanceM(to, fix) <= to.accuracyM + fix.accuracyM;
}

/** After a stay as long as the stop rule, the return is a second drive without fixes. */
export function isJumpBack(jump: Jump, fix: ValidFix): boolean {
  return (
    fix.timestampMs - jump.to.timestampMs < STOP_DURATION_MS &&
    calculateDistanceM(jump.from, fix) < calculateDistanceM(jump.to, fix)
  );
}
