import { DriveSimulator } from '../../dev/fakes/drive-simulator';
import { openNodeApp, type NodeApp } from '../../dev/node-app';
import { seedSampleData } from '../../dev/sample-data';
import { createStorage } from '../../src/storage/create-storage';
import { UNDO_WINDOW_MS } from '../../src/services/trip-deletion-service';

export const STEP_KINDS = ['record', 'complete', 'import', 'delete'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

/** One operation that the app acknowledges to the user or to the system. */
export interface Step {
  kind: StepKind;
  run: () => unknown;
}

const BATCH_COUNT = 8;
const IMPORTED_TRIP_COUNT = 500;

async function createBackupText(): Promise<string> {
  const { ports, services } = openNodeApp();
  seedSampleData(createStorage(ports.database), ports.clock.getTimeMs(), IMPORTED_TRIP_COUNT);
  await services.backup.exportBackup();
  return ports.shareSheet.sharedFiles[0]?.content ?? '';
}

/** Deterministic: in every process, the same steps leave the same rows. */
export async function createWorkload({ ports, services }: NodeApp): Promise<Step[]> {
  const { recording, backup, history, tripDeletion } = services;
  // With a manual price and no service, the start of a trip changes its row in one transaction.
  ports.priceServer.behavior = 'offline';
  services.prices.setManualPrice('e10', 1.8);
  ports.filePicker.nextFile = { content: await createBackupText() };
  const car = new DriveSimulator(recording, ports.clock);
  const getNewestTripIds = (count: number) => history.getTripPage(null, count).map(({ id }) => id);

  const batchSteps = Array.from({ length: BATCH_COUNT }, (): Step => ({
    kind: 'record',
    run: () => car.deliverBatches(10_000, 60),
  }));
  const tripSteps: Step[] = [
    { kind: 'record', run: recording.startTrip },
    ...batchSteps,
    { kind: 'complete', run: recording.stopTrip },
  ];
  const createDeletionSteps = (tripCount: number): Step[] => [
    { kind: 'delete', run: () => tripDeletion.deleteTrips(getNewestTripIds(tripCount)) },
    { kind: 'delete', run: () => ports.clock.advanceBy(UNDO_WINDOW_MS) },
  ];
  const importSteps: Step[] = [
    { kind: 'import', run: () => backup.prepareImport() },
    { kind: 'import', run: () => backup.commitImport('replace') },
  ];

  return [
    ...tripSteps,
    ...importSteps,
    ...createDeletionSteps(1),
    ...tripSteps,
    ...createDeletionSteps(200),
    ...importSteps,
  ];
}
