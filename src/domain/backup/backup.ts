import type { CommuteRule } from '../commute-rule';
import type { PayoutDetails } from '../payout-details';
import type { Payment, Rider } from '../rider';
import type { Settings } from '../settings';
import type { Vehicle } from '../vehicle';

export const SCHEMA_VERSION = 1;
export const MAXIMUM_BACKUP_SIZE_MB = 50;
export const MAXIMUM_BACKUP_SIZE_BYTES = MAXIMUM_BACKUP_SIZE_MB * 1_000_000;

/** Everything in a backup except the trips, which are processed in chunks. */
export interface BackupRecords {
  vehicle: Vehicle;
  settings: Settings;
  riders: Rider[];
  payments: Payment[];
  commuteRules: CommuteRule[];
  payoutDetails: PayoutDetails;
}

export interface BackupHeader extends BackupRecords {
  exportedAtMs: number;
}
