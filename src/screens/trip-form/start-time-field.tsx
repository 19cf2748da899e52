import { endOfDay } from 'date-fns/endOfDay';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/picker-field';
import { TIMESTAMP_MS_RANGE } from '../../domain/limits';
import { useFormat } from '../../hooks/use-format';
import { usePickDateTime } from '../../hooks/use-pick-date-time';
import { useServices } from '../../hooks/use-services';

interface StartTimeFieldProps {
  timeMs: number;
  onChange: (timeMs: number) => void;
}

export function StartTimeField({ timeMs, onChange }: StartTimeFieldProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const pickDateTime = usePickDateTime();
  const { formatDayAndTime } = useFormat();
  const nowMs = clock.getTimeMs();
  const text = formatDayAndTime(timeMs, nowMs);

  async function pickTime() {
    const pickedTimeMs = await pickDateTime({
      mode: 'datetime',
      title: t('trip.form.dateAndTime'),
      initialTimeMs: timeMs,
      minimumTimeMs: TIMESTAMP_MS_RANGE.minimum,
      maximumTimeMs: Math.max(timeMs, endOfDay(nowMs).getTime()),
    });
    // Confirming the displayed time keeps the stored one. The picker drops the seconds, and cannot
    // tell apart the two hours from 02:00 at the end of daylight-saving time.
    if (pickedTimeMs !== null && formatDayAndTime(pickedTimeMs, nowMs) !== text) {
      onChange(pickedTimeMs);
    }
  }

  return <PickerField label={t('trip.form.dateAndTime')} value={text} onPress={pickTime} />;
}
