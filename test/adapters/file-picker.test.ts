import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFilePicker } from '../../src/adapters/file-picker';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

async function pickFile(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const file = { size: 2, exists: true, text: async () => '{}', delete: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: file });
  return { file, pickedFile: await createFilePicker().pickFile() };
}

test('resolves with null when the user cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await createFilePicker().pickFile()).toBeNull();
});

test('returns the size and the text of the picked file', async () => {
  const { pickedFile } = await pickFile('android');

  expect(pickedFile.sizeBytes).toBe(2);
  expect(await pickedFile.readText()).toBe('{}');
});

test('release deletes the temporary copy on iOS', async () => {
  const { file, pickedFile } = await pickFile('ios');

  pickedFile.release();

  expect(file.delete).toHaveBeenCalledTimes(1);
});

test("release keeps the user's original on Android", async () => {
  const { file, pickedFile } = await pickFile('android');

  pickedFile.release();

  expect(file.delete).not.toHaveBeenCalled();
});
