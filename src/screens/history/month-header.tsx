import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useMonthTexts } from './use-month-texts';

/** Queries its own total, because the list may hold only part of the month. */
export function MonthHeader({ monthStartMs, nowMs }: { monthStartMs: number; nowMs: number }) {
  const { formatDate } = useFormat();
  const getMonthTexts = useMonthTexts();
  const month = useQuery(useServices().history.getMonthSummary, monthStartMs);
  const { title, total, unpricedNote } = getMonthTexts(month);

  return (
    <View style={styles.header}>
      <SectionHeader
        title={isSameYear(monthStartMs, nowMs) ? formatDate(monthStartMs, 'month') : title}
        value={total}
      />
      {unpricedNote && (
        <Text variant="caption" tone="warning" align="right">
          {unpricedNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm, paddingBottom: 10 } });
