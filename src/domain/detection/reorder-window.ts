import { MAX_DELIVERY_DELAY_MS, MAX_RECENT_EVENT_COUNT } from './constants';
import type { Drive } from './drive';
import type { MotionEvent } from './events';
import type { ValidFix } from './fix-filter';
import { applyFix, applyMotionEvent, type MachineState } from './state-machine';

/** A checkpoint and the events after it, which are replayed whenever an event is added. */
export interface ReorderWindow {
  checkpoint: MachineState;
  /** Fixes up to this time are part of the checkpoint. */
  checkpointAtMs: number;
  fixes: ValidFix[];
  motionEvents: MotionEvent[];
}

export interface WindowResult {
  window: ReorderWindow;
  /** The checkpoint with every event of the window applied. */
  machine: MachineState;
  completedDrives: Drive[];
}

type DetectorEvent = ValidFix | MotionEvent;

const isFix = (event: DetectorEvent) => 'latitude' in event;
const isMotionEvent = (event: DetectorEvent) => 'activity' in event;
const compareTimestamps = (left: DetectorEvent, right: DetectorEvent) =>
  left.timestampMs - right.timestampMs;

/** Breaks ties by content, so that the delivery order never decides which duplicate is kept. */
function compareFixes(left: ValidFix, right: ValidFix): number {
  return (
    compareTimestamps(left, right) ||
    left.accuracyM - right.accuracyM ||
    left.latitude - right.latitude ||
    left.longitude - right.longitude
  );
}

function compareMotionEvents(left: MotionEvent, right: MotionEvent): number {
  return compareTimestamps(left, right) || left.activity.localeCompare(right.activity);
}

function removeDuplicates<Event extends DetectorEvent>(sortedEvents: Event[]): Event[] {
  return sortedEvents.filter(
    (event, index) => event.timestampMs !== sortedEvents[index - 1]?.timestampMs,
  );
}

export function getNewestFixAtMs(window: ReorderWindow): number {
  return window.fixes.at(-1)?.timestampMs ?? window.checkpointAtMs;
}

/** Moves the checkpoint to `machine`, which must include every event of `window`. */
export function closeWindow(window: ReorderWindow, machine: MachineState): ReorderWindow {
  return {
    checkpoint: machine,
    checkpointAtMs: getNewestFixAtMs(window),
    fixes: [],
    motionEvents: [],
  };
}

/**
 * Merges a batch into the window. The window retains MAX_DELIVERY_DELAY_MS of fixes and the whole
 * batch, so the preceding batch can still arrive, however long it is.
 */
export function addEvents(
  window: ReorderWindow,
  batchFixes: ValidFix[],
  batchMotionEvents: MotionEvent[],
): WindowResult {
  const newFixes = batchFixes.filter((fix) => fix.timestampMs > window.checkpointAtMs);
  const fixes = removeDuplicates([...window.fixes, ...newFixes].sort(compareFixes));
  const motionEvents = removeDuplicates(
    [...window.motionEvents, ...batchMotionEvents].sort(compareMotionEvents),
  );
  const events = [...motionEvents, ...fixes].sort(compareTimestamps);

  // Only fixes advance the window: motion events overtake the batches of the same period.
  const newestAtMs = fixes.at(-1)?.timestampMs ?? window.checkpointAtMs;
  const retainFromMs = newFixes.reduce(
    (earliestMs, fix) => Math.min(earliestMs, fix.timestampMs),
    newFixes.length > 0 ? newestAtMs - MAX_DELIVERY_DELAY_MS : -Infinity,
  );

  let { checkpoint, checkpointAtMs } = window;
  let machine = checkpoint;
  let machineAtMs = checkpointAtMs;
  let checkpointEventCount = 0;
  const completedDrives: Drive[] = [];
  events.forEach((event, index) => {
    const transition = isFix(event)
      ? applyFix(machine, event)
      : { machine: applyMotionEvent(machine, event), completedDrive: undefined };
    machine = transition.machine;
    machineAtMs = isFix(event) ? event.timestampMs : machineAtMs;
    if (transition.completedDrive) {
      completedDrives.push(transition.completedDrive);
    }

    // A completed trip is reported once, and no exact position is retained while idle.
    const isFinal = transition.completedDrive !== undefined || machine.drive === null;
    const isExpired =
      event.timestampMs < retainFromMs || index < events.length - MAX_RECENT_EVENT_COUNT;
    if (isFinal || isExpired) {
      checkpoint = machine;
      checkpointAtMs = machineAtMs;
      checkpointEventCount = index + 1;
    }
  });

  const retained = events.slice(checkpointEventCount);
  return {
    window: {
      checkpoint,
      checkpointAtMs,
      fixes: retained.filter(isFix),
      motionEvents: retained.filter(isMotionEvent),
    },
    machine,
    completedDrives,
  };
}
