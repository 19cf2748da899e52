import { Stack, ThemeProvider } from 'expo-router';

import { ToastHost } from '../components/toast';
import { useNotificationNavigation } from '../hooks/use-notification-navigation';
import { useStoreValue } from '../hooks/use-store-value';
import {
  FULL_SCREEN,
  MODAL,
  NO_HEADER,
  useNavigationTheme,
  useStackOptions,
  useTabBarHeight,
} from '../screens/shell/navigation-options';

export { UnexpectedErrorScreen as ErrorBoundary } from '../screens/shell/unexpected-error-screen';

/** A screen that a link or a notification opens has the tabs below it, once onboarding is done. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { onboardingDone } = useStoreValue('settings');
  useNotificationNavigation();

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={useStackOptions()}>
        {/* Without `redirectTo`, the router falls back to any unguarded route, such as backup. */}
        <Stack.Protected guard={onboardingDone} redirectTo="onboarding">
          <Stack.Screen name="(tabs)" options={NO_HEADER} />
          <Stack.Screen name="price" options={MODAL} />
          <Stack.Screen name="active-trip" options={FULL_SCREEN} />
          <Stack.Screen name="trip-distance" options={MODAL} />
          <Stack.Screen name="trip/new" options={MODAL} />
          <Stack.Screen name="trip/[id]/index" />
          <Stack.Screen name="trip/[id]/edit" options={MODAL} />
          <Stack.Screen name="rider/new" options={MODAL} />
          <Stack.Screen name="rider/[id]/index" />
          <Stack.Screen name="rider/[id]/edit" options={MODAL} />
          <Stack.Screen name="rider/[id]/payment" options={MODAL} />
          <Stack.Screen name="rider/[id]/settle-up" options={MODAL} />
          <Stack.Screen name="payout-details" options={MODAL} />
          <Stack.Screen name="review" />
          <Stack.Screen name="set-riders" options={MODAL} />
          <Stack.Screen name="rules/index" />
          <Stack.Screen name="rules/[id]" options={MODAL} />
          <Stack.Screen name="settings/vehicle" />
          <Stack.Screen name="settings/api-key" />
          <Stack.Screen name="settings/privacy" />
          <Stack.Screen name="settings/licenses/index" />
          <Stack.Screen name="settings/licenses/[packageIndex]" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone} redirectTo="(tabs)">
          <Stack.Screen name="onboarding" options={NO_HEADER} />
        </Stack.Protected>
        <Stack.Screen name="backup" />
        <Stack.Screen name="+not-found" options={NO_HEADER} />
      </Stack>
      <ToastHost bottomClearance={useTabBarHeight()} />
    </ThemeProvider>
  );
}
