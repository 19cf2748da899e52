import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { TextButton } from './text-button';
import { MIN_TARGET_SIZE, spacing } from './theme';

interface SectionHeaderProps {
  title: string;
  value?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, value, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {value ? (
        <Text weight="semibold" tone="secondary" isTabular>
          {value}
        </Text>
      ) : null}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TARGET_SIZE,
    // Offsets the screen's gap, so that the header sits closer to its own section.
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});
