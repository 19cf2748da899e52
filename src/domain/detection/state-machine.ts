import { MAX_COARSE_ACCURACY_M, MIN_TRIP_DISTANCE_M, STOP_DURATION_MS } from './constants';
import { createDrive, type Drive, getLastMovementAtMs, measureFix } from './drive';
import type { MotionActivity, MotionEvent } from './events';
import type { ValidFix } from './fix-filter';
import { isBicycleRide } from './odometer';
import { applyStartRule } from './start-rule';
import { hasLostSignal, hasStopped, hasTimedOut } from './stop-rule';
import { createParking, isStillDriving, type Parking, shouldWakeUp } from './wake-up-rule';

/** The state that the detector's rules reach by applying events in timestamp order. */
export interface MachineState {
  /** Null while idle. */
  drive: Drive | null;
  parking: Parking | null;
  /** The latest motion event that named an activity. */
  motion: MotionEvent | null;
  /** After a stop by hand, nothing wakes the detector before this time. */
  suppressedUntilMs: number;
}

export const INITIAL_MACHINE_STATE: MachineState = {
  drive: null,
  parking: null,
  motion: null,
  suppressedUntilMs: 0,
};

export interface Transition {
  machine: MachineState;
  /** A detected trip that has ended and is to be kept. */
  completedDrive?: Drive;
}

function getActivity(machine: MachineState): MotionActivity {
  return machine.motion?.activity ?? 'unknown';
}

/** Forgets every exact position, and the activity, because motion updates are off while idle. */
function enterIdle(machine: MachineState): MachineState {
  const odometer = machine.drive?.odometer;
  const parking = odometer ? createParking(odometer.anchor, odometer.lastFixAtMs) : machine.parking;
  return { ...machine, drive: null, motion: null, parking };
}

function endDrive(machine: MachineState, drive: Drive): Transition {
  const { kind, odometer } = drive;
  const isTrip =
    kind === 'auto' &&
    odometer !== null &&
    odometer.drivenM >= MIN_TRIP_DISTANCE_M &&
    !isBicycleRide(odometer);
  return { machine: enterIdle({ ...machine, drive }), completedDrive: isTrip ? drive : undefined };
}

export function startProbing(machine: MachineState, timestampMs: number): MachineState {
  if (machine.drive || timestampMs < machine.suppressedUntilMs) {
    return machine;
  }
  return { ...machine, drive: createDrive('probe', timestampMs, machine.parking) };
}

/** Without a position, or without GPS indoors, a coarse fix has to centre the geofence. */
function moveParking(machine: MachineState, fix: ValidFix): MachineState {
  return fix.accuracyM <= MAX_COARSE_ACCURACY_M
    ? { ...machine, parking: createParking(fix, fix.timestampMs) }
    : machine;
}

function applyIdleFix(machine: MachineState, fix: ValidFix): MachineState {
  const { parking } = machine;
  if (parking && !shouldWakeUp(parking, fix)) {
    const isSeenNearby = fix.accuracyM <= MAX_COARSE_ACCURACY_M;
    return isSeenNearby
      ? { ...machine, parking: { ...parking, timestampMs: fix.timestampMs } }
      : machine;
  }
  if (fix.timestampMs < machine.suppressedUntilMs) {
    const suppressedUntilMs =
      parking && isStillDriving(parking, fix)
        ? fix.timestampMs + STOP_DURATION_MS
        : machine.suppressedUntilMs;
    return moveParking({ ...machine, suppressedUntilMs }, fix);
  }
  const probe = createDrive('probe', fix.timestampMs, parking);
  return applyDriveFix(machine, probe, fix).machine;
}

function applyDriveFix(machine: MachineState, previous: Drive, fix: ValidFix): Transition {
  const activity = getActivity(machine);
  const measured = measureFix(previous, fix, activity);
  const drive = measured.kind === 'probe' ? applyStartRule(previous, measured, activity) : measured;
  if (drive.kind !== 'live' && hasStopped(drive, fix, activity)) {
    return endDriveBefore(machine, previous, fix);
  }
  return { machine: { ...(drive.odometer ? machine : moveParking(machine, fix)), drive } };
}

/** `fix` is not part of the ended drive, and can be the first of the next. */
function endDriveBefore(machine: MachineState, drive: Drive, fix: ValidFix): Transition {
  const ended = endDrive(machine, drive);
  return { ...ended, machine: applyIdleFix(ended.machine, fix) };
}

export function applyFix(machine: MachineState, fix: ValidFix): Transition {
  const { drive } = machine;
  if (!drive) {
    return { machine: applyIdleFix(machine, fix) };
  }
  return drive.kind !== 'live' && hasLostSignal(drive, fix.timestampMs)
    ? endDriveBefore(machine, drive, fix)
    : applyDriveFix(machine, drive, fix);
}

export function applyMotionEvent(machine: MachineState, event: MotionEvent): MachineState {
  if (machine.motion && event.timestampMs < machine.motion.timestampMs) {
    return machine;
  }
  const next = { ...machine, motion: event };
  const isAfterParking = event.timestampMs > (machine.parking?.timestampMs ?? 0);
  return event.activity === 'automotive' && isAfterParking
    ? startProbing(next, event.timestampMs)
    : next;
}

export function applyTick(machine: MachineState, nowMs: number): Transition {
  const { drive } = machine;
  return drive && drive.kind !== 'live' && hasTimedOut(drive, nowMs, getActivity(machine))
    ? endDrive(machine, drive)
    : { machine };
}

export function startLiveDrive(machine: MachineState, nowMs: number): MachineState {
  const { drive } = machine;
  const isRecording = drive !== null && drive.kind !== 'probe';
  return {
    ...machine,
    drive: isRecording ? { ...drive, kind: 'live' } : createDrive('live', nowMs, null),
  };
}

export function stopDrive(machine: MachineState, drive: Drive): MachineState {
  return {
    ...enterIdle(machine),
    suppressedUntilMs: getLastMovementAtMs(drive) + STOP_DURATION_MS,
  };
}
