import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { calculateTripCost } from '../../domain/cost';
import type { TripInput } from '../../domain/trip';
import { useFormat } from '../../hooks/use-format';

/** `input` is null while a field is empty or invalid. */
export function CostPreview({ input }: { input: TripInput | null }) {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const cost = input && calculateTripCost(input);

  if (cost === null) {
    return (
      <View style={styles.pending}>
        <Text variant="caption" tone="secondary" align="center">
          {t('trip.form.costPending')}
        </Text>
      </View>
    );
  }
  return (
    <View accessible style={styles.row}>
      <Text tone="secondary">
        {t('trip.form.total')}{' '}
        <Text tone="default" weight="semibold" isTabular>
          {formatCurrency(cost.totalCost)}
        </Text>
      </Text>
      <Text tone="secondary">
        <Text variant="amount" tone="accent" isTabular>
          {formatCurrency(cost.perPersonCost)}
        </Text>{' '}
        {t('trip.form.each')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pending: { justifyContent: 'center', minHeight: 30 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 30,
  },
});
