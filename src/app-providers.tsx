import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from './hooks/use-services';
import type { Language } from './i18n/language';
import { createLocalization } from './i18n/localization';
import { DatabaseErrorScreen } from './screens/shell/database-error-screen';
import type { Services } from './services/create-services';

export interface AppProvidersProps {
  /** Memoised by the entry point. Throws when the database cannot be opened. */
  getServices: () => Services;
  /** The language of the error screen that appears when `getServices` throws. */
  language: Language;
  children: ReactNode;
}

function tryGetServices(getServices: () => Services): Services | null {
  try {
    return getServices();
  } catch {
    return null;
  }
}

export function AppProviders({ getServices, language, children }: AppProvidersProps) {
  const [services, setServices] = useState(() => tryGetServices(getServices));
  const { i18n } = services?.localization ?? createLocalization(language);

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        {services ? (
          <ServicesContext value={services}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </ServicesContext>
        ) : (
          <SafeAreaProvider>
            <DatabaseErrorScreen onRetry={() => setServices(tryGetServices(getServices))} />
          </SafeAreaProvider>
        )}
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
