import { createAppStore } from './app-store';
import { createBalanceRepository } from './balance-repository';
import { runInTransaction, type Database } from './database';
import { createDetectorRepository } from './detector-repository';
import { createHistoryRepository } from './history-repository';
import { migrateDatabase } from './migrations';
import { createPaymentRepository } from './payment-repository';
import { createRecordRepository } from './record-repository';
import { createRiderRepository } from './rider-repository';
import { createTripRepository } from './trip-repository';

export type Storage = ReturnType<typeof createStorage>;

export function createStorage(database: Database) {
  migrateDatabase(database);
  const records = createRecordRepository(database);
  const store = createAppStore({
    vehicle: records.get('vehicle'),
    settings: records.get('settings'),
    dataRevision: 0,
    isRefreshingPrice: false,
    liveFigures: null,
    activeTripProblem: null,
    detectionStatus: { state: 'off', problem: null },
    locationAccess: null,
  });

  /** Runs `operation` in one transaction, and updates the store once that is on disk. */
  function commit<Result>(operation: () => Result): Result {
    const result = runInTransaction(database, operation);
    // A nested commit leaves the store to the outermost one.
    if (!database.isInTransaction()) {
      store.set('vehicle', records.get('vehicle'));
      store.set('settings', records.get('settings'));
      store.set('dataRevision', store.get('dataRevision') + 1);
    }
    return result;
  }

  return {
    database,
    store,
    commit,
    records,
    trips: createTripRepository(database),
    history: createHistoryRepository(database),
    detector: createDetectorRepository(database),
    riders: createRiderRepository(database),
    payments: createPaymentRepository(database),
    balances: createBalanceRepository(database),
  };
}
