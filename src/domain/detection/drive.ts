import { SECOND_MS } from '../durations';
import { MAX_ACCURACY_M, URBAN_SPEED_MPS } from './constants';
import type { MotionActivity } from './events';
import { filterFix, type FixFilter, INITIAL_FIX_FILTER, type ValidFix } from './fix-filter';
import type { TimedPosition } from './geometry';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';
import { calculateWakeUpDistanceM, type Parking } from './wake-up-rule';

/** One period with GPS on. A probe becomes an 'auto' trip when it meets the start rule. */
export interface Drive {
  kind: 'probe' | 'auto' | 'live';
  startedAtMs: number;
  /** The start of the wake-up segment. */
  origin: Parking | null;
  filter: FixFilter;
  /** Null until the first accurate fix. */
  odometer: Odometer | null;
  /** The value to restore if the filter's accepted run turns out to be outliers. */
  odometerBeforeRun: Odometer | null;
  /** A probe's positions of the last minute, oldest first. */
  samples: TimedPosition[];
}

export function createDrive(
  kind: Drive['kind'],
  startedAtMs: number,
  origin: Parking | null,
): Drive {
  return {
    kind,
    startedAtMs,
    origin,
    filter: INITIAL_FIX_FILTER,
    odometer: null,
    odometerBeforeRun: null,
    samples: [],
  };
}

/** Filters `fix` and adds it to the odometer. */
export function measureFix(drive: Drive, fix: ValidFix, activity: MotionActivity): Drive {
  // The first fix on iOS is often a cached one from before the start.
  const isStale = drive.kind === 'live' && fix.timestampMs < drive.startedAtMs;
  if (isStale || fix.accuracyM > MAX_ACCURACY_M) {
    return drive;
  }
  const { filter, verdict } = filterFix(drive.filter, fix);
  if (verdict === 'outlier') {
    return { ...drive, filter };
  }

  const previous = verdict === 'replaces-run' ? drive.odometerBeforeRun : drive.odometer;
  const odometer = previous
    ? advanceOdometer(previous, fix, activity)
    : createOdometer(fix, drive.origin ? calculateWakeUpDistanceM(drive.origin, fix) : 0);
  return {
    ...drive,
    filter,
    odometer,
    odometerBeforeRun: verdict === 'continues-run' ? drive.odometerBeforeRun : previous,
    samples: verdict === 'replaces-run' ? [] : drive.samples,
  };
}

/** Dates a probe's start back from its first driving fix, by the distance covered until then. */
export function estimateDepartureMs({ origin, odometer, startedAtMs }: Drive): number {
  if (!odometer?.lastDrivingFix) {
    return startedAtMs;
  }
  const travelTimeMs = Math.round((odometer.drivenM / URBAN_SPEED_MPS) * SECOND_MS);
  const earliestMs = Math.min(origin?.timestampMs ?? startedAtMs, odometer.lastFixAtMs);
  return Math.max(odometer.lastDrivingFix.timestampMs - travelTimeMs, earliestMs);
}

export function getLastMovementAtMs(drive: Drive): number {
  return Math.max(drive.odometer?.lastMovementAtMs ?? drive.startedAtMs, drive.startedAtMs);
}

export function getLastDrivingAtMs(drive: Drive): number {
  return drive.odometer?.lastDrivingFix?.timestampMs ?? drive.startedAtMs;
}
