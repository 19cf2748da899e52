import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/avatar';
import { ProgressBar } from '../../components/progress-bar';
import { RowLayout } from '../../components/row-layout';
import { StatusPill } from '../../components/status-pill';
import { Text } from '../../components/text';
import { spacing, useHasLargeText } from '../../components/theme';
import { joinLabels, Touchable } from '../../components/touchable';
import { isSettled, type DetailedBalance } from '../../domain/balance';
import { getRiderPath } from '../../hooks/route-paths';
import { useFormat } from '../../hooks/use-format';
import { useServices } from '../../hooks/use-services';

/** Keeps the bar of a small balance visible beside a large one. */
const MINIMUM_BAR_FRACTION = 0.04;

interface BalanceRowProps {
  balance: DetailedBalance;
  /** The open amount that fills the bar. */
  largestCents: number;
}

export function BalanceRow({ balance, largestCents }: BalanceRowProps) {
  const { t } = useTranslation();
  const { formatCents, formatShortDate } = useFormat();
  const hasLargeText = useHasLargeText();
  const { clock } = useServices();
  const { rider, balanceCents, unpaidTrips, unpricedTripCount, tripCount, lastPaidAtMs } = balance;
  const amount = formatCents(Math.abs(balanceCents));

  function getPill() {
    if (balanceCents < 0) {
      return { label: t('riders.row.credit', { amount }), tone: 'neutral' as const };
    }
    return isSettled(balance) && tripCount > 0
      ? { label: t('riders.row.settled'), icon: Check }
      : null;
  }

  function describeActivity(): string {
    if (unpaidTrips === null && lastPaidAtMs !== null) {
      return t('riders.row.paidOn', { date: formatShortDate(lastPaidAtMs, clock.getTimeMs()) });
    }
    return tripCount > 0
      ? t('common.tripCount', { count: unpaidTrips?.tripCount ?? tripCount })
      : t('riders.row.noTrips');
  }

  const pill = getPill();
  const activity = describeActivity();
  const archivedNote = rider.isArchived ? t('riders.row.archived') : undefined;
  const warning =
    unpricedTripCount > 0 ? t('riders.row.unpriced', { count: unpricedTripCount }) : undefined;

  return (
    <Touchable
      label={joinLabels(rider.name, pill?.label ?? amount, activity, archivedNote, warning)}
      onPress={() => router.push(getRiderPath(rider.id))}
    >
      <RowLayout leading={<Avatar name={rider.name} />}>
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text weight="semibold" numberOfLines={2} style={styles.name}>
              {rider.name}
            </Text>
            {pill ? (
              <View style={styles.pill}>
                <StatusPill {...pill} />
              </View>
            ) : (
              <Text weight="semibold" tone={balanceCents > 0 ? 'default' : 'secondary'} isTabular>
                {amount}
              </Text>
            )}
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="secondary" style={styles.subtitle}>
              {activity}
            </Text>
            {balanceCents > 0 && !hasLargeText && (
              <View style={styles.bar}>
                <ProgressBar
                  fraction={Math.max(balanceCents / largestCents, MINIMUM_BAR_FRACTION)}
                  label={null}
                />
              </View>
            )}
          </View>
          {archivedNote && (
            <Text variant="caption" tone="secondary">
              {archivedNote}
            </Text>
          )}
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
  pill: { maxWidth: '70%', marginVertical: -spacing.xs },
  subtitle: { flex: 1 },
  bar: { width: '55%' },
});
