import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import {
  appLifecycle,
  getDeviceLanguage,
  readAppConfig,
  systemClock,
} from '../../src/adapters/system';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

afterEach(() => jest.useRealTimers());

test('a timer fires after its delay', () => {
  jest.useFakeTimers();
  const callback = jest.fn();

  systemClock.startTimer(5000, callback);
  jest.advanceTimersByTime(5000);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a cancelled timer does not fire', () => {
  jest.useFakeTimers();
  const callback = jest.fn();

  const cancelTimer = systemClock.startTimer(5000, callback);
  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

test('only the active state is a foreground event', () => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [{ tankerkoenigApiKey: 'example-key' }, 'example-key'],
  [{}, null],
])('reads the extra config %j as apiKey = %s', (extra, apiKey) => {
  Constants.expoConfig = { version: '1.2.3', extra };

  expect(readAppConfig()).toEqual({ apiKey, appVersion: '1.2.3' });
});

test("selects the first supported language among the phone's preferences", () => {
  getLocales.mockReturnValue([
    { languageTag: 'tr-DE', languageCode: 'tr' },
    { languageTag: 'de-DE', languageCode: 'de' },
    { languageTag: 'en-GB', languageCode: 'en' },
  ]);

  expect(getDeviceLanguage()).toBe('de');
});
