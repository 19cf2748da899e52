import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/card';
import { Text } from '../../components/text';
import { sumOpenCents, type Balance } from '../../domain/balance';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';

export function TotalCard({ balances }: { balances: Balance[] }) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormat();
  const income = useQuery(useServices().payments.getRecentIncome);
  const openCount = balances.filter(({ balanceCents }) => balanceCents > 0).length;
  const details = [
    openCount > 0 && t('riders.total.fromRiders', { count: openCount }),
    income &&
      t('riders.total.received', {
        amount: formatCents(income.paidCents),
        month: formatDate(income.monthStartMs, 'month'),
      }),
  ].filter(Boolean);

  return (
    <HeroCard gap={0}>
      <Text tone="secondary">
        {t(openCount > 0 ? 'riders.total.open' : 'riders.total.nothingOpen')}
      </Text>
      <Text variant="display" tone="highlight">
        {formatCents(sumOpenCents(balances))}
      </Text>
      <Text variant="caption" tone="secondary">
        {details.length > 0 ? details.join(' · ') : t('riders.total.hint')}
      </Text>
    </HeroCard>
  );
}
