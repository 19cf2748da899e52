import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/avatar';
import { ProgressBar } from '../../components/progress-bar';
import { RowLayout } from '../../components/row-layout';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { joinLabels, Touchable } from '../../components/touchable';
import { isSettled, type DetailedBalance } from '../../domain/balance';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';

interface BalanceRowProps {
  balance: DetailedBalance;
  /** The open amount that fills the bar. */
  largestCents: number;
}

export function BalanceRow({ balance, largestCents }: BalanceRowProps) {
  const { t } = useTranslation();
  const { formatCents, formatShortDate } = useFormat();
  const { clock } = useServices();
  const { rider, balanceCents, unpaidTrips, unpricedTripCount, tripCount, lastPaidAtMs } = balance;
  const hasSettledPill = isSettled(balance) && tripCount > 0;
  const amount = formatCents(Math.abs(balanceCents));

  function describeActivity(): string {
    if (balanceCents < 0) {
      return t('riders.row.credit');
    }
    if (unpaidTrips === null && lastPaidAtMs !== null) {
      return t('riders.row.paidOn', { date: formatShortDate(lastPaidAtMs, clock.getTimeMs()) });
    }
    return tripCount > 0
      ? t('common.tripCount', { count: unpaidTrips?.tripCount ?? tripCount })
      : t('riders.row.noTrips');
  }

  const activity = describeActivity();
  const subtitle = rider.isArchived ? `${t('riders.row.archived')} · ${activity}` : activity;
  const warning =
    unpricedTripCount > 0 ? t('riders.row.unpriced', { count: unpricedTripCount }) : undefined;
  const status = hasSettledPill ? t('riders.row.settled') : amount;

  return (
    <Touchable
      label={joinLabels(rider.name, status, subtitle, warning)}
      onPress={() => router.push(`/rider/${encodeURIComponent(rider.id)}`)}
    >
      <RowLayout leading={<Avatar name={rider.name} />}>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {rider.name}
            </Text>
            {hasSettledPill ? (
              <View style={styles.pill}>
                <StatusPill label={status} icon={Check} />
              </View>
            ) : (
              <Text weight="semibold" tone={balanceCents > 0 ? 'default' : 'secondary'} isTabular>
                {amount}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="secondary" style={styles.subtitle}>
              {subtitle}
            </Text>
            {balanceCents > 0 && (
              <View style={styles.bar}>
                <ProgressBar fraction={balanceCents / largestCents} label={null} />
              </View>
            )}
          </View>
          {warning && (
            <Text variant="caption" tone="warning">
              {warning}
            </Text>
          )}
        </View>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs, paddingVertical: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  // Keeps the row as high as one with an amount.
  pill: { marginVertical: -spacing.xs },
  // Aligns the bars of all rows.
  subtitle: { minWidth: 80, flexShrink: 1 },
  bar: { flex: 1 },
});
