import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './text';
import { radii, spacing, useTheme, type Colors } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: keyof Colors; content: keyof Colors }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentMuted', content: 'accent' },
  plain: { content: 'accent' },
  destructive: { content: 'danger' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Minimum heights: 44, 56 and 64 pt. A variant without a fill defaults to 'small'. */
  size?: 'small' | 'medium' | 'large';
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size,
  icon: Icon,
  isBusy = false,
  isDisabled,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const color = colors[content];
  const ownSize = size ?? (fill ? 'medium' : 'small');

  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : () => onPress()}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.button, styles[ownSize], fill && { backgroundColor: colors[fill] }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={20} color={color} />
      )}
      <Text
        weight="semibold"
        align="center"
        style={[styles.label, ownSize !== 'small' && styles.largeLabel, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  small: { minHeight: 44 },
  medium: { minHeight: 56 },
  large: { minHeight: 64 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 17 },
});
