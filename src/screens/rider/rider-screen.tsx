import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { getRiderPath } from '../../hooks/route-paths';
import { BalanceCard } from './balance-card';
import { RiderRoute, type RiderContentProps } from './rider-route';
import { StatementSection } from './statement-section';
import { UnpricedTripsBanner } from './unpriced-trips-banner';

function RiderContent({ balance }: RiderContentProps) {
  const { t } = useTranslation();
  const { rider, balanceCents, tripCount, paymentCount } = balance;
  const path = getRiderPath(rider.id);

  return (
    <Screen
      title={rider.name}
      headerRight={
        <IconButton
          label={t('rider.form.editTitle')}
          icon={Pencil}
          onPress={() => router.push(`${path}/edit`)}
        />
      }
      footer={
        balanceCents > 0 ? (
          <Button
            label={t('rider.settleUp.action')}
            icon={QrCodeIcon}
            onPress={() => router.push(`${path}/settle-up`)}
          />
        ) : (
          <Button
            label={t('rider.payment.record')}
            variant="secondary"
            onPress={() => router.push(`${path}/payment`)}
          />
        )
      }
    >
      <BalanceCard balance={balance} />
      <UnpricedTripsBanner balance={balance} />
      {tripCount + paymentCount > 0 ? (
        <StatementSection rider={rider} />
      ) : (
        <EmptyState
          title={t('riders.row.noTrips')}
          message={t('rider.balance.noTripsHint', { name: rider.name })}
        />
      )}
    </Screen>
  );
}

export function RiderScreen() {
  return <RiderRoute content={RiderContent} />;
}
