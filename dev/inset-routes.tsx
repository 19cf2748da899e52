import { SafeAreaInsetsContext, type EdgeInsets } from 'react-native-safe-area-context';

import * as rootLayoutModule from '../src/app/_layout';
import { appRoutes } from '../src/routes';

/** In a browser, expo-router provides zero insets, so `insets` must be provided inside it. */
export function createRoutesWithInsets(insets: EdgeInsets): typeof appRoutes {
  const RootLayout = rootLayoutModule.default;

  function InsetRootLayout() {
    return (
      <SafeAreaInsetsContext value={insets}>
        <RootLayout />
      </SafeAreaInsetsContext>
    );
  }

  const insetLayoutModule = { ...rootLayoutModule, default: InsetRootLayout };
  const loadRoute = (id: string) => (id === './_layout.tsx' ? insetLayoutModule : appRoutes(id));
  return Object.assign(loadRoute as typeof appRoutes, { keys: appRoutes.keys });
}
