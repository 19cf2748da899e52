import { addMonths } from 'date-fns/addMonths';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Divider } from '../../components/divider';
import { IconButton } from '../../components/icon-button';
import { KeyValueRow } from '../../components/key-value-row';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { clampToRange } from '../../domain/limits';
import type { Rider } from '../../domain/rider';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useRunAction } from '../../hooks/use-run-action';
import { useServices } from '../../hooks/use-services';
import { PaymentList } from './payment-list';
import { ShareList } from './share-list';
import { buildStatementText, getSummaryLines } from './statement-text';

/** Opens on the month of the rider's last trip or payment. */
export function StatementSection({ rider }: { rider: Rider }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { balances, localization, shareSheet } = useServices();
  const runAction = useRunAction();
  const { firstMonthMs, lastMonthMs } = useQuery(balances.getStatementRange, rider.id);
  const [selectedMonthMs, setSelectedMonthMs] = useState<number | null>(null);
  // Undoing a payment can remove the selected month from the range.
  const monthMs = clampToRange(selectedMonthMs ?? lastMonthMs, {
    minimum: firstMonthMs,
    maximum: lastMonthMs,
  });
  const statement = useQuery(balances.getStatement, rider.id, monthMs);
  const { summands, total } = getSummaryLines(statement, localization);

  const moveMonth = (offset: number) => setSelectedMonthMs(addMonths(monthMs, offset).getTime());
  const shareStatement = () =>
    runAction(
      () => shareSheet.shareText(buildStatementText(statement, rider.name, localization)),
      t('shell.actionFailed'),
    );

  return (
    <>
      <Card>
        <View style={styles.monthRow}>
          <IconButton
            label={t('rider.statement.previousMonth')}
            icon={ChevronLeft}
            isDisabled={monthMs === firstMonthMs}
            onPress={() => moveMonth(-1)}
          />
          <Text
            role="heading"
            aria-live="polite"
            variant="heading"
            align="center"
            style={styles.month}
          >
            {formatDate(monthMs, 'monthYear')}
          </Text>
          <IconButton
            label={t('rider.statement.nextMonth')}
            icon={ChevronRight}
            isDisabled={monthMs === lastMonthMs}
            onPress={() => moveMonth(1)}
          />
        </View>
        {summands.map((line) => (
          <KeyValueRow key={line.label} {...line} />
        ))}
        <Divider isDashed />
        <KeyValueRow {...total} isStrong />
        <View style={styles.shareButton}>
          <Button
            label={t('rider.statement.share')}
            icon={Share}
            variant="secondary"
            size="small"
            onPress={shareStatement}
          />
        </View>
      </Card>
      <PaymentList riderId={rider.id} payments={statement.payments} />
      <ShareList statement={statement} />
    </>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginBottom: 0 },
  month: { flex: 1 },
  shareButton: { marginTop: spacing.xs },
});
