import type { Coordinates } from '../coordinates';
import { SECOND_MS } from '../durations';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface TimedPosition extends Coordinates {
  timestampMs: number;
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** The straight-line speed. It is Infinity unless `to` is later than `from`. */
export function calculateMeanSpeedMps(from: TimedPosition, to: TimedPosition): number {
  const durationS = (to.timestampMs - from.timestampMs) / SECOND_MS;
  return durationS > 0 ? calculateDistanceM(from, to) / durationS : Infinity;
}
