import { MINUTE_MS } from '../durations';
import type { FuelType } from '../vehicle';

/** Super Plus is not in the price feed. */
export const FEED_FUEL_TYPES = ['e5', 'e10', 'diesel'] as const;

const SNAPSHOT_MAXIMUM_AGE_MS = 15 * MINUTE_MS;
const REQUEST_INTERVAL_MS = 5 * MINUTE_MS;

export type PriceFailure =
  | 'offline'
  | 'serviceError'
  | 'rejectedKey'
  | 'missingKey'
  | 'noOpenStation'
  | 'noPermission'
  | 'noPosition';

export interface RegionAverage {
  pricePerLitre: number;
  stationCount: number;
}

export interface PriceSnapshot extends RegionAverage {
  radiusKm: number;
  fetchedAtMs: number;
}

export interface ManualPrice {
  pricePerLitre: number;
  /** For a price that was typed for a trip, the end of that trip. */
  enteredAtMs: number;
}

export interface FuelPriceState {
  snapshot: PriceSnapshot | null;
  manualPrice: ManualPrice | null;
  /** True when `manualPrice` was entered after `snapshot` arrived, whatever the clock said. */
  isManualPriceNewer: boolean;
  /** Why the last refresh gave no snapshot. */
  failure: PriceFailure | null;
}

export type PriceState = Record<FuelType, FuelPriceState>;

export type CurrentPrice =
  (PriceSnapshot & { priceSource: 'live' | 'cached' }) | (ManualPrice & { priceSource: 'manual' });

const EMPTY_FUEL_PRICE_STATE: FuelPriceState = {
  snapshot: null,
  manualPrice: null,
  isManualPriceNewer: false,
  failure: null,
};

export const EMPTY_PRICE_STATE: PriceState = {
  e5: EMPTY_FUEL_PRICE_STATE,
  e10: EMPTY_FUEL_PRICE_STATE,
  diesel: EMPTY_FUEL_PRICE_STATE,
  superplus: EMPTY_FUEL_PRICE_STATE,
};

export function hasLiveSnapshot({ snapshot, failure }: FuelPriceState, nowMs: number): boolean {
  return (
    snapshot !== null &&
    failure === null &&
    Math.abs(nowMs - snapshot.fetchedAtMs) <= SNAPSHOT_MAXIMUM_AGE_MS
  );
}

/** The newer of the snapshot and the manual price. */
export function selectCurrentPrice(state: FuelPriceState, nowMs: number): CurrentPrice | null {
  if (state.manualPrice !== null && state.isManualPriceNewer) {
    return { ...state.manualPrice, priceSource: 'manual' };
  }
  if (state.snapshot === null) {
    return null;
  }
  return { ...state.snapshot, priceSource: hasLiveSnapshot(state, nowMs) ? 'live' : 'cached' };
}

/** The absolute difference keeps a clock that was set backwards from blocking requests for good. */
export function isRequestAllowed(lastRequestAtMs: number | null, nowMs: number): boolean {
  return lastRequestAtMs === null || Math.abs(nowMs - lastRequestAtMs) >= REQUEST_INTERVAL_MS;
}

/** A fuel type without an average keeps its previous snapshot. */
export function applyAverages(
  state: PriceState,
  averages: Partial<Record<FuelType, RegionAverage>>,
  origin: Omit<PriceSnapshot, keyof RegionAverage>,
): PriceState {
  const nextState = applyFailure(state, 'noOpenStation');
  for (const fuelType of FEED_FUEL_TYPES) {
    const average = averages[fuelType];
    if (average) {
      const snapshot = { ...average, ...origin };
      nextState[fuelType] = {
        ...state[fuelType],
        snapshot,
        isManualPriceNewer: false,
        failure: null,
      };
    }
  }
  return nextState;
}

export function applyFailure(state: PriceState, failure: PriceFailure | null): PriceState {
  const nextState = { ...state };
  for (const fuelType of FEED_FUEL_TYPES) {
    nextState[fuelType] = { ...state[fuelType], failure };
  }
  return nextState;
}
