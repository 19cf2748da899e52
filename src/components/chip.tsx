import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, radii, spacing, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  /** Replaces a `label` that is abbreviated. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

export function Chip(props: ChipProps) {
  const { label, onPress, isSelected, accessibilityLabel, icon, isDisabled } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = isSelected ? Check : icon;
  const color = isSelected ? colors.onAccent : colors.text;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {Icon && <Icon size={16} color={color} />}
      <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { paddingLeft: 10, paddingRight: spacing.md, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
