import { router, useLocalSearchParams } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '../../components/message-screen';
import type { DetailedBalance } from '../../domain/balance';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export interface RiderContentProps {
  balance: DetailedBalance;
}

/** Renders `content` for the rider of the route's `id`, or says that the rider does not exist. */
export function RiderRoute({ content: Content }: { content: ComponentType<RiderContentProps> }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const balance = useQuery(useServices().balances.getDetailedBalance, id);

  if (balance === null) {
    return (
      <MessageScreen
        icon={UserX}
        title={t('rider.notFound.title')}
        message={t('rider.notFound.message')}
        action={{ label: t('rider.notFound.action'), onPress: () => router.dismissTo('/riders') }}
      />
    );
  }
  return <Content balance={balance} />;
}
