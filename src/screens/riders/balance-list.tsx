import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/card';
import { ListRow } from '../../components/list-row';
import { useTheme } from '../../components/theme';
import { isSettled, type DetailedBalance } from '../../domain/balance';
import { BalanceRow } from './balance-row';

/** An archived rider stays in the main list until the balance is settled. */
const isCollapsed = (balance: DetailedBalance) => balance.rider.isArchived && isSettled(balance);

export function BalanceList({ balances }: { balances: DetailedBalance[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedBalances = balances.filter(isCollapsed);
  const largestCents = Math.max(...balances.map(({ balanceCents }) => balanceCents));
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  const renderRow = (balance: DetailedBalance) => (
    <BalanceRow key={balance.riderId} balance={balance} largestCents={largestCents} />
  );

  return (
    <ListCard>
      {balances.filter((balance) => !isCollapsed(balance)).map(renderRow)}
      {collapsedBalances.length > 0 && (
        <ListRow
          icon={Archive}
          title={t('riders.archivedRiders')}
          value={String(collapsedBalances.length)}
          trailing={<Chevron size={20} color={colors.textSecondary} />}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && collapsedBalances.map(renderRow)}
    </ListCard>
  );
}
