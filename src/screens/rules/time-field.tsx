import { PickerField } from '../../components/picker-field';
import { getMinuteOfDay, getReferenceTimeMs } from '../../domain/time-of-day';
import { usePickDateTime } from '../../hooks/use-pick-date-time';
import { useRuleFormat } from './use-rule-format';

interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  error?: string;
  hint?: string;
}

export function TimeField({ minuteOfDay, onChange, ...fieldProps }: TimeFieldProps) {
  const pickDateTime = usePickDateTime();
  const { formatMinuteOfDay } = useRuleFormat();

  async function pickTime() {
    const timeMs = await pickDateTime({
      mode: 'time',
      title: fieldProps.label,
      initialTimeMs: getReferenceTimeMs({ minuteOfDay }),
    });
    if (timeMs !== null) {
      onChange(getMinuteOfDay(timeMs));
    }
  }

  return <PickerField {...fieldProps} value={formatMinuteOfDay(minuteOfDay)} onPress={pickTime} />;
}
