import type { BackupRecords } from '../../domain/backup/backup';
import { omitUnknownRiders } from '../../domain/commute-rule';
import type { Storage } from '../../storage/create-storage';

/** Lists what a backup holds. Prices, positions and the API key are not part of it. */
export function readStoredRecords(storage: Storage): BackupRecords {
  const riders = storage.riders.getRiders();
  return {
    vehicle: storage.records.get('vehicle'),
    settings: storage.records.get('settings'),
    riders,
    payments: storage.payments.getPayments(),
    // No foreign key covers a rule's riders, and an import refuses an unknown one.
    commuteRules: omitUnknownRiders(storage.records.get('commuteRules'), riders),
    payoutDetails: storage.records.get('payoutDetails'),
  };
}
