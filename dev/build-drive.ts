import type { Coordinates } from '../src/domain/coordinates';
import type {
  DetectorInput,
  LocationFix,
  MotionActivity,
  MotionEvent,
} from '../src/domain/detection/events';
import { HOUR_MS, SECOND_MS } from '../src/domain/durations';

export const DRIVE_START_MS = Date.UTC(2027, 0, 11, 7);
export const DRIVE_ORIGIN: Coordinates = { latitude: 50.1, longitude: 8.7 };

const KM_PER_DEGREE_LATITUDE = 111.195;

/** Travel due north, or due south for a negative `distanceKm`. Without a distance, a standstill. */
export type Leg = {
  /** Reported once, at the start of the leg. */
  activity?: MotionActivity;
  /** With false, the leg produces no fixes. */
  hasSignal?: boolean;
  accuracyM?: number;
} & ({ distanceKm: number; speedKmh: number } | { durationMs: number; distanceKm?: number });

interface DriveOptions {
  startAtMs?: number;
  origin?: Coordinates;
  fixIntervalMs?: number;
  /** Replaces every reported speed, for example with the sentinel 0 or -1. */
  reportedSpeedMps?: number;
}

export interface SyntheticDrive {
  fixes: LocationFix[];
  motionEvents: MotionEvent[];
  endAtMs: number;
  destination: Coordinates;
}

export function moveNorth({ latitude, longitude }: Coordinates, distanceKm: number): Coordinates {
  return { latitude: latitude + distanceKm / KM_PER_DEGREE_LATITUDE, longitude };
}

/** A noise-free track with a fix at its start, every `fixIntervalMs`, and at the end of each leg. */
export function buildDrive(legs: Leg[], options: DriveOptions = {}): SyntheticDrive {
  const { fixIntervalMs = 2 * SECOND_MS, reportedSpeedMps } = options;
  let { startAtMs: legStartMs = DRIVE_START_MS, origin: legOrigin = DRIVE_ORIGIN } = options;
  const fixes: LocationFix[] = [];
  const motionEvents: MotionEvent[] = [];

  for (const leg of legs) {
    const { activity, hasSignal = true, accuracyM = 5, distanceKm = 0 } = leg;
    const durationMs =
      'durationMs' in leg
        ? leg.durationMs
        : Math.round((Math.abs(distanceKm) / leg.speedKmh) * HOUR_MS);
    const speedMps = reportedSpeedMps ?? (Math.abs(distanceKm) * 1000 * SECOND_MS) / durationMs;

    if (activity) {
      motionEvents.push({ timestampMs: legStartMs + 1, activity, confidence: 'high' });
    }
    const lastIndex = hasSignal ? Math.ceil(durationMs / fixIntervalMs) : -1;
    for (let index = leg === legs[0] ? 0 : 1; index <= lastIndex; index += 1) {
      const elapsedMs = Math.min(index * fixIntervalMs, durationMs);
      const position = moveNorth(legOrigin, (distanceKm * elapsedMs) / durationMs);
      fixes.push({ ...position, timestampMs: legStartMs + elapsedMs, accuracyM, speedMps });
    }
    legStartMs += durationMs;
    legOrigin = moveNorth(legOrigin, distanceKm);
  }
  return { fixes, motionEvents, endAtMs: legStartMs, destination: legOrigin };
}

/** One punctual delivery per interval, up to `endAtMs`. An interval without events is a tick. */
export function splitIntoBatches(
  { fixes, motionEvents, endAtMs }: Omit<SyntheticDrive, 'destination'>,
  batchIntervalMs = 10 * SECOND_MS,
): Required<Omit<DetectorInput, 'hasExitedGeofence'>>[] {
  const startAtMs = Math.min(
    fixes[0]?.timestampMs ?? endAtMs,
    motionEvents[0]?.timestampMs ?? endAtMs,
  );
  const getBatchIndex = (timestampMs: number) =>
    Math.max(Math.ceil((timestampMs - startAtMs) / batchIntervalMs) - 1, 0);
  const batches = Array.from({ length: getBatchIndex(endAtMs) + 1 }, (_, index) => ({
    nowMs: startAtMs + (index + 1) * batchIntervalMs,
    fixes: [] as LocationFix[],
    motionEvents: [] as MotionEvent[],
  }));
  fixes.forEach((fix) => batches[getBatchIndex(fix.timestampMs)]?.fixes.push(fix));
  motionEvents.forEach((event) =>
    batches[getBatchIndex(event.timestampMs)]?.motionEvents.push(event),
  );
  return batches;
}
