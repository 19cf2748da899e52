import { useImperativeHandle, useRef, useState, type ComponentRef, type Ref } from 'react';
import { Platform, Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { FieldMessage } from './field-message';
import { useFieldStyles } from './field-styles';
import { Text } from './text';
import { createThemedStyles, fonts, typography, useTheme } from './theme';

export interface TextFieldHandle {
  focus(): void;
}

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Opens the decimal pad. */
  isDecimal?: boolean;
  unit?: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextFieldHandle>;
}

/** iOS derives a translucent highlight from the colour. Android paints it as given, behind the text. */
function getSelectionColor(accentColor: string): string {
  return Platform.OS === 'android' ? `${accentColor}40` : accentColor;
}

export function TextField({
  label,
  onBlur,
  isDecimal,
  unit,
  error,
  hint,
  ref,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const valueStyle = isDecimal ? styles.number : styles.text;

  const focus = () => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focus}
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        <Text aria-hidden variant="caption" tone="secondary">
          {label}
        </Text>
        <View>
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error || hint || unit}
            inputMode={isDecimal ? 'decimal' : undefined}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            selectionColor={getSelectionColor(colors.accent)}
            // The keyboard stays open if the submit reveals an error or moves to the next field.
            submitBehavior={inputProps.onSubmitEditing && 'submit'}
            maxFontSizeMultiplier={2}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[styles.input, valueStyle, inputProps.multiline && styles.multiline]}
          />
          {unit ? (
            // An invisible copy of the value positions the unit directly after the typed text.
            <View aria-hidden style={styles.unitOverlay}>
              <Text numberOfLines={1} style={[valueStyle, styles.valueCopy]}>
                {inputProps.value || inputProps.placeholder}
              </Text>
              <Text variant="caption" tone="secondary" style={styles.unit}>
                {unit}
              </Text>
            </View>
          ) : null}
        </View>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minHeight: 25, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  number: { fontFamily: fonts.semibold, fontSize: typography.heading.fontSize },
  text: { fontFamily: fonts.regular, fontSize: typography.body.fontSize },
  multiline: { minHeight: 48, paddingTop: 2, textAlignVertical: 'top' },
  unitOverlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  valueCopy: { flexShrink: 1, marginRight: 3, opacity: 0 },
  unit: { marginTop: 3, paddingLeft: 3, backgroundColor: colors.surface },
}));
