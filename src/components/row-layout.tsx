import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useHasLargeText } from './theme';

interface RowLayoutProps {
  leading?: ReactNode;
  children: ReactNode;
  /** Aligned right, or below `children` with large text. */
  values?: ReactNode;
  trailing?: ReactNode;
}

/** The arrangement that ListRow, TripRow and OptionCard share. */
export function RowLayout({ leading, children, values, trailing }: RowLayoutProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {leading}
      <View style={[styles.body, !hasLargeText && styles.bodyRow]}>
        <View style={!hasLargeText && styles.titles}>{children}</View>
        {values ? <View style={!hasLargeText && styles.values}>{values}</View> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  body: { flex: 1 },
  bodyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  values: { alignItems: 'flex-end', maxWidth: '55%' },
});
