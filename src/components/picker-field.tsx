import { View } from 'react-native';

import { FieldMessage } from './field-message';
import { useFieldStyles } from './field-styles';
import { Text } from './text';
import { joinLabels, Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  value: string;
  onPress: () => void;
  error?: string;
  hint?: string;
}

/** Looks like a TextField and opens a picker. */
export function PickerField({ label, value, onPress, error, hint }: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <View>
      <Touchable
        label={joinLabels(label, value)}
        onPress={() => onPress()}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
