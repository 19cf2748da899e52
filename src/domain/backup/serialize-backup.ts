import { countUtf8Bytes } from '../text';
import type { Trip } from '../trip';
import { MAXIMUM_BACKUP_SIZE_BYTES, type BackupHeader } from './backup';
import { BackupError } from './backup-error';
import { toBackupHeader } from './backup-header';
import { toBackupTrip } from './backup-trip';

/** One line: indenting the trips would add a third to the file's size. */
export function serializeTrip(trip: Trip): string {
  return `    ${JSON.stringify(toBackupTrip(trip))}`;
}

/** `tripLines` come from `serializeTrip`. Throws a BackupError if an import would refuse the size. */
export function serializeBackup(header: BackupHeader, tripLines: string[]): string {
  const openHeader = JSON.stringify(toBackupHeader(header), null, 2).slice(0, -'\n}'.length);
  // An import takes an unescaped U+FFFD for a decoding error.
  const text = `${openHeader},\n  "trips": [\n${tripLines.join(',\n')}\n  ]\n}\n`.replaceAll(
    '\ufffd',
    '\\ufffd',
  );
  if (countUtf8Bytes(text) > MAXIMUM_BACKUP_SIZE_BYTES) {
    throw new BackupError({ kind: 'tooLarge' });
  }
  return text;
}
