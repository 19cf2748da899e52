import { BATCH_INTERVAL_MS, CLOCK_TOLERANCE_MS } from './constants';
import type { DetectorInput, MotionEvent } from './events';
import { validateFix, type ValidFix } from './fix-filter';

/** A delivery's usable events, on a timeline that does not run backwards. */
export interface AlignedBatch {
  clockOffsetMs: number;
  nowMs: number;
  fixes: ValidFix[];
  motionEvents: MotionEvent[];
}

function shiftEvents<Event extends { timestampMs: number }>(events: Event[], offsetMs: number) {
  return events.map((event) => ({
    ...event,
    timestampMs: Math.round(event.timestampMs) + offsetMs,
  }));
}

function isUsableMotionEvent({ timestampMs, activity, confidence }: MotionEvent): boolean {
  return activity !== 'unknown' && confidence !== 'low' && Number.isFinite(timestampMs);
}

/**
 * A late batch is older than the clock. When known times lie ahead of the clock instead, the clock
 * was set back: the offset then grows so that the current fixes follow on from `newestKnownMs`.
 */
export function alignBatch(
  input: DetectorInput,
  previousOffsetMs: number,
  newestKnownMs: number,
): AlignedBatch {
  const validFixes = (input.fixes ?? []).flatMap((fix) => validateFix(fix) ?? []);
  const fixes = shiftEvents(validFixes, previousOffsetMs);
  const horizonMs = input.nowMs + previousOffsetMs + CLOCK_TOLERANCE_MS;
  const futureFixes = fixes.filter((fix) => fix.timestampMs > horizonMs);
  const currentFixes = fixes.filter((fix) => fix.timestampMs <= horizonMs);

  function buildBatch(clockOffsetMs: number, alignedFixes: ValidFix[]): AlignedBatch {
    return {
      clockOffsetMs,
      nowMs: Math.round(input.nowMs) + clockOffsetMs,
      fixes: alignedFixes,
      motionEvents: shiftEvents(
        (input.motionEvents ?? []).filter(isUsableMotionEvent),
        clockOffsetMs,
      ),
    };
  }

  if (currentFixes.length === 0) {
    // Fixes on satellite time stay ahead of a slow clock.
    return buildBatch(previousOffsetMs, futureFixes);
  }
  if (newestKnownMs <= horizonMs) {
    // The clock is steady, so any future fix has a wrong timestamp.
    return buildBatch(previousOffsetMs, currentFixes);
  }
  const oldestMs = Math.min(...currentFixes.map((fix) => fix.timestampMs));
  const newestMs = Math.max(newestKnownMs, ...futureFixes.map((fix) => fix.timestampMs));
  const setBackMs = newestMs + BATCH_INTERVAL_MS - oldestMs;
  return buildBatch(previousOffsetMs + setBackMs, [
    ...futureFixes,
    ...shiftEvents(currentFixes, setBackMs),
  ]);
}

/** The offset that puts `nowMs` level with `newestKnownMs` if the clock was set back since. */
export function alignClock(nowMs: number, previousOffsetMs: number, newestKnownMs: number): number {
  const isSetBack = newestKnownMs > nowMs + previousOffsetMs + CLOCK_TOLERANCE_MS;
  return isSetBack ? newestKnownMs - nowMs : previousOffsetMs;
}
