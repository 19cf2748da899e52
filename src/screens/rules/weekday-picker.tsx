import { View } from 'react-native';

import { FieldMessage } from '../../components/field-message';
import { Text } from '../../components/text';
import { createThemedStyles, radii } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { WORKING_WEEKDAYS } from '../../domain/commute-rule';
import { useServices } from '../../hooks/use-services';
import { useRuleFormat } from './use-rule-format';

const CHIP_SIZE = 40;
/** Where seven targets do not fit, the weekend wraps to a second line, in the same columns. */
const WEEKDAY_GROUPS = [WORKING_WEEKDAYS, [6, 7]];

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

  function renderChip(weekday: number) {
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
        <View aria-hidden style={[styles.chip, isSelected && styles.selectedChip]}>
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
  }

  return (
    <View>
      <View style={styles.card}>
        {WEEKDAY_GROUPS.map((group) => (
          <View
            key={group[0]}
            style={[styles.group, { flexGrow: group.length, maxWidth: `${group.length * 20}%` }]}
          >
            {group.map(renderChip)}
          </View>
        ))}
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
  group: { flexDirection: 'row' },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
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
