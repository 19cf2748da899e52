import type { ComponentType } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import * as rootLayoutModule from '../../src/app/_layout';
import { appRoutes } from '../../src/routes';

function withSafeArea<Props extends object>(Component: ComponentType<Props>) {
  return function SafeAreaComponent(props: Props) {
    return (
      <SafeAreaProvider>
        <Component {...props} />
      </SafeAreaProvider>
    );
  };
}

const safeAreaLayoutModule = {
  ...rootLayoutModule,
  default: withSafeArea(rootLayoutModule.default),
  ErrorBoundary: withSafeArea(rootLayoutModule.ErrorBoundary),
};

const loadRoute = (id: string) => (id === './_layout.tsx' ? safeAreaLayoutModule : appRoutes(id));

/** In a browser, expo-router provides zero insets. These routes measure the page's own. */
export const safeAreaRoutes = Object.assign(loadRoute as typeof appRoutes, {
  keys: appRoutes.keys,
});
