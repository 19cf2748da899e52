import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigurePulse } from './figure-pulse';
import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TARGET_SIZE, spacing } from './theme';

interface StepperProps {
  label: string;
  caption?: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
  /** 'large' has 60 pt buttons, for use while driving. */
  size?: 'medium' | 'large';
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Stepper({ label, caption, value, minimum, maximum, onChange, size }: StepperProps) {
  const { t } = useTranslation();
  const isLarge = size === 'large';
  const buttonSize = isLarge ? 60 : MIN_TARGET_SIZE;

  function changeValueBy(delta: number) {
    const nextValue = Math.min(maximum, Math.max(minimum, value + delta));
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text weight="semibold">{label}</Text>
        {caption ? (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        ) : null}
      </View>
      <View style={styles.controls}>
        <IconButton
          label={t('shell.stepper.decrease', { label })}
          icon={Minus}
          variant="muted"
          size={buttonSize}
          isDisabled={value <= minimum}
          onPress={() => changeValueBy(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={minimum}
          aria-valuemax={maximum}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            changeValueBy(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <FigurePulse trigger={value}>
            <Text variant={isLarge ? 'figure' : 'amount'} isTabular>
              {value}
            </Text>
          </FigurePulse>
        </View>
        <IconButton
          label={t('shell.stepper.increase', { label })}
          icon={Plus}
          variant="muted"
          size={buttonSize}
          isDisabled={value >= maximum}
          onPress={() => changeValueBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  labels: { flexGrow: 5, flexShrink: 1 },
  // Beside the labels the controls take little spare width; wrapped below them, they fill the row.
  controls: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  value: { minWidth: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
