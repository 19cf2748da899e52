import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { HeroCard, ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { showErrorToast } from '../../components/toast';
import { MAXIMUM_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import { BackupError } from '../../domain/backup/backup-error';
import { useFormat } from '../../hooks/use-format';
import { useNow } from '../../hooks/use-now';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { REMINDER_TRIP_COUNT } from '../../services/backup/export-service';

type ExportFormat = 'json' | 'csv';

function LastBackupCard({ lastExportAtMs }: { lastExportAtMs: number | null }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const nowMs = useNow();
  return (
    <HeroCard>
      <Text tone="secondary">{t('backup.overview.lastBackup')}</Text>
      <Text variant="figure" tone={lastExportAtMs === null ? 'default' : 'highlight'}>
        {lastExportAtMs === null
          ? t('backup.overview.noBackup')
          : formatDayAndTime(lastExportAtMs, nowMs)}
      </Text>
      <Text variant="caption" tone="secondary">
        {t('backup.overview.explanation')}
      </Text>
    </HeroCard>
  );
}

export function OverviewView({ onImport }: { onImport: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { backup } = useServices();
  const { lastExportAtMs, shouldRemind, hasTrips } = useQuery(backup.getExportStatus);
  const [runningFormat, setRunningFormat] = useState<ExportFormat | null>(null);

  async function exportFile(format: ExportFormat): Promise<void> {
    setRunningFormat(format);
    try {
      await (format === 'json' ? backup.exportBackup() : backup.exportCsv());
    } catch (error) {
      const key = error instanceof BackupError ? 'exportTooLarge' : 'exportFailed';
      showErrorToast(t(`backup.overview.${key}`, { sizeMb: MAXIMUM_BACKUP_SIZE_MB }));
    }
    setRunningFormat(null);
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          label={t('backup.overview.exportBackup')}
          icon={Share}
          isBusy={runningFormat === 'json'}
          isDisabled={runningFormat === 'csv'}
          onPress={() => exportFile('json')}
        />
      }
    >
      <LastBackupCard lastExportAtMs={lastExportAtMs} />
      {shouldRemind && (
        <Banner
          icon={History}
          tone="accent"
          message={t('backup.overview.reminder', { number: REMINDER_TRIP_COUNT })}
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconTile icon={ArchiveRestore} />}
          title={t('backup.overview.import')}
          subtitle={t('backup.overview.importHint')}
          hasChevron
          isDisabled={runningFormat !== null}
          onPress={onImport}
        />
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={t('backup.overview.exportCsv')}
          subtitle={t(hasTrips ? 'backup.overview.csvHint' : 'backup.overview.csvNoTrips')}
          trailing={
            runningFormat === 'csv' && <ActivityIndicator aria-hidden color={colors.accent} />
          }
          hasChevron={runningFormat !== 'csv'}
          isDisabled={!hasTrips || runningFormat !== null}
          onPress={() => exportFile('csv')}
        />
      </ListCard>
      <Banner icon={Lock} tone="neutral" message={t('backup.overview.privacy')} />
    </Screen>
  );
}
