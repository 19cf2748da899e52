import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { AppProviders, type AppProvidersProps } from './app-providers';
import { FONT_ASSETS } from './components/font-assets';
import { appRoutes } from './routes';

void preventAutoHideAsync();

interface AppRootProps extends Omit<AppProvidersProps, 'children'> {
  routes?: typeof appRoutes;
}

export function AppRoot({ routes = appRoutes, ...providerProps }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders {...providerProps}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
