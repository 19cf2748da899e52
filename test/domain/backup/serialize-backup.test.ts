import { parseBackup } from '../../../src/domain/backup/parse-backup';
import { serializeBackup, serializeTrip } from '../../../src/domain/backup/serialize-backup';
import { buildBackupText } from '../../support/backup-files';
import { buildTrip } from '../../support/build-trip';

test('refuses to write a backup whose UTF-8 size an import would refuse', () => {
  const { header } = parseBackup(buildBackupText());
  const tripLine = serializeTrip(buildTrip({ note: '€'.repeat(17_000_000) }));

  expect(() => serializeBackup(header, [tripLine])).toThrow('kind=tooLarge');
});
