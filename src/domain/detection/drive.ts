import { SECOND_MS } from '../durations';
import { MAX_ACCURACY_M, URBAN_SPEED_MPS } from './constants';
import type { MotionActivity } from './events';
import { filterFix, type FixFilter, INITIAL_FIX_FILTER, type ValidFix } from './fix-filter';
import type { TimedPosition } from './geometry';
import { isAtJumpTarget, isJump, isJumpBack, type Jump } from './jump-rule';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';
import { calculateWakeUpDistanceM, isOutsideGeofence, type Parking } from './wake-up-rule';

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
  /** The latest jump, for as long as a return can undo it. */
  jump: Jump | null;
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
    jump: null,
    samples: [],
  };
}

function addToOdometer(
  { origin }: Drive,
  odometer: Odometer | null,
  fix: ValidFix,
  activity: MotionActivity,
): Odometer {
  return odometer
    ? advanceOdometer(odometer, fix, activity)
    : createOdometer(fix, origin ? calculateWakeUpDistanceM(origin, fix) : 0);
}

/** The jump that a later fix can still undo, once the filter has accepted `fix`. */
function findOpenJump({ jump, filter, odometer, origin }: Drive, fix: ValidFix): Jump | null {
  if (jump && isAtJumpTarget(jump, fix)) {
    return jump;
  }
  const previousFix = filter.accepted?.last;
  if (!previousFix) {
    return origin && isOutsideGeofence(origin, fix)
      ? { from: origin, to: fix, odometerBefore: null }
      : null;
  }
  return isJump(previousFix, fix) ? { from: previousFix, to: fix, odometerBefore: odometer } : null;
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
  if (verdict === 'replaces-run') {
    const odometer = addToOdometer(drive, drive.odometerBeforeRun, fix, activity);
    return { ...drive, filter, odometer, jump: null, samples: [] };
  }

  const isNewRun = verdict === 'starts-run';
  const { jump } = drive;
  if (jump && isJumpBack(jump, fix)) {
    return {
      ...drive,
      filter,
      odometer: addToOdometer(drive, jump.odometerBefore, fix, activity),
      odometerBeforeRun: isNewRun ? jump.odometerBefore : drive.odometerBeforeRun,
      // `fix` can be an outlier itself, so the next fix can undo it in turn.
      jump: { ...jump, to: fix },
      samples: drive.samples.filter((sample) => sample.timestampMs < jump.to.timestampMs),
    };
  }
  return {
    ...drive,
    filter,
    odometer: addToOdometer(drive, drive.odometer, fix, activity),
    odometerBeforeRun: isNewRun ? drive.odometer : drive.odometerBeforeRun,
    jump: findOpenJump(drive, fix),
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
