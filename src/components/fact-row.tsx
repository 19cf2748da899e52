import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconTile } from './icon-tile';
import { Text } from './text';
import { spacing } from './theme';

interface FactRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** One point of an explanation. */
export function FactRow({ icon, title, message }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="label" weight="regular" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
