import { START_DURATION_MS, START_SPEED_MPS } from './constants';
import { type Drive, estimateDepartureMs } from './drive';
import type { MotionActivity } from './events';
import { calculateMeanSpeedMps, type TimedPosition } from './geometry';
import { isBicycleRide } from './odometer';

const SAMPLE_INTERVAL_MS = START_DURATION_MS / 6;

/** Keeps one sample that is at least START_DURATION_MS old, and the younger ones. */
function addSample(samples: TimedPosition[], position: TimedPosition): TimedPosition[] {
  const newest = samples.at(-1);
  const isDue = !newest || position.timestampMs - newest.timestampMs >= SAMPLE_INTERVAL_MS;
  const expiredCount = samples.filter(
    (sample) => position.timestampMs - sample.timestampMs >= START_DURATION_MS,
  ).length;
  const retained = samples.slice(Math.max(expiredCount - 1, 0));
  return isDue ? [...retained, position] : retained;
}

/** Straight-line speed, because jitter adds path length but no displacement. */
function hasStartSpeed([oldest]: TimedPosition[], position: TimedPosition): boolean {
  return (
    oldest !== undefined &&
    position.timestampMs - oldest.timestampMs >= START_DURATION_MS &&
    calculateMeanSpeedMps(oldest, position) > START_SPEED_MPS
  );
}

/** Turns a probe into a detected trip. `previous` and `probe` are the probe around one fix. */
export function applyStartRule(previous: Drive, probe: Drive, activity: MotionActivity): Drive {
  const { odometer } = probe;
  const position = probe.filter.accepted?.last;
  if (!odometer || !position) {
    return probe;
  }

  const hasDeparted = Boolean(previous.odometer?.lastDrivingFix);
  const startedAtMs = hasDeparted ? probe.startedAtMs : estimateDepartureMs(probe);
  const samples = addSample(probe.samples, position);
  const isTrip =
    odometer.lastDrivingFix !== null &&
    !isBicycleRide(odometer) &&
    (activity === 'automotive' || hasStartSpeed(samples, position));
  return isTrip
    ? { ...probe, startedAtMs, kind: 'auto', samples: [] }
    : { ...probe, startedAtMs, samples };
}
