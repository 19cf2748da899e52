import type { CommuteRule } from '../domain/commute-rule';
import { EMPTY_PAYOUT_DETAILS, type PayoutDetails } from '../domain/payout-details';
import { EMPTY_PRICE_STATE, type PriceState } from '../domain/prices/price-state';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import { DEFAULT_VEHICLE, type Vehicle } from '../domain/vehicle';
import type { Database } from './database';

/** Small values that exist once. Each is one JSON row. */
interface Records {
  vehicle: Vehicle;
  settings: Settings;
  priceState: PriceState;
  lastPriceRequestAtMs: number | null;
  personalApiKey: string | null;
  payoutDetails: PayoutDetails;
  commuteRules: CommuteRule[];
  detectionPausedUntilMs: number | null;
  /** True once the driver has been notified of the current detection problem. */
  isAttentionNotified: boolean;
}

const DEFAULT_RECORDS: Records = {
  vehicle: DEFAULT_VEHICLE,
  settings: DEFAULT_SETTINGS,
  priceState: EMPTY_PRICE_STATE,
  lastPriceRequestAtMs: null,
  personalApiKey: null,
  payoutDetails: EMPTY_PAYOUT_DETAILS,
  commuteRules: [],
  detectionPausedUntilMs: null,
  isAttentionNotified: false,
};

export function createRecordRepository(database: Database) {
  return {
    get<Key extends keyof Records>(key: Key): Records[Key] {
      const [row] = database.queryAll<{ json: string }>('SELECT json FROM records WHERE key = ?', [
        key,
      ]);
      return row ? (JSON.parse(row.json) as Records[Key]) : DEFAULT_RECORDS[key];
    },

    set<Key extends keyof Records>(key: Key, value: Records[Key]): void {
      database.run('INSERT OR REPLACE INTO records (key, json) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
  };
}
