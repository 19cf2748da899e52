import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii, useTheme } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'muted';
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'plain',
  size = MIN_TARGET_SIZE,
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  const fills = { plain: undefined, tinted: colors.accentMuted, muted: colors.surfaceMuted };

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.button, { width: size, height: size, backgroundColor: fills[variant] }]}
    >
      <Icon
        size={variant === 'plain' ? 26 : Math.round(size * 0.48)}
        color={variant === 'muted' ? colors.text : colors.accent}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
