import type { BackupHeader } from '../../domain/backup/backup';
import {
  comparePayoutDetails,
  countChanges,
  getRecordsToWrite,
  type ChangeCounts,
  type ConflictResolution,
  type PayoutDetailsChange,
} from '../../domain/backup/merge-records';
import type { Storage } from '../../storage/create-storage';
import { readStoredRecords } from './stored-records';

export const IMPORTED_LISTS = ['trips', 'riders', 'payments', 'commuteRules'] as const;

export interface ImportPreview {
  header: BackupHeader;
  changes: Record<(typeof IMPORTED_LISTS)[number], ChangeCounts>;
  payoutDetailsChange: PayoutDetailsChange;
  /** True before set-up is finished. Only then are the file's vehicle and settings taken. */
  isRestore: boolean;
  hasConflicts: boolean;
  hasChanges: boolean;
}

export function createImportPreview(
  storage: Storage,
  header: BackupHeader,
  tripChanges: ChangeCounts,
): ImportPreview {
  const stored = readStoredRecords(storage);
  const changes = {
    trips: tripChanges,
    riders: countChanges(stored.riders, header.riders),
    payments: countChanges(stored.payments, header.payments),
    commuteRules: countChanges(stored.commuteRules, header.commuteRules),
  };
  const payoutDetailsChange = comparePayoutDetails(stored, header);
  const isRestore = !stored.settings.onboardingDone;
  const counts = Object.values(changes);
  const hasConflicts =
    payoutDetailsChange === 'conflict' || counts.some(({ conflictCount }) => conflictCount > 0);
  const hasAdditions = payoutDetailsChange === 'new' || counts.some(({ newCount }) => newCount > 0);
  const hasChanges = isRestore || hasConflicts || hasAdditions;
  return { header, changes, payoutDetailsChange, isRestore, hasConflicts, hasChanges };
}

/** Writes everything except the trips. Call it inside `storage.commit`. */
export function mergeHeader(
  storage: Storage,
  header: BackupHeader,
  resolution: ConflictResolution,
): void {
  const { records, riders, payments } = storage;
  const stored = readStoredRecords(storage);

  getRecordsToWrite(stored.riders, header.riders, resolution).forEach(riders.saveRider);
  getRecordsToWrite(stored.payments, header.payments, resolution).forEach(payments.savePayment);

  const rules = getRecordsToWrite(stored.commuteRules, header.commuteRules, resolution);
  if (rules.length > 0) {
    const rulesById = new Map([...stored.commuteRules, ...rules].map((rule) => [rule.id, rule]));
    records.set('commuteRules', [...rulesById.values()]);
  }

  const payoutChange = comparePayoutDetails(stored, header);
  if (payoutChange === 'new' || (payoutChange === 'conflict' && resolution === 'replace')) {
    records.set('payoutDetails', header.payoutDetails);
  }

  if (!stored.settings.onboardingDone) {
    records.set('vehicle', header.vehicle);
    // `autoDetect` is not copied: only the flow that checks the permissions may switch it on.
    records.set('settings', {
      ...stored.settings,
      radiusKm: header.settings.radiusKm,
      onboardingDone: true,
      lastExportAtMs: header.exportedAtMs,
    });
  }
}
