import { View } from 'react-native';

import { FieldMessage } from '../../components/field-message';
import { Text } from '../../components/text';
import { createThemedStyles, radii } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { WEEKDAYS } from '../../domain/commute-rule';
import { useServices } from '../../hooks/use-services';
import { useRuleFormat } from './use-rule-format';

const CHIP_SIZE = 40;

interface WeekdayPickerProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

/** Unlike a Chip, these keep their width when selected, so the week stays on one line. */
export function WeekdayPicker({ weekdays, onChange, error }: WeekdayPickerProps) {
  const styles = useStyles();
  const { nativeUi } = useServices();
  const { formatWeekday } = useRuleFormat();

  function toggleWeekday(toggledDay: number) {
    nativeUi.playHaptic('selection');
    onChange(
      weekdays.includes(toggledDay)
        ? weekdays.filter((weekday) => weekday !== toggledDay)
        : [...weekdays, toggledDay].sort(),
    );
  }

  return (
    <View>
      <View style={styles.card}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              label={formatWeekday(weekday, 'weekday')}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  tone={isSelected ? 'onAccent' : 'default'}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWeekday(weekday, 'shortWeekday')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // Where seven targets do not fit, the weekend wraps to a second line.
  target: { flexGrow: 1, maxWidth: '20%', alignItems: 'center', justifyContent: 'center' },
  chip: {
    width: CHIP_SIZE,
    height: CHIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { backgroundColor: colors.selected },
}));
