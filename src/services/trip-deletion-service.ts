import { SECOND_MS } from '../domain/durations';
import type { Storage } from '../storage/create-storage';
import { truncateWriteAheadLog } from '../storage/database';
import type { Ports } from './ports/ports';

export const UNDO_WINDOW_MS = 5 * SECOND_MS;

/**
 * A deletion is marked on disk at once, which hides its trips from every query, and is completed
 * after the undo window. After a process kill inside the window, the next start completes it.
 */
export function createTripDeletionService(
  { database, trips, commit }: Storage,
  { clock, createId }: Ports,
) {
  const timerCancellers = new Map<string, () => void>();

  function completeDeletion(deletionId: string): void {
    timerCancellers.delete(deletionId);
    try {
      trips.completeDeletion(deletionId);
      truncateWriteAheadLog(database);
    } catch {
      // The trips stay hidden, and the next start tries again.
    }
  }

  trips.getPendingDeletionIds().forEach(completeDeletion);

  return {
    /** Returns the deletion's id, for `undoDeletion`. */
    deleteTrips(tripIds: string[]): string {
      const deletionId = createId();
      commit(() => tripIds.forEach((tripId) => trips.markForDeletion(tripId, deletionId)));
      timerCancellers.set(
        deletionId,
        clock.startTimer(UNDO_WINDOW_MS, () => completeDeletion(deletionId)),
      );
      return deletionId;
    },

    /** Returns false when the undo window has closed. */
    undoDeletion(deletionId: string): boolean {
      const cancelTimer = timerCancellers.get(deletionId);
      if (cancelTimer === undefined) {
        return false;
      }
      commit(() => trips.cancelDeletion(deletionId));
      cancelTimer();
      timerCancellers.delete(deletionId);
      return true;
    },
  };
}
