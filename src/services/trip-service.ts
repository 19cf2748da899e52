import { isSameSelection, type RiderSelection } from '../domain/rider';
import type { Trip, TripInput } from '../domain/trip';
import type { Storage } from '../storage/create-storage';
import type { Ports } from './ports/ports';
import type { PriceService } from './prices/price-service';

const RECENT_TRIP_COUNT = 3;

export type TripService = ReturnType<typeof createTripService>;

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

  /** A typed price also serves later trips, unless there is a snapshot or a later manual price. */
  function rememberManualPrice({
    fuelType,
    pricePerLitre,
    priceSource,
    startedAtMs,
  }: TripInput): void {
    if (priceSource !== 'manual' || pricePerLitre === null) {
      return;
    }
    const currentPrice = prices.getCurrentPrice(fuelType);
    const isSuperseded =
      currentPrice?.priceSource === 'manual' &&
      currentPrice.pricePerLitre !== pricePerLitre &&
      currentPrice.enteredAtMs <= startedAtMs;
    if (currentPrice === null || isSuperseded) {
      prices.setManualPrice(fuelType, pricePerLitre);
    }
  }

  /** Stores a manual trip and returns its id. */
  function createTrip(input: TripInput): string {
    const id = createId();
    const nowMs = clock.getTimeMs();
    commit(() => {
      trips.saveTrip({
        ...input,
        id,
        endedAtMs: input.startedAtMs,
        source: 'manual',
        status: 'completed',
        needsReview: false,
        createdAtMs: nowMs,
        updatedAtMs: nowMs,
      });
      rememberManualPrice(input);
    });
    return id;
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
      const changedTrip = { ...trip, ...changes };
      commit(() => {
        trips.saveTrip({
          ...changedTrip,
          endedAtMs: changedTrip.startedAtMs + (trip.endedAtMs - trip.startedAtMs),
          needsReview: trip.needsReview && isSameSelection(trip, changedTrip),
          updatedAtMs: clock.getTimeMs(),
        });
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
