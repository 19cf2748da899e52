import { describeProblem } from '../../src/services/backup/problem-message';
import { createBackupRepository } from '../../src/storage/backup-repository';
import { createTestServices } from './create-test-services';

export const PAYOUT_DETAILS = {
  accountHolder: 'Erika Mustermann',
  iban: 'DE89370400440532013000',
  paypalName: null,
};

export const OTHER_PAYOUT_DETAILS = {
  accountHolder: 'Max Mustermann',
  iban: 'DE02120300000000202051',
  paypalName: null,
};

/** Has only the specification's fields. It equals `buildTrip()`. */
export function buildFileTrip(overrides = {}) {
  return {
    id: 'trip-1',
    startedAt: '2027-01-11T06:42:00.000Z',
    endedAt: '2027-01-11T06:42:00.000Z',
    distanceKm: 100,
    riders: 1,
    fuelType: 'e10',
    consumptionL100: 7,
    pricePerLitre: 1.8,
    priceSource: 'manual',
    totalCost: 12.6,
    perPersonCost: 12.6,
    source: 'manual',
    status: 'completed',
    note: null,
    createdAt: '2027-01-11T06:42:00.000Z',
    updatedAt: '2027-01-11T06:42:00.000Z',
    ...overrides,
  };
}

export function buildFileTrips(tripCount: number) {
  return Array.from({ length: tripCount }, (_, index) => buildFileTrip({ id: `trip-${index}` }));
}

export function buildFilePayment(overrides = {}) {
  const paidAt = '2027-01-10T12:00:00.000Z';
  return { id: 'payment-1', riderId: 'anna', amountCents: 500, paidAt, ...overrides };
}

/** Has only the specification's fields. */
export function buildBackupFile(overrides = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-01-11T08:00:00.000Z',
    vehicle: {
      fuelType: 'diesel',
      consumptionPreset: 'economy',
      consumptionL100: 5,
      updatedAt: '2027-01-01T00:00:00.000Z',
    },
    settings: { autoDetect: true, radiusKm: 25, onboardingDone: true, lastExportAt: null },
    trips: [buildFileTrip()],
    ...overrides,
  };
}

export function buildBackupText(overrides = {}): string {
  return JSON.stringify(buildBackupFile(overrides), null, 2);
}

/** `createTestServices`, with shortcuts for the file picker and the share sheet. */
export function createBackupFixture({ isOnboarded = true, language = 'en' } = {}) {
  const testServices = createTestServices({ language });
  const { ports, services } = testServices;
  services.settings.updateSettings({ onboardingDone: isOnboarded });

  function previewImport(content: string, onProgress?) {
    ports.filePicker.nextFile = { content };
    return services.backup.prepareImport(onProgress);
  }

  return {
    ...testServices,
    previewImport,
    getAllTrips: createBackupRepository(ports.database).getAllTrips,

    async importText(content: string, resolution = 'keep') {
      await previewImport(content);
      return services.backup.commitImport(resolution);
    },

    /** Resolves with null for a file that is accepted. */
    getRefusal(content: string) {
      return previewImport(content).then(
        () => null,
        (error) => describeProblem(error.problem, services.localization.t),
      );
    },

    async exportBackupText() {
      await services.backup.exportBackup();
      return ports.shareSheet.sharedFiles.at(-1).content;
    },

    async exportCsvText() {
      await services.backup.exportCsv();
      return ports.shareSheet.sharedFiles.at(-1).content;
    },
  };
}
