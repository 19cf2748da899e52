import { Alert } from 'react-native';

import { showDialog } from '../../../src/adapters/native-ui/dialog';

function openDialog() {
  const alert = jest.spyOn(Alert, 'alert');
  const choice = showDialog({
    title: 'Delete trip?',
    actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { choice, buttons, options };
}

test('shows the cancel button first and marks a destructive action', () => {
  expect(openDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test.each([
  ['Delete', 'delete'],
  ['Cancel', null],
])('pressing %s resolves with %s', async (label, expected) => {
  const { choice, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await choice).toBe(expected);
});

test("Android's back button dismisses the dialog and resolves with null", async () => {
  const { choice, options } = openDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  expect(await choice).toBeNull();
});
