import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, spacing } from './theme';
import { useTintColors } from './tint';
import { Touchable } from './touchable';

interface StatusPillProps {
  label: string;
  tone?: 'accent' | 'neutral' | 'warning';
  icon?: LucideIcon;
  hasDot?: boolean;
  onPress?: () => void;
}

export function StatusPill({
  label,
  tone = 'accent',
  icon: Icon,
  hasDot,
  onPress,
}: StatusPillProps) {
  const { backgroundColor, color } = useTintColors(tone);
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {Icon && <Icon size={14} color={color} />}
      <Text variant="caption" weight="semibold" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return pill;
  }
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
