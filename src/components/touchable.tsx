import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { MIN_TARGET_SIZE } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
  style?: ViewProps['style'];
}

/** The base of every control: a role, a name, a minimum target size and a pressed state. */
export function Touchable({ label, role = 'button', isDisabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

/** Builds one accessible name from the visible parts of a control. */
export function joinLabels(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
