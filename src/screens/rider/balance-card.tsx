import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/card';
import { Text } from '../../components/text';
import { isSettled, type DetailedBalance } from '../../domain/balance';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';
import { describeUnpaidTrips } from './describe-unpaid-trips';

export function BalanceCard({ balance }: { balance: DetailedBalance }) {
  const { t } = useTranslation();
  const { formatCents, formatShortDate } = useFormat();
  const { clock, localization } = useServices();
  const { rider, balanceCents, unpaidTrips, lastPaidAtMs } = balance;

  function getCaptions(): { title: string; details?: string } {
    const nowMs = clock.getTimeMs();
    if (unpaidTrips !== null) {
      return {
        title: t('rider.balance.open', { name: rider.name }),
        details: describeUnpaidTrips(unpaidTrips, nowMs, localization),
      };
    }
    if (balanceCents < 0) {
      return {
        title: t('rider.balance.credit', { name: rider.name }),
        details: t('rider.balance.creditHint'),
      };
    }
    if (isSettled(balance) && lastPaidAtMs !== null) {
      return {
        title: t('rider.balance.settled'),
        details: t('rider.balance.lastPayment', { date: formatShortDate(lastPaidAtMs, nowMs) }),
      };
    }
    return { title: t('rider.balance.nothingOpen') };
  }

  const { title, details } = getCaptions();
  return (
    <HeroCard gap={0}>
      <Text tone="secondary">{title}</Text>
      <Text variant="display" tone={balanceCents > 0 ? 'highlight' : 'default'}>
        {formatCents(Math.abs(balanceCents))}
      </Text>
      {details && (
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
      )}
    </HeroCard>
  );
}
