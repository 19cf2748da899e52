import type { BackupRecords } from '../../domain/backup/backup';
import type { Storage } from '../../storage/create-storage';

/** Lists what a backup holds. Prices, positions and the API key are not part of it. */
export function readStoredRecords(storage: Storage): BackupRecords {
  const riders = storage.riders.getRiders();
  const riderIds = new Set(riders.map((rider) => rider.id));
  return {
    vehicle: storage.records.get('vehicle'),
    settings: storage.records.get('settings'),
    riders,
    payments: storage.payments.getPayments(),
    // No foreign key covers a rule's riders, and an import refuses an unknown one.
    commuteRules: storage.records
      .get('commuteRules')
      .map((rule) => ({ ...rule, riderIds: rule.riderIds.filter((id) => riderIds.has(id)) }))
      .filter((rule) => rule.riderIds.length > 0),
    payoutDetails: storage.records.get('payoutDetails'),
  };
}
