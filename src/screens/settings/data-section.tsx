import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function DataSection() {
  const { t } = useTranslation();
  const { backup, payments } = useServices();
  const { formatDate } = useFormat();
  const { lastExportAtMs } = useQuery(backup.getExportStatus);
  const { iban, paypalName } = useQuery(payments.getPayoutDetails);
  const payoutMethods = [iban && `IBAN …${iban.slice(-4)}`, paypalName && 'PayPal'].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <ListCard>
        <ListRow
          icon={Landmark}
          title={t('settings.data.payout')}
          subtitle={payoutMethods.join(' · ') || t('settings.data.payoutEmpty')}
          hasChevron
          onPress={() => router.navigate('/payout-details')}
        />
        <ListRow
          icon={Archive}
          title={t('settings.data.backup')}
          subtitle={
            lastExportAtMs === null
              ? t('settings.data.noBackup')
              : t('settings.data.lastBackup', { date: formatDate(lastExportAtMs, 'date') })
          }
          hasChevron
          onPress={() => router.navigate('/backup')}
        />
      </ListCard>
    </>
  );
}
