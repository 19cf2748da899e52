import { MAXIMUM_BACKUP_SIZE_BYTES, type BackupHeader } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/backup-error';
import type { ConflictResolution } from '../../domain/backup/merge-records';
import { parseBackup } from '../../domain/backup/parse-backup';
import type { Storage } from '../../storage/create-storage';
import { createTripStaging } from '../../storage/trip-staging';
import type { PickedFile } from '../ports/files';
import type { Ports } from '../ports/ports';
import { splitIntoChunks, yieldToEventLoop } from './chunks';
import { createImportPreview, mergeHeader, type ImportPreview } from './import-merge';

export interface ImportProgress {
  checkedTripCount: number;
  /** Null while the file is being read. */
  tripCount: number | null;
}

type ProgressListener = (progress: ImportProgress) => void;

async function readBackupText(file: PickedFile): Promise<string> {
  try {
    if (file.sizeBytes > MAXIMUM_BACKUP_SIZE_BYTES) {
      throw new BackupError({ kind: 'tooLarge' });
    }
    return await file.readText();
  } finally {
    file.release();
  }
}

/** An import is prepared, which changes no stored data, and then committed or cancelled. */
export function createImportService(storage: Storage, { filePicker }: Ports) {
  const staging = createTripStaging(storage.database);
  let controller = new AbortController();
  let preparedHeader: BackupHeader | null = null;

  function cancelImport(): void {
    controller.abort();
    preparedHeader = null;
    staging.dropTable();
  }

  function assertRecordingTripIsNotStaged(): void {
    const recordingTrip = storage.trips.getRecordingTrip();
    if (recordingTrip !== null && staging.hasTrip(recordingTrip.id)) {
      throw new BackupError({ kind: 'tripIsRecording' });
    }
  }

  async function stageFile(file: PickedFile, signal: AbortSignal, onProgress?: ProgressListener) {
    onProgress?.({ checkedTripCount: 0, tripCount: null });
    const { header, tripEntries, parseTrip } = parseBackup(await readBackupText(file));
    const tripCount = tripEntries.length;
    for (const { startIndex, items } of splitIntoChunks(tripEntries)) {
      if (signal.aborted) {
        return null;
      }
      staging.addTrips(items.map((entry, index) => parseTrip(entry, startIndex + index)));
      onProgress?.({ checkedTripCount: startIndex + items.length, tripCount });
      await yieldToEventLoop();
    }
    if (signal.aborted) {
      return null;
    }
    assertRecordingTripIsNotStaged();
    preparedHeader = header;
    return createImportPreview(storage, header, staging.countChanges());
  }

  return {
    cancelImport,

    /**
     * Opens the file picker and validates the whole file. Resolves with null when the picker or
     * the import is cancelled, and rejects with a BackupError for a file that it refuses.
     */
    async prepareImport(onProgress?: ProgressListener): Promise<ImportPreview | null> {
      const file = await filePicker.pickFile();
      if (file === null) {
        return null;
      }
      cancelImport();
      controller = new AbortController();
      const { signal } = controller;
      try {
        staging.createTable();
        return await stageFile(file, signal, onProgress);
      } catch (error) {
        // After a cancellation, the staging table may belong to a later import.
        if (signal.aborted) {
          return null;
        }
        cancelImport();
        throw error;
      }
    },

    /**
     * Writes the prepared import in one transaction, and returns the number of trips written.
     * Conflicts are evaluated again, so a record that changed after the preview is also kept.
     * After a failure, nothing has changed and the call can be repeated.
     */
    async commitImport(resolution: ConflictResolution): Promise<number> {
      await yieldToEventLoop();
      const header = preparedHeader;
      if (header === null) {
        throw new Error('commitImport requires a completed prepareImport');
      }
      const writtenTripCount = storage.commit(() => {
        const newRiderIds = header.riders
          .map((rider) => rider.id)
          .filter((id) => storage.riders.getRider(id) === null);
        mergeHeader(storage, header, resolution);
        if (resolution === 'keep') {
          staging.restoreRiderLinks(newRiderIds);
        }
        return staging.mergeTrips(resolution);
      });
      cancelImport();
      return writtenTripCount;
    },
  };
}
