import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { createThemedStyles, spacing } from '../../components/theme';
import { joinLabels, Touchable } from '../../components/touchable';
import { getMonthStartMs, type MonthSummary } from '../../domain/month-summary';
import { useFormat } from '../../hooks/use-format';
import { useQuery } from '../../hooks/use-query';
import { useServices } from '../../hooks/use-services';
import { useMonthTexts } from './use-month-texts';

const MAXIMUM_BAR_HEIGHT = 72;
const MINIMUM_BAR_HEIGHT = 4;

interface MonthBarProps {
  month: MonthSummary;
  highestCost: number;
  isSelected: boolean;
  onPress: () => void;
}

function MonthBar({ month, highestCost, isSelected, onPress }: MonthBarProps) {
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { title, total, details, unpricedNote } = useMonthTexts()(month);
  const ratio = highestCost > 0 ? month.totalCost / highestCost : 0;
  const height = Math.max(ratio * MAXIMUM_BAR_HEIGHT, MINIMUM_BAR_HEIGHT);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabels(title, total, details, unpricedNote)}
      onPress={onPress}
      style={styles.column}
    >
      <View style={styles.track}>
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
      <Text
        variant="footnote"
        tone={isSelected ? 'default' : 'secondary'}
        weight={isSelected ? 'semibold' : 'regular'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(month.monthStartMs, 'shortMonth')}
      </Text>
    </Touchable>
  );
}

/** The cost of the last six months, with the figures of the selected one. */
export function MonthChart({ nowMs }: { nowMs: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCurrency } = useFormat();
  const getMonthTexts = useMonthTexts();
  const { history, nativeUi } = useServices();
  const months = useQuery(history.getChartMonths, getMonthStartMs(nowMs));
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);

  const { title, total, details, unpricedNote } = getMonthTexts(
    months[selectedIndex] as MonthSummary,
  );
  const costs = months.map((month) => month.totalCost);
  const spokenSummary = t('history.chartSummary', {
    total: formatCurrency(costs.reduce((sum, cost) => sum + cost, 0)),
  });

  function selectMonth(index: number) {
    setSelectedIndex(index);
    nativeUi.playHaptic('selection');
  }

  return (
    <Card>
      {/* iOS does not speak the label of a group, so the figures carry the summary. */}
      <View
        accessible
        role="summary"
        aria-label={joinLabels(title, total, details, unpricedNote, spokenSummary)}
      >
        <Text variant="caption" tone="secondary">
          {title}
        </Text>
        <View style={styles.figures}>
          <Text variant="figure">{total}</Text>
          <Text variant="caption" tone="secondary" isTabular>
            {details}
          </Text>
        </View>
        {unpricedNote && (
          <Text variant="caption" tone="warning">
            {unpricedNote}
          </Text>
        )}
      </View>
      <View role="radiogroup" style={styles.columns}>
        {months.map((month, index) => (
          <MonthBar
            key={month.monthStartMs}
            month={month}
            highestCost={Math.max(...costs)}
            isSelected={index === selectedIndex}
            onPress={() => selectMonth(index)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // Six targets of 44 pt need part of the card's padding at a width of 320 pt.
  columns: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: 6, paddingHorizontal: spacing.xs },
  track: { height: MAXIMUM_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.accentMuted },
  selectedBar: { backgroundColor: colors.accent },
}));
