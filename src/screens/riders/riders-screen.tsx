import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { ListCard } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { TabScreen } from '../../components/tab-screen';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { BalanceList } from './balance-list';
import { ReviewCard } from './review-card';
import { TotalCard } from './total-card';

const openRiderForm = () => router.push('/rider/new');

export function RidersScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const balances = useQuery(services.balances.getDetailedBalances);
  const hasRiders = balances.length > 0;

  return (
    <TabScreen
      title={t('shell.tabs.riders')}
      trailing={
        <IconButton
          label={t('riders.add')}
          icon={UserPlus}
          variant="tinted"
          onPress={openRiderForm}
        />
      }
    >
      {hasRiders && <TotalCard balances={balances} />}
      <ReviewCard />
      {hasRiders ? (
        <BalanceList balances={balances} />
      ) : (
        <EmptyState
          icon={Users}
          title={t('riders.empty.title')}
          message={t('riders.empty.message')}
        >
          <Button label={t('riders.empty.action')} onPress={openRiderForm} />
        </EmptyState>
      )}
      <ListCard>
        <ListRow
          icon={CalendarClock}
          title={t('riders.rules.title')}
          subtitle={t('riders.rules.subtitle')}
          hasChevron
          onPress={() => router.push('/rules')}
        />
        <ListRow
          icon={Landmark}
          title={t('riders.payoutDetails.title')}
          subtitle={t('riders.payoutDetails.subtitle')}
          hasChevron
          onPress={() => router.push('/payout-details')}
        />
      </ListCard>
    </TabScreen>
  );
}
