import { StyleSheet } from 'react-native';

import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  tone?: TextTone;
  variant?: 'body' | 'label';
  isDisabled?: boolean;
}

/** An action without padding, for a navigation header, a section header or a banner. */
export function TextButton({
  label,
  onPress,
  tone = 'accent',
  variant,
  isDisabled,
}: TextButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={styles.button}
    >
      <Text variant={variant} weight="semibold" tone={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
