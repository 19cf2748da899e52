import { isSameSelection, type RiderSelection } from '../domain/rider';
import type { Trip, TripInput } from '../domain/trip';
import type { Storage } from '../storage/create-storage';
import type { Ports } from './ports/ports';
import type { PriceService } from './prices/price-service';

const RECENT_TRIP_COUNT = 3;

export function createTripService(
  { trips, riders, commit }: Storage,
  { clock, createId }: Ports,
  prices: PriceService,
) {
  function getExistingTrip(id: string): Trip {
    const trip = trips.getTrip(id);
    if (trip === null) {
      throw new Error(`trip id=${id} does not exist`);
    }
    return trip;
  }

  /**
   * A typed price also serves later trips, unless there is a snapshot or a later manual price. It
   * is dated by its trip, so that correcting the trip or adding a later one replaces it.
   */
  function rememberManualPrice({ fuelType, pricePerLitre, priceSource, endedAtMs }: Trip): void {
    if (priceSource !== 'manual' || pricePerLitre === null) {
      return;
    }
    const currentPrice = prices.getCurrentPrice(fuelType);
    const isSuperseded =
      currentPrice?.priceSource === 'manual' &&
      currentPrice.pricePerLitre !== pricePerLitre &&
      currentPrice.enteredAtMs <= endedAtMs;
    if (currentPrice === null || isSuperseded) {
      prices.setManualPrice(fuelType, pricePerLitre, Math.min(endedAtMs, clock.getTimeMs()));
    }
  }

  /** Stores a manual trip and returns its id. */
  function createTrip(input: TripInput): string {
    const nowMs = clock.getTimeMs();
    const trip: Trip = {
      ...input,
      id: createId(),
      endedAtMs: input.startedAtMs,
      source: 'manual',
      status: 'completed',
      needsReview: false,
      createdAtMs: nowMs,
      updatedAtMs: nowMs,
    };
    commit(() => {
      trips.saveTrip(trip);
      rememberManualPrice(trip);
    });
    return trip.id;
  }

  return {
    createTrip,
    getTrip: trips.getTrip,

    getRecentTrips(): Trip[] {
      return trips.getNewestTrips(RECENT_TRIP_COUNT);
    },

    /** A new start time keeps the duration. New riders count as the trip's review. */
    updateTrip(id: string, changes: Partial<TripInput>): void {
      const trip = getExistingTrip(id);
      const input = { ...trip, ...changes };
      const changedTrip: Trip = {
        ...input,
        endedAtMs: input.startedAtMs + (trip.endedAtMs - trip.startedAtMs),
        needsReview: trip.needsReview && isSameSelection(trip, input),
        updatedAtMs: clock.getTimeMs(),
      };
      commit(() => {
        trips.saveTrip(changedTrip);
        if (changedTrip.pricePerLitre !== trip.pricePerLitre) {
          rememberManualPrice(changedTrip);
        }
      });
    },

    /** Sets the riders of all trips in one transaction, and marks them as reviewed. */
    setRiders(ids: string[], { riderCount, riderIds }: RiderSelection): void {
      const updatedAtMs = clock.getTimeMs();
      commit(() => {
        for (const id of ids) {
          const trip = getExistingTrip(id);
          trips.saveTrip({ ...trip, riderCount, riderIds, needsReview: false, updatedAtMs });
        }
      });
    },

    /**
     * Copies the trip to the present at the current price, and returns the copy's id. Archived
     * riders become guests. Without a current price, the copy asks for one.
     */
    repeatTrip(id: string): string {
      const trip = getExistingTrip(id);
      const price = prices.getCurrentPrice(trip.fuelType);
      const activeRiders = riders.getRiders().filter((rider) => !rider.isArchived);
      return createTrip({
        ...trip,
        startedAtMs: clock.getTimeMs(),
        riderIds: trip.riderIds.filter((riderId) => activeRiders.some(({ id }) => id === riderId)),
        pricePerLitre: price?.pricePerLitre ?? null,
        priceSource: price?.priceSource ?? null,
      });
    },
  };
}
