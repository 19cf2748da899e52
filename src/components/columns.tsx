import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useHasLargeText } from './theme';

const MIN_COLUMN_WIDTH = 140;

interface ColumnsProps {
  children: ReactNode;
  /** Lets the last column take the width that its content needs to stay on one line. */
  isLastColumnFitted?: boolean;
}

/** Equal columns that stack on a narrow screen and with large text. */
export function Columns({ children, isLastColumnFitted }: ColumnsProps) {
  const hasLargeText = useHasLargeText();
  const columns = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View
          key={column.key}
          style={[
            styles.column,
            isLastColumnFitted && index === columns.length - 1 && styles.fitted,
            hasLargeText && styles.stacked,
          ]}
        >
          {column}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexBasis: MIN_COLUMN_WIDTH },
  fitted: { flexBasis: 'auto', minWidth: MIN_COLUMN_WIDTH },
  stacked: { flexBasis: '100%' },
});
