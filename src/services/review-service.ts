import type { RiderSelection } from '../domain/rider';
import { isSimilarTrip, SIMILAR_TRIP_LOOKBACK_MS } from '../domain/similar-trip';
import type { Trip } from '../domain/trip';
import { canMergeTrips, mergeTrips } from '../domain/trip-merge';
import type { Storage } from '../storage/create-storage';
import type { Clock } from './ports/system';

export interface MergeProposal {
  previousTrip: Trip;
  mergedTrip: Trip;
}

export function createReviewService({ trips, riders, history, commit }: Storage, clock: Clock) {
  /** What a merge with the directly preceding trip would give, or null if it is not offered. */
  function getMergeProposal(id: string): MergeProposal | null {
    const trip = trips.getTrip(id);
    if (trip === null) {
      return null;
    }
    const [previousTrip] = history.getTripPage(trip, 1);
    if (previousTrip === undefined || !canMergeTrips(previousTrip, trip)) {
      return null;
    }
    return { previousTrip, mergedTrip: mergeTrips(previousTrip, trip, clock.getTimeMs()) };
  }

  return {
    getReviewCount: history.getReviewCount,
    getReviewPage: history.getReviewPage,
    getMergeProposal,

    /**
     * The riders of the last similar reviewed trip, without archived ones. Null if there is no
     * such trip or if that leaves only the driver.
     */
    getSuggestedRiders(id: string): RiderSelection | null {
      const trip = trips.getTrip(id);
      if (trip === null) {
        return null;
      }
      const similarTrip = history
        .getReviewedTrips(
          trip.startedAtMs - SIMILAR_TRIP_LOOKBACK_MS,
          trip.startedAtMs + SIMILAR_TRIP_LOOKBACK_MS,
        )
        .find((candidate) => isSimilarTrip(trip, candidate));
      if (similarTrip === undefined) {
        return null;
      }
      const archivedRiders = riders.getRiders().filter((rider) => rider.isArchived);
      const riderIds = similarTrip.riderIds.filter(
        (riderId) => !archivedRiders.some((rider) => rider.id === riderId),
      );
      const riderCount = similarTrip.riderCount - (similarTrip.riderIds.length - riderIds.length);
      return riderCount > 1 ? { riderCount, riderIds } : null;
    },

    /** Marks the trips as reviewed, with the riders that they have. */
    confirmTrips(ids: string[]): void {
      const updatedAtMs = clock.getTimeMs();
      commit(() => {
        for (const trip of ids.map(trips.getTrip)) {
          if (trip !== null) {
            trips.saveTrip({ ...trip, needsReview: false, updatedAtMs });
          }
        }
      });
    },

    confirmAllTrips(): void {
      commit(() => history.markAllReviewed(clock.getTimeMs()));
    },

    /** Applies `getMergeProposal(id)` in one transaction. Throws if there is none. */
    mergeWithPreviousTrip(id: string): void {
      const proposal = getMergeProposal(id);
      if (proposal === null) {
        throw new Error(`trip id=${id} has no previous trip that it can be merged with`);
      }
      commit(() => {
        trips.saveTrip(proposal.mergedTrip);
        trips.deleteMergedTrip(id, proposal.mergedTrip.id);
      });
    },
  };
}
