import type { Localization } from '../../i18n/localization';
import type { Storage } from '../../storage/create-storage';
import type { Ports } from '../ports/ports';
import { createExportService } from './export-service';
import { createImportService } from './import-service';

export function createBackupService(storage: Storage, ports: Ports, localization: Localization) {
  return {
    ...createExportService(storage, ports, localization),
    ...createImportService(storage, ports),
  };
}
