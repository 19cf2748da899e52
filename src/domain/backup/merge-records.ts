import type { PayoutDetails } from '../payout-details';
import type { BackupRecords } from './backup';

/** What happens to a stored record that differs from the file's record with the same id. */
export type ConflictResolution = 'keep' | 'replace';

export interface ChangeCounts {
  newCount: number;
  conflictCount: number;
  identicalCount: number;
}

export type PayoutDetailsChange = 'none' | 'new' | 'conflict';

/** Compares records whose values are primitives or arrays of primitives. */
function isSameRecord<Item extends object>(left: Item, right: Item): boolean {
  const keys = Object.keys(right);
  return JSON.stringify(left, keys) === JSON.stringify(right, keys);
}

function compareRecords<Item extends { id: string }>(stored: Item[], imported: Item[]) {
  const storedById = new Map(stored.map((item) => [item.id, item]));
  const added = imported.filter((item) => !storedById.has(item.id));
  const conflicting = imported.filter(
    (item) => !isSameRecord(storedById.get(item.id) ?? item, item),
  );
  return { added, conflicting };
}

export function countChanges<Item extends { id: string }>(
  stored: Item[],
  imported: Item[],
): ChangeCounts {
  const { added, conflicting } = compareRecords(stored, imported);
  return {
    newCount: added.length,
    conflictCount: conflicting.length,
    identicalCount: imported.length - added.length - conflicting.length,
  };
}

export function getRecordsToWrite<Item extends { id: string }>(
  stored: Item[],
  imported: Item[],
  resolution: ConflictResolution,
): Item[] {
  const { added, conflicting } = compareRecords(stored, imported);
  return resolution === 'replace' ? [...added, ...conflicting] : added;
}

function isEmpty(details: PayoutDetails): boolean {
  return Object.values(details).every((value) => value === null);
}

/** The details merge as one record: a stored IBAN must never be paired with the file's holder. */
export function comparePayoutDetails(
  { payoutDetails: stored }: BackupRecords,
  { payoutDetails: imported }: BackupRecords,
): PayoutDetailsChange {
  if (isEmpty(imported) || isSameRecord(stored, imported)) {
    return 'none';
  }
  return isEmpty(stored) ? 'new' : 'conflict';
}
