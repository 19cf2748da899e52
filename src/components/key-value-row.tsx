import { StyleSheet, View } from 'react-native';

import { Text, type TextTone } from './text';
import { spacing } from './theme';

interface KeyValueRowProps {
  label: string;
  value: string;
  /** Emphasises a sum. */
  isStrong?: boolean;
  valueTone?: TextTone;
}

export function KeyValueRow({ label, value, isStrong, valueTone }: KeyValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text
        tone={isStrong ? 'default' : 'secondary'}
        weight={isStrong ? 'semibold' : 'regular'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        tone={valueTone}
        weight={isStrong || valueTone ? 'semibold' : 'medium'}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, paddingVertical: 1 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
