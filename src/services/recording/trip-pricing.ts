import type { Coordinates } from '../../domain/coordinates';
import type { Trip } from '../../domain/trip';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import type { PriceService } from '../prices/price-service';

export type TripPricing = ReturnType<typeof createTripPricing>;

export function createTripPricing(
  { trips, commit }: Storage,
  { clock }: Ports,
  prices: PriceService,
) {
  // An id, because a typed price can equal the manual price with which the trip started.
  let manuallyPricedTripId: string | null = null;

  function findTrip(id: string): Trip | null {
    const recordingTrip = trips.getRecordingTrip();
    return recordingTrip?.id === id ? recordingTrip : trips.getTrip(id);
  }

  function saveCurrentPrice(trip: Trip): void {
    const price = prices.getCurrentPrice(trip.fuelType);
    if (price) {
      const { pricePerLitre, priceSource } = price;
      commit(() =>
        trips.saveTrip({ ...trip, pricePerLitre, priceSource, updatedAtMs: clock.getTimeMs() }),
      );
    }
  }

  return {
    /**
     * Replaces the price that `startedTrip` was stored with, unless the driver changes it first.
     * After a failed request the price stays, and its source becomes 'cached'.
     */
    async refreshStartPrice(startedTrip: Trip, position?: Coordinates): Promise<void> {
      await prices.refreshPrices(position);
      const trip = findTrip(startedTrip.id);
      if (
        trip !== null &&
        trip.id !== manuallyPricedTripId &&
        trip.pricePerLitre === startedTrip.pricePerLitre &&
        trip.priceSource === startedTrip.priceSource
      ) {
        saveCurrentPrice(trip);
      }
    },

    /** The price also becomes the current one, so that the next trip does not ask again. */
    setManualPrice(trip: Trip, pricePerLitre: number): void {
      commit(() => {
        prices.setManualPrice(trip.fuelType, pricePerLitre);
        saveCurrentPrice(trip);
      });
      manuallyPricedTripId = trip.id;
    },
  };
}
