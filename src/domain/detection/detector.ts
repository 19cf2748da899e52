import { getLastDrivingAtMs } from './drive';
import type { DetectorInput } from './events';
import type { ValidFix } from './fix-filter';
import { addEvents, closeWindow, getNewestFixAtMs, type ReorderWindow } from './reorder-window';
import {
  applyTick,
  INITIAL_MACHINE_STATE,
  type MachineState,
  startLiveDrive,
  startProbing,
  stopDrive,
} from './state-machine';
import { describeStatus, describeTrip, type DetectorStatus, type RecordedTrip } from './status';
import { alignBatch, alignClock } from './timeline';

export type { DetectorInput } from './events';
export type { ActiveTrip, DetectorStatus, RecordedTrip } from './status';

/** JSON-serialisable and bounded in size. Persist it after every call that returns one. */
export interface DetectorState {
  /** The reorder window, oldest first: the track points. It is empty while the phase is idle. */
  recentFixes: ValidFix[];
  /** Opaque to callers; store it as JSON. */
  summary: Omit<ReorderWindow, 'fixes'> & {
    /** Added to the phone's times, so that the detector's never run backwards. */
    clockOffsetMs: number;
    /** The age of the newest fix at its delivery. Ticks are evaluated this much earlier. */
    deliveryDelayMs: number;
    status: DetectorStatus;
  };
}

export const INITIAL_DETECTOR_STATE: DetectorState = {
  recentFixes: [],
  summary: {
    checkpoint: INITIAL_MACHINE_STATE,
    checkpointAtMs: 0,
    motionEvents: [],
    clockOffsetMs: 0,
    deliveryDelayMs: 0,
    status: { phase: 'idle', activeTrip: null, parkedPosition: null },
  },
};

/**
 * The first of `completedTrips` is the trip that was active before the call, if there was one. An
 * active trip that disappears without a completed trip was discarded (too short, or a bicycle).
 */
export interface DetectorResult {
  state: DetectorState;
  completedTrips: RecordedTrip[];
}

function readWindow({ recentFixes, summary }: DetectorState): ReorderWindow {
  const { checkpoint, checkpointAtMs, motionEvents } = summary;
  return { checkpoint, checkpointAtMs, motionEvents, fixes: recentFixes };
}

function buildState(
  { fixes, ...window }: ReorderWindow,
  machine: MachineState,
  { clockOffsetMs, deliveryDelayMs }: { clockOffsetMs: number; deliveryDelayMs: number },
): DetectorState {
  return {
    recentFixes: fixes,
    summary: {
      ...window,
      clockOffsetMs,
      deliveryDelayMs: machine.drive ? deliveryDelayMs : 0,
      status: describeStatus(machine, clockOffsetMs),
    },
  };
}

/**
 * Applies one delivery or clock tick. Without fixes, a tick ends a detected trip after at most 20
 * minutes, so a replay finishes with a tick one hour after its last row.
 */
export function advanceDetector(state: DetectorState, input: DetectorInput): DetectorResult {
  const previousWindow = readWindow(state);
  const previousNewestAtMs = getNewestFixAtMs(previousWindow);
  const { clockOffsetMs, nowMs, fixes, motionEvents } = alignBatch(
    input,
    state.summary.clockOffsetMs,
    Math.max(previousNewestAtMs, previousWindow.checkpoint.drive?.startedAtMs ?? 0),
  );
  const added = addEvents(previousWindow, fixes, motionEvents);

  const newestAtMs = getNewestFixAtMs(added.window);
  // A cached fix from before the drive says nothing about the delay.
  const isNewer = newestAtMs > previousNewestAtMs;
  const isCached = newestAtMs < (added.machine.drive?.startedAtMs ?? 0);
  const deliveryDelayMs = isNewer && !isCached ? nowMs - newestAtMs : state.summary.deliveryDelayMs;
  const ticked = applyTick(added.machine, nowMs - deliveryDelayMs);
  const machine = input.hasExitedGeofence ? startProbing(ticked.machine, nowMs) : ticked.machine;

  // Replaying the window would not repeat a transition that the clock or the geofence caused.
  const window = machine === added.machine ? added.window : closeWindow(added.window, machine);
  const completedDrives = added.completedDrives.concat(ticked.completedDrive ?? []);
  return {
    state: buildState(window, machine, { clockOffsetMs, deliveryDelayMs }),
    completedTrips: completedDrives.map((drive) =>
      describeTrip(drive, getLastDrivingAtMs(drive), clockOffsetMs),
    ),
  };
}

/**
 * Starts a trip that only `stopTrip` ends. An active detected trip becomes the live trip and keeps
 * its distance; an active live trip is unchanged.
 */
export function startLiveTrip(state: DetectorState, nowMs: number): DetectorState {
  const current = addEvents(readWindow(state), [], []);
  const clockOffsetMs = alignClock(
    nowMs,
    state.summary.clockOffsetMs,
    getNewestFixAtMs(current.window),
  );
  const machine = startLiveDrive(current.machine, nowMs + clockOffsetMs);
  const timing = { ...state.summary, clockOffsetMs };
  return buildState(closeWindow(current.window, machine), machine, timing);
}

/**
 * Completes the active trip, live or detected, whatever its distance, and suppresses detection for
 * the rest of that drive. With detection switched off, persist `INITIAL_DETECTOR_STATE` instead of
 * the returned state, which holds the parked position.
 */
export function stopTrip(state: DetectorState, nowMs: number): DetectorResult {
  const current = addEvents(readWindow(state), [], []);
  const { drive } = current.machine;
  if (!drive || drive.kind === 'probe') {
    return { state, completedTrips: [] };
  }
  const { clockOffsetMs } = state.summary;
  const endedAtMs = drive.kind === 'live' ? nowMs + clockOffsetMs : getLastDrivingAtMs(drive);
  const machine = stopDrive(current.machine, drive);
  return {
    state: buildState(closeWindow(current.window, machine), machine, state.summary),
    completedTrips: [describeTrip(drive, endedAtMs, clockOffsetMs)],
  };
}

export function getDetectorStatus(state: DetectorState): DetectorStatus {
  return state.summary.status;
}
