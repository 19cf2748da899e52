import type { RecordedTrip } from '../../domain/detection/detector';
import { DISTANCE_KM_RANGE } from '../../domain/limits';
import { getMinimumRiderCount } from '../../domain/rider';
import type { Trip } from '../../domain/trip';
import type { Storage } from '../../storage/create-storage';
import type { CommuteRuleService } from '../commute-rule-service';
import type { Ports } from '../ports/ports';
import type { PriceService } from '../prices/price-service';

export type TripBuilder = ReturnType<typeof createTripBuilder>;

/** Turns the detector's measurements into trips. It writes nothing. */
export function createTripBuilder(
  { records }: Storage,
  { clock, createId }: Ports,
  prices: PriceService,
  commuteRules: CommuteRuleService,
) {
  function applyProgress(trip: Trip, progress: RecordedTrip): Trip {
    return {
      ...trip,
      source: progress.source,
      startedAtMs: progress.startedAtMs,
      endedAtMs: progress.endedAtMs,
      distanceKm: progress.distanceKm,
      needsReview: trip.needsReview && progress.source === 'auto',
      updatedAtMs: clock.getTimeMs(),
    };
  }

  function applyCommuteRule(trip: Trip): Trip {
    const riderIds = commuteRules.findRuleRiders(trip).map((rider) => rider.id);
    return riderIds.length === 0
      ? trip
      : {
          ...trip,
          riderIds: riderIds.sort(),
          riderCount: getMinimumRiderCount(riderIds),
          needsReview: false,
        };
  }

  /** Equal parts with the same riders and price, each within the distance that can be stored. */
  function divideTrip(trip: Trip): Trip[] {
    const partCount = Math.max(Math.ceil(trip.distanceKm / DISTANCE_KM_RANGE.maximum), 1);
    const partDurationMs = (trip.endedAtMs - trip.startedAtMs) / partCount;
    return Array.from({ length: partCount }, (_, index) => ({
      ...trip,
      id: index === 0 ? trip.id : createId(),
      startedAtMs: trip.startedAtMs + Math.round(index * partDurationMs),
      endedAtMs: trip.startedAtMs + Math.round((index + 1) * partDurationMs),
      distanceKm: trip.distanceKm / partCount,
    }));
  }

  return {
    applyProgress,

    /** A recording trip with the current vehicle and the known price, which can be null. */
    createTrip(source: RecordedTrip['source']): Trip {
      const { fuelType, consumptionL100 } = records.get('vehicle');
      const price = prices.getCurrentPrice(fuelType);
      const nowMs = clock.getTimeMs();
      return {
        id: createId(),
        source,
        status: 'recording',
        startedAtMs: nowMs,
        endedAtMs: nowMs,
        distanceKm: 0,
        riderCount: 1,
        riderIds: [],
        needsReview: source === 'auto',
        fuelType,
        consumptionL100,
        pricePerLitre: price?.pricePerLitre ?? null,
        priceSource: price?.priceSource ?? null,
        note: null,
        createdAtMs: nowMs,
        updatedAtMs: nowMs,
      };
    },

    /**
     * Returns one trip, or several above 2,000 km. A commute rule sets the riders of a detected trip
     * unless the driver has set them.
     */
    completeTrip(trip: Trip, recordedTrip: RecordedTrip): Trip[] {
      const completed: Trip = { ...applyProgress(trip, recordedTrip), status: 'completed' };
      return divideTrip(completed.needsReview ? applyCommuteRule(completed) : completed);
    },
  };
}
