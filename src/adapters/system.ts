import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Language } from '../i18n/language';
import type { AppConfig, AppLifecycle, Clock } from '../services/ports/system';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

export const appLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

/** Reads the values that app.config.ts embeds at build time. */
export function readAppConfig(): AppConfig {
  const apiKey: unknown = Constants.expoConfig?.extra?.tankerkoenigApiKey;
  return {
    apiKey: typeof apiKey === 'string' ? apiKey : null,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}

export function createId(): string {
  return randomUUID();
}

/** Returns the first of the user's preferred languages that the app has, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
