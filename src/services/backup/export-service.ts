import { lightFormat } from 'date-fns/lightFormat';
import { serializeBackup, serializeTrip } from '../../domain/backup/serialize-backup';
import type { Localization } from '../../i18n/localization';
import { createBackupRepository } from '../../storage/backup-repository';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import { mapInChunks, yieldToEventLoop } from './chunks';
import { readStoredRecords } from './stored-records';
import { createTripsCsv } from './trips-csv';

/** About two weeks of commuting. */
export const REMINDER_TRIP_COUNT = 30;

export interface ExportStatus {
  /** The time of the last JSON backup. A CSV cannot be restored, so it does not count. */
  lastExportAtMs: number | null;
  /** True once `REMINDER_TRIP_COUNT` trips are newer than the last backup. */
  shouldRemind: boolean;
  hasTrips: boolean;
}

export function createExportService(
  storage: Storage,
  { clock, shareSheet }: Ports,
  localization: Localization,
) {
  const { records, commit } = storage;
  const repository = createBackupRepository(storage.database);

  function createFileName(kind: 'backup' | 'csv', extension: string): string {
    const date = lightFormat(clock.getTimeMs(), 'yyyy-MM-dd');
    return `${localization.t(`backup.fileName.${kind}`)}-${date}.${extension}`;
  }

  return {
    getExportStatus(): ExportStatus {
      const { lastExportAtMs } = records.get('settings');
      const newTripCount = repository.countTripsCreatedAfter(
        lastExportAtMs ?? -1,
        REMINDER_TRIP_COUNT,
      );
      return {
        lastExportAtMs,
        shouldRemind: newTripCount === REMINDER_TRIP_COUNT,
        hasTrips: storage.trips.getNewestTrips(1).length > 0,
      };
    },

    /** Opens the share sheet with the JSON backup. */
    async exportBackup(): Promise<void> {
      await yieldToEventLoop();
      // No `await` separates these reads, so they are one consistent snapshot.
      const header = { ...readStoredRecords(storage), exportedAtMs: clock.getTimeMs() };
      const trips = repository.getAllTrips();
      await shareSheet.shareFile({
        fileName: createFileName('backup', 'json'),
        mimeType: 'application/json',
        content: serializeBackup(header, await mapInChunks(trips, serializeTrip)),
      });
      const lastExportAtMs = header.exportedAtMs;
      commit(() => records.set('settings', { ...records.get('settings'), lastExportAtMs }));
    },

    /** Opens the share sheet with a CSV of the trips. */
    async exportCsv(): Promise<void> {
      await yieldToEventLoop();
      const trips = repository.getAllTrips();
      await shareSheet.shareFile({
        fileName: createFileName('csv', 'csv'),
        mimeType: 'text/csv',
        content: await createTripsCsv(trips, storage.riders.getRiders(), localization),
      });
    },
  };
}
