import { router } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { ListRow } from '../../components/list-row';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function BackupReminder() {
  const { t } = useTranslation();
  const { shouldRemind } = useQuery(useServices().backup.getExportStatus);

  if (!shouldRemind) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={HardDriveDownload} tone="neutral" />}
        title={t('home.backupReminder.title')}
        subtitle={t('home.backupReminder.message')}
        hasChevron
        onPress={() => router.push('/backup')}
      />
    </ListCard>
  );
}
