import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/render-app';

const PERSONAL_KEY = 'fa4efa4e-0000-4000-8000-0000000b7c42';

async function openKeyForm(prepare = undefined) {
  const app = await renderApp({ path: '/settings', prepare });
  await app.pressButton(/Price service key/);
  return app;
}

function storePersonalKey({ services }) {
  services.prices.setPersonalApiKey(PERSONAL_KEY);
}

describe('without a personal key', () => {
  test('a pasted key is used for the next price request', async () => {
    const app = await openKeyForm();

    await app.fillField('Key', ` ${PERSONAL_KEY.toUpperCase()}\n`);
    await app.pressButton('Save key');
    await app.user.press(await screen.findByLabelText('Home'));

    expect(app.ports.priceServer.requestUrls).toEqual([expect.stringContaining(PERSONAL_KEY)]);
  });

  test.each([
    ['fa4efa4e-0000', /isn’t a complete key/],
    ['00000000-0000-0000-0000-000000000002', /demo key/],
  ])('the key %s is refused with its cause', async (text, expectedMessage) => {
    const app = await openKeyForm();

    await app.fillField('Key', text);
    await app.pressButton('Save key');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(app.services.prices.getPersonalApiKey()).toBeNull();
  });

  test('the link opens the provider’s registration', async () => {
    const app = await openKeyForm();

    await app.user.press(screen.getByRole('link', { name: /Get a free key/ }));

    expect(app.ports.nativeUi.openedUrls).toEqual(['https://onboarding.tankerkoenig.de']);
  });

  test.each([null, '00000000-0000-0000-0000-000000000002'])(
    'the build key %s counts as no key',
    async (buildKey) => {
      await openKeyForm(({ ports }) => {
        ports.config.apiKey = buildKey;
      });

      expect(screen.getByText(/has no built-in key/)).toBeOnTheScreen();
    },
  );
});

describe('with a personal key', () => {
  test('only its last four characters are shown', async () => {
    await openKeyForm(storePersonalKey);

    expect(screen.getByText('•••• •••• •••• 7c42')).toBeOnTheScreen();
    expect(screen.getByLabelText('New key')).toHaveDisplayValue('');
  });

  test('a rejection by the price service is shown', async () => {
    await openKeyForm(async (testServices) => {
      storePersonalKey(testServices);
      testServices.ports.priceServer.behavior = 'rejectedKey';
      await testServices.services.prices.refreshPrices();
    });

    expect(screen.getByText(/rejected this key/)).toBeOnTheScreen();
  });

  test.each([
    ['Remove key', null],
    ['Cancel', PERSONAL_KEY],
  ])('answering the removal dialog with "%s" leaves %s', async (answer, expectedKey) => {
    const app = await openKeyForm(storePersonalKey);

    await app.pressButton('Remove key');
    await app.pressDialogButton(answer);

    expect(app.services.prices.getPersonalApiKey()).toBe(expectedKey);
  });
});
