import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { Button } from '../../src/components/button';
import { FormScreen } from '../../src/components/form-screen';
import { TextField } from '../../src/components/text-field';
import { useRunAction } from '../../src/hooks/use-run-action';
import { useSingleSubmit } from '../../src/hooks/use-single-submit';
import { useUnsavedChangesGuard } from '../../src/hooks/use-unsaved-changes-guard';
import { renderApp } from '../support/render-app';

describe('start-up', () => {
  test('opens onboarding on a fresh install', async () => {
    const app = await renderApp({ isOnboarded: false });

    expect(app.getPathname()).toBe('/onboarding');
  });

  test('opens Home once onboarding is done', async () => {
    const app = await renderApp({ isOnboarded: false });

    await act(async () => app.services.settings.updateSettings({ onboardingDone: true }));

    expect(app.getPathname()).toBe('/');
  });

  test('opens the app when a retry after a database error succeeds', async () => {
    const app = await renderApp({
      prepare: ({ ports }) =>
        jest.spyOn(ports, 'openDatabase').mockImplementationOnce(() => {
          throw new Error('database is locked');
        }),
    });
    expect(screen.getByText('Your trips can’t be opened')).toBeOnTheScreen();

    await app.pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Fuel Split' })).toBeOnTheScreen();
  });

  test('shows the error screen when a screen throws', async () => {
    jest.mocked(console.error).mockImplementation(() => undefined);
    function ThrowingScreen() {
      throw new Error('render failed');
    }

    await renderApp({ path: '/throwing', routes: { throwing: ThrowingScreen } });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('switches tabs by their German labels', async () => {
    const app = await renderApp({ language: 'de' });

    await app.user.press(screen.getByLabelText('Verlauf'));

    expect(app.getPathname()).toBe('/history');
  });

  test('leads from an unknown route to Home', async () => {
    const app = await renderApp({ path: '/no-such-page' });

    await app.pressButton('Go to Home');

    expect(app.getPathname()).toBe('/');
  });
});

describe('a form', () => {
  async function openEditedForm(save = jest.fn(), leave = () => router.back()) {
    function NameForm() {
      const [name, setName] = useState('');
      const runAction = useRunAction();
      const allowLeaving = useUnsavedChangesGuard(name !== '');
      const submit = useSingleSubmit(() =>
        runAction(() => {
          save();
          allowLeaving();
          leave();
        }),
      );
      return (
        <FormScreen title="Form" footer={<Button label="Save" onPress={submit} />}>
          <TextField label="Name" value={name} onChangeText={setName} />
        </FormScreen>
      );
    }
    const app = await renderApp({ path: '/form', routes: { form: NameForm } });
    await app.fillField('Name', 'Anna');
    return app;
  }

  test('keeps its text when the user declines to discard it', async () => {
    const app = await openEditedForm();

    await act(async () => router.back());
    await app.pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
  });

  test('closes when the user discards the changes', async () => {
    const app = await openEditedForm();

    await act(async () => router.back());
    await app.pressDialogButton('Discard');

    expect(app.getPathname()).toBe('/');
  });

  test('closes without a question after a save', async () => {
    const app = await openEditedForm();

    await app.pressButton('Save');

    expect(app.getPathname()).toBe('/');
  });

  test('saves once on a double tap during the closing transition', async () => {
    const save = jest.fn();
    const app = await openEditedForm(save, jest.fn());

    await app.pressButton('Save');
    await app.pressButton('Save');

    expect(save).toHaveBeenCalledTimes(1);
  });

  describe('whose first save fails', () => {
    const createFailingSave = () =>
      jest.fn().mockImplementationOnce(() => {
        throw new Error('database or disk is full');
      });

    test('shows an error toast', async () => {
      const app = await openEditedForm(createFailingSave());

      await app.pressButton('Save');

      expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    });

    test('saves on the next tap', async () => {
      const app = await openEditedForm(createFailingSave());

      await app.pressButton('Save');
      await app.pressButton('Save');

      expect(app.getPathname()).toBe('/');
    });
  });
});
