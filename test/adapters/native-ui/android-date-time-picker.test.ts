import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { pickAndroidDateTime } from '../../../src/adapters/native-ui/android-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

const REQUEST = {
  mode: 'datetime',
  title: 'Start',
  initialTimeMs: Date.parse('2027-01-11T08:00'),
  maximumTimeMs: Date.parse('2027-01-11T12:00'),
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
};

function confirmNextDialog(localTime) {
  const date = new Date(localTime);
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) =>
    onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: 60 } }, date),
  );
}

function dismissNextDialog() {
  DateTimePickerAndroid.open.mockImplementationOnce(({ onDismiss }) => onDismiss());
}

beforeEach(() => DateTimePickerAndroid.open.mockReset());

test('asks for the date and then for the time on that date', async () => {
  confirmNextDialog('2027-01-05T08:00');
  confirmNextDialog('2027-01-05T17:30');

  expect(await pickAndroidDateTime(REQUEST)).toBe(Date.parse('2027-01-05T17:30'));
  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'date', value: new Date('2027-01-11T08:00') }],
    [{ mode: 'time', value: new Date('2027-01-05T08:00'), is24Hour: true }],
  ]);
});

test('resolves with null and skips the time when the date dialog is dismissed', async () => {
  dismissNextDialog();

  expect(await pickAndroidDateTime(REQUEST)).toBeNull();
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('discards the chosen date when the time dialog is dismissed', async () => {
  confirmNextDialog('2027-01-05T08:00');
  dismissNextDialog();

  expect(await pickAndroidDateTime(REQUEST)).toBeNull();
});

test('limits a chosen time to maximumTimeMs', async () => {
  confirmNextDialog('2027-01-11T23:00');

  expect(await pickAndroidDateTime({ ...REQUEST, mode: 'time' })).toBe(REQUEST.maximumTimeMs);
});

test('rejects when the dialog cannot be opened', async () => {
  const error = new Error('Tried to open a DatePicker dialog while not attached to an Activity');
  DateTimePickerAndroid.open.mockImplementationOnce(({ onError }) => onError(error));

  await expect(pickAndroidDateTime(REQUEST)).rejects.toBe(error);
});
