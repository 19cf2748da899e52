import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { spacing } from '../../components/theme';
import { calculateTripCost } from '../../domain/cost';
import type { Trip, TripInput } from '../../domain/trip';
import { useBalanceNotice } from '../../hooks/use-balance-notice';
import { useFormat } from '../../hooks/use-format';

/** Larger text would leave no room for a field between the header and the keyboard. */
function FooterText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={1.3} {...props} />;
}

interface CostPreviewProps {
  /** Null while a field is empty or invalid. */
  input: TripInput | null;
  /** The stored trip, or null when the form adds one. */
  trip: Trip | null;
}

export function CostPreview({ input, trip }: CostPreviewProps) {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const getBalanceNotice = useBalanceNotice();
  const balanceNotice = trip && input && getBalanceNotice([trip], [input]);
  const cost = input && calculateTripCost(input);

  if (cost === null) {
    return (
      <View style={styles.pending}>
        <FooterText variant="caption" tone="secondary" align="center">
          {t('trip.form.costPending')}
        </FooterText>
      </View>
    );
  }
  return (
    <>
      {balanceNotice && (
        <FooterText variant="caption" tone="accent" aria-live="polite" numberOfLines={3}>
          {balanceNotice}
        </FooterText>
      )}
      <View accessible style={styles.row}>
        <FooterText tone="secondary">
          {t('trip.form.total')}{' '}
          <FooterText tone="default" weight="semibold" isTabular>
            {formatCurrency(cost.totalCost)}
          </FooterText>
        </FooterText>
        <FooterText tone="secondary">
          <FooterText variant="amount" tone="accent" isTabular>
            {formatCurrency(cost.perPersonCost)}
          </FooterText>{' '}
          {t('trip.form.each')}
        </FooterText>
      </View>
    </>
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
