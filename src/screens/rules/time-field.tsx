import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/picker-field';
import { getMinuteOfDay, getReferenceTimeMs } from '../../domain/time-of-day';
import { useServices } from '../../hooks/use-services';
import { useRuleFormat } from './use-rule-format';

interface TimeFieldProps {
  label: string;
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
  error?: string;
  hint?: string;
}

export function TimeField({ minuteOfDay, onChange, ...fieldProps }: TimeFieldProps) {
  const { t } = useTranslation();
  const { nativeUi } = useServices();
  const { formatMinuteOfDay } = useRuleFormat();

  async function pickTime() {
    const timeMs = await nativeUi.pickDateTime({
      mode: 'time',
      title: fieldProps.label,
      initialTimeMs: getReferenceTimeMs({ minuteOfDay }),
      confirmLabel: t('common.done'),
      cancelLabel: t('common.cancel'),
    });
    if (timeMs !== null) {
      onChange(getMinuteOfDay(timeMs));
    }
  }

  return <PickerField {...fieldProps} value={formatMinuteOfDay(minuteOfDay)} onPress={pickTime} />;
}
