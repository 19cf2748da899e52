import { readFile, stat } from 'node:fs/promises';
import { createFakePorts } from '../dev/fakes/create-fake-ports';
import { openNodeDatabase } from '../dev/node-database';
import { BackupError } from '../src/domain/backup/backup-error';
import { toBackupTrip } from '../src/domain/backup/backup-trip';
import { describeProblem } from '../src/services/backup/problem-message';
import { createServices } from '../src/services/create-services';
import type { FilePicker } from '../src/services/ports/files';
import { createBackupRepository } from '../src/storage/backup-repository';

function createPathPicker(path: string): FilePicker {
  return {
    pickFile: async () => ({
      sizeBytes: (await stat(path)).size,
      readText: () => readFile(path, 'utf8'),
      release: () => undefined,
    }),
  };
}

/** Imports the file into an empty database and prints what was stored. Returns the exit code. */
async function inspectBackup(path: string): Promise<number> {
  const ports = { ...createFakePorts(openNodeDatabase()), filePicker: createPathPicker(path) };
  const { backup, balances, localization } = createServices(ports);
  try {
    await backup.prepareImport();
  } catch (error) {
    const { t } = localization;
    const { title, cause } =
      error instanceof BackupError
        ? describeProblem(error.problem, t)
        : { title: t('backup.problemTitle.unreadable'), cause: String(error) };
    console.log(`${title}\n${cause}`);
    return 1;
  }
  await backup.commitImport('keep');
  const result = {
    trips: createBackupRepository(ports.database).getAllTrips().map(toBackupTrip),
    balances: balances
      .getBalances()
      .map(({ riderId, balanceCents }) => ({ riderId, balanceCents })),
  };
  console.log(JSON.stringify(result));
  return 0;
}

const [path] = process.argv.slice(2);
if (path === undefined) {
  console.error('Usage: npm run -s inspect:backup -- FILE');
  process.exitCode = 2;
} else {
  void inspectBackup(path).then((exitCode) => {
    process.exitCode = exitCode;
  });
}
