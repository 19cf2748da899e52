import { createLocalization } from '../i18n/localization';
import { createStorage, type Storage } from '../storage/create-storage';
import { createBackupService } from './backup/backup-service';
import { createBalanceService } from './balance-service';
import { createCommuteRuleService } from './commute-rule-service';
import { createHistoryService } from './history-service';
import { createPaymentService } from './payment-service';
import type { Ports } from './ports/ports';
import { createPriceService } from './prices/price-service';
import { createRecordingServices } from './recording/create-recording-services';
import { createRiderService } from './rider-service';
import { createReviewService } from './review-service';
import { createSettingsService } from './settings-service';
import { createTripDeletionService } from './trip-deletion-service';
import { createTripService } from './trip-service';

export type Services = ReturnType<typeof createServices>;

function openStorage(ports: Ports): Storage {
  const database = ports.openDatabase();
  try {
    return createStorage(database);
  } catch (error) {
    database.close();
    throw error;
  }
}

/** The screens and the background tasks share one result. Throws if the database cannot be opened. */
export function createServices(ports: Ports) {
  const storage = openStorage(ports);
  const localization = createLocalization(ports.language);
  const settings = createSettingsService(storage, ports.clock);
  const prices = createPriceService(storage, ports);
  const commuteRules = createCommuteRuleService(storage, ports);

  return {
    store: storage.store,
    clock: ports.clock,
    lifecycle: ports.lifecycle,
    nativeUi: ports.nativeUi,
    shareSheet: ports.shareSheet,
    appVersion: ports.config.appVersion,
    localization,
    settings,
    prices,
    commuteRules,
    ...createRecordingServices(storage, ports, { localization, prices, commuteRules }),
    riders: createRiderService(storage, ports),
    balances: createBalanceService(storage, ports.clock),
    payments: createPaymentService(storage, ports),
    trips: createTripService(storage, ports, prices),
    history: createHistoryService(storage),
    review: createReviewService(storage, ports.clock),
    tripDeletion: createTripDeletionService(storage, ports),
    backup: createBackupService(storage, ports, localization),
  };
}
