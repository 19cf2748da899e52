import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  DateTimePickerHost,
  pickIosDateTime,
} from '../../../src/adapters/native-ui/ios-date-time-picker';

const REQUEST = {
  mode: 'datetime',
  title: 'Start',
  initialTimeMs: Date.parse('2027-01-11T08:00:42'),
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
};

async function openPicker() {
  await render(<DateTimePickerHost />);
  let result;
  await act(() => {
    result = pickIosDateTime(REQUEST);
  });
  return { result };
}

function selectTime(localTime) {
  return fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: Date.parse(localTime), utcOffset: 60 },
  });
}

function pressButton(name) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

test('resolves with the selected time on confirmation', async () => {
  const { result } = await openPicker();

  await selectTime('2027-01-05T17:30');
  await pressButton('Done');

  expect(await result).toBe(Date.parse('2027-01-05T17:30'));
});

test('resolves with exactly initialTimeMs when the wheels were not moved', async () => {
  const { result } = await openPicker();

  await pressButton('Done');

  expect(await result).toBe(REQUEST.initialTimeMs);
});

test('closes and resolves with null on cancellation', async () => {
  const { result } = await openPicker();

  await selectTime('2027-01-05T17:30');
  await pressButton('Cancel');

  expect(await result).toBeNull();
  expect(screen.queryByText('Start')).toBeNull();
});

test('a second request leaves the open picker in use', async () => {
  const { result } = await openPicker();

  expect(await pickIosDateTime(REQUEST)).toBeNull();
  await pressButton('Done');

  expect(await result).toBe(REQUEST.initialTimeMs);
});
