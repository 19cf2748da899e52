import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createShareSheet } from '../../src/adapters/share-sheet';

// jest-expo provides an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'backup.json', mimeType: 'application/json', content: '{"a":"ä"}' };
const START_TIME_MS = Date.parse('2027-01-11T08:00:00Z');

function setTime(minutesSinceStart) {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME_MS + minutesSinceStart * 60_000);
}

function startApp(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const subscribeToForeground = jest.fn();
  const shareSheet = createShareSheet({ subscribeToForeground });
  return { shareSheet, emitForeground: subscribeToForeground.mock.calls[0][0] };
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => setTime(0));

afterEach(() => {
  jest.restoreAllMocks();
  shareAsync.mockReset();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

test('shares text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await startApp('ios').shareSheet.shareText('€4.20 each');

  expect(share).toHaveBeenCalledWith({ message: '€4.20 each' });
});

test('writes the file under its name before it opens the sheet', async () => {
  let sharedFile;
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFile = { fileName: file.name, mimeType, content: await file.text() };
  });

  await startApp('ios').shareSheet.shareFile(BACKUP);

  expect(sharedFile).toEqual(BACKUP);
});

test('deletes the file when the sheet closes on iOS', async () => {
  await startApp('ios').shareSheet.shareFile(BACKUP);

  expect(getSharedFile().exists).toBe(false);
});

test('deletes the file and rejects when the sheet cannot be opened', async () => {
  shareAsync.mockRejectedValue(new Error('Failed to share the file'));

  await expect(startApp('android').shareSheet.shareFile(BACKUP)).rejects.toThrow('Failed to share');
  expect(getSharedFile().exists).toBe(false);
});

test.each([
  [59, true],
  [60, false],
  [-60, false],
])('on Android, a foreground event at minute %i leaves exists = %s', async (minute, expected) => {
  const { shareSheet, emitForeground } = startApp('android');
  await shareSheet.shareFile(BACKUP);

  setTime(minute);
  emitForeground();

  expect(getSharedFile().exists).toBe(expected);
});

test('deletes the expired file of an earlier process at start-up', async () => {
  await startApp('android').shareSheet.shareFile(BACKUP);

  setTime(60);
  startApp('android');

  expect(getSharedFile().exists).toBe(false);
});
