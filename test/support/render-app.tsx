import { act, renderRouter, screen, userEvent } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { AppProviders } from '../../src/app-providers';
import { createServices } from '../../src/services/create-services';
import { createTestServices } from './create-test-services';

type TestServices = ReturnType<typeof createTestServices>;

interface RenderAppOptions {
  path?: string;
  language?: 'en' | 'de';
  isOnboarded?: boolean;
  /** Seeds data and configures the fakes. The app then starts with new services. */
  prepare?: (testServices: TestServices) => unknown;
  /** Additional routes by name, or replacements for existing ones. */
  routes?: Record<string, () => React.ReactNode>;
}

/** Renders the real routes, translations, services and SQL. Only the ports are fakes. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { path = '/', language = 'en', isOnboarded = true, prepare, routes = {} } = options;
  // sonner-native keeps its toasts in module state, which outlives a test.
  toast.dismiss();
  const testServices = createTestServices({ language });
  const { ports, storage } = testServices;
  testServices.services.settings.updateSettings({ onboardingDone: isOnboarded });
  await prepare?.(testServices);

  let services;
  const getServices = () => (services ??= createServices(ports));
  const { getPathname } = await renderRouter(
    { appDir: 'src/app', overrides: routes },
    {
      initialUrl: path,
      wrapper: ({ children }) => (
        <AppProviders getServices={getServices} language={language}>
          {children}
        </AppProviders>
      ),
    },
  );
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  return {
    ports,
    storage,
    user,
    getPathname,
    get services(): TestServices['services'] {
      return getServices();
    },

    async pressButton(name: string | RegExp) {
      await user.press(await screen.findByRole('button', { name }));
    },

    /** Replaces the text of the field with this label. */
    async fillField(label: string, text: string) {
      await user.paste(await screen.findByLabelText(label), text);
    },

    async pressDialogButton(label: string) {
      await act(async () => ports.nativeUi.pressDialogButton(label));
    },

    /** Advances the clock port and the timers of toasts and animations together. */
    async advanceTime(durationMs: number) {
      await act(async () => {
        ports.clock.advanceBy(durationMs);
        await jest.advanceTimersByTimeAsync(durationMs);
      });
    },
  };
}
