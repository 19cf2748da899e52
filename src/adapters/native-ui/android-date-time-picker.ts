import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';

import type { DateTimeRequest } from '../../services/ports/native-ui';
import { clampToBounds, getPickerBounds } from './picker-bounds';

/** The date dialog keeps the time of day of `initialTimeMs`, and the time dialog keeps its date. */
function openPickerDialog(
  mode: 'date' | 'time',
  initialTimeMs: number,
  request: DateTimeRequest,
): Promise<number | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialTimeMs),
      ...getPickerBounds(request),
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      positiveButton: { label: request.confirmLabel },
      negativeButton: { label: request.cancelLabel },
      // The time dialog ignores minimumDate and maximumDate.
      onValueChange: (_event, date) => resolve(clampToBounds(date.getTime(), request)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export async function pickAndroidDateTime(request: DateTimeRequest): Promise<number | null> {
  if (request.mode !== 'datetime') {
    return openPickerDialog(request.mode, request.initialTimeMs, request);
  }
  // Android has no combined dialog.
  const dateTimeMs = await openPickerDialog('date', request.initialTimeMs, request);
  return dateTimeMs === null ? null : openPickerDialog('time', dateTimeMs, request);
}
