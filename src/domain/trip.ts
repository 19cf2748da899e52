import type { FuelType } from './vehicle';

export const TRIP_SOURCES = ['auto', 'live', 'manual'] as const;
export type TripSource = (typeof TRIP_SOURCES)[number];

export const PRICE_SOURCES = ['live', 'cached', 'manual'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

/** The fields that the trip form edits. */
export interface TripInput {
  startedAtMs: number;
  distanceKm: number;
  /** Includes the driver, so it is at least `riderIds.length + 1`. */
  riderCount: number;
  /** The named riders, sorted. The remaining riders are the driver and guests. */
  riderIds: string[];
  fuelType: FuelType;
  consumptionL100: number;
  /** Null, as is `priceSource`, for a drive that was recorded while no price was known. */
  pricePerLitre: number | null;
  priceSource: PriceSource | null;
  note: string | null;
}

export interface Trip extends TripInput {
  id: string;
  /** While `status` is 'recording', the time of the last movement. */
  endedAtMs: number;
  source: TripSource;
  status: 'recording' | 'completed';
  /** True for a detected trip until the driver or a commute rule has set its riders. */
  needsReview: boolean;
  createdAtMs: number;
  updatedAtMs: number;
}
