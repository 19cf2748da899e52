import type { Coordinates } from '../coordinates';
import { type Drive, getLastMovementAtMs } from './drive';
import type { MachineState } from './state-machine';

export interface RecordedTrip {
  source: 'auto' | 'live';
  startedAtMs: number;
  /** Never before `startedAtMs`. For a detected trip, the time of its last movement. */
  endedAtMs: number;
  /** A completed detected trip has at least 0.5 unless it was stopped by hand. */
  distanceKm: number;
}

export interface ActiveTrip extends Omit<RecordedTrip, 'endedAtMs'> {
  /** Equals `startedAtMs` until the car has moved. */
  lastMovementAtMs: number;
  /** Null until a fix has passed the accuracy filter. */
  lastAccurateFixAtMs: number | null;
}

export interface DetectorStatus {
  /** 'probing' and 'recording' need high-accuracy fixes and motion events; 'idle' needs neither. */
  phase: 'idle' | 'probing' | 'recording';
  /** Set exactly while recording. It includes the newest fixes; `startedAtMs` can be revised. */
  activeTrip: ActiveTrip | null;
  /** The geofence centre, rounded to 3 decimals. Null until a position is known. */
  parkedPosition: Coordinates | null;
}

export function describeTrip(drive: Drive, endedAtMs: number, clockOffsetMs: number): RecordedTrip {
  return {
    source: drive.kind === 'live' ? 'live' : 'auto',
    startedAtMs: drive.startedAtMs - clockOffsetMs,
    endedAtMs: Math.max(endedAtMs, drive.startedAtMs) - clockOffsetMs,
    distanceKm: (drive.odometer?.drivenM ?? 0) / 1000,
  };
}

function describeActiveTrip(drive: Drive, clockOffsetMs: number): ActiveTrip {
  const { endedAtMs, ...trip } = describeTrip(drive, getLastMovementAtMs(drive), clockOffsetMs);
  return {
    ...trip,
    lastMovementAtMs: endedAtMs,
    lastAccurateFixAtMs: drive.odometer ? drive.odometer.lastFixAtMs - clockOffsetMs : null,
  };
}

export function describeStatus(
  { drive, parking }: MachineState,
  clockOffsetMs: number,
): DetectorStatus {
  const parkedPosition = parking && { latitude: parking.latitude, longitude: parking.longitude };
  if (!drive || drive.kind === 'probe') {
    return { phase: drive ? 'probing' : 'idle', activeTrip: null, parkedPosition };
  }
  const activeTrip = describeActiveTrip(drive, clockOffsetMs);
  return { phase: 'recording', activeTrip, parkedPosition };
}
