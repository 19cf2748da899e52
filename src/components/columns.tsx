import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useHasLargeText } from './theme';

const MIN_COLUMN_WIDTH = 140;

/** Equal columns that stack on a narrow screen and with large text. */
export function Columns({ children }: { children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {columns.map((column) => (
        <View
          key={column.key}
          style={[styles.column, { flexBasis: hasLargeText ? '100%' : MIN_COLUMN_WIDTH }]}
        >
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1 },
});
