import { act, screen } from 'expo-router/testing-library';

import { buildRule } from '../support/build-rule';
import { renderApp } from '../support/render-app';
import { buildDetectedTrip, seedTrips } from '../support/seed-trips';

function renderRules({ path = '/rules', rules = [], trips = [] } = {}) {
  return renderApp({
    path,
    prepare({ storage }) {
      seedTrips(storage, trips);
      storage.records.set('commuteRules', rules);
    },
  });
}

async function renderEditor(trips = []) {
  const app = await renderRules({ rules: [buildRule()], trips });
  await app.pressButton(/Mon–Fri/);
  return app;
}

const toggleCheckbox = (app, name) => app.user.press(screen.getByRole('checkbox', { name }));

async function pickTime(app, fieldName, time) {
  app.ports.nativeUi.nextPickedTimeMs = Date.parse(`2027-01-11T${time}`);
  await app.pressButton(fieldName);
}

describe('the list', () => {
  test('has an empty state', async () => {
    await renderRules();

    expect(screen.getByRole('heading', { name: 'No rules yet' })).toBeOnTheScreen();
  });

  test.each([
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
    [[6, 7], 'Sat, Sun'],
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  ])('describes a rule for the weekdays %j', async (weekdays, expectedText) => {
    await renderRules({ rules: [buildRule({ weekdays })] });

    const name = `${expectedText}, 07:00–08:30 · about 23.4 km Anna`;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('marks a rule whose riders are all archived', async () => {
    const app = await renderRules({ rules: [buildRule()] });

    await act(async () => app.services.riders.setArchived('anna', true));

    expect(screen.getByText(/All riders are archived/)).toBeOnTheScreen();
  });

  test('says that detection is off and links to Settings', async () => {
    const app = await renderRules();
    expect(screen.getByText(/Trip detection is off/)).toBeOnTheScreen();

    await app.pressButton('Go to Settings');

    expect(app.getPathname()).toBe('/settings');
  });

  test('does not mention detection while it is on', async () => {
    const app = await renderRules();

    await act(() => app.services.detection.enable());

    expect(screen.queryByText(/Trip detection/)).toBeNull();
  });
});

describe('the editor', () => {
  test('adds a rule to the list', async () => {
    const app = await renderRules();
    await app.pressButton('Add rule');

    await toggleCheckbox(app, 'Ben');
    await toggleCheckbox(app, 'Friday');
    await pickTime(app, /^Leaving from/, '16:30');
    await pickTime(app, /^Until/, '18:15');
    await app.fillField('Approximate distance', '31,5');
    await app.pressButton('Save rule');

    const name = 'Mon–Thu, 16:30–18:15 · about 31.5 km Ben';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('replaces the edited rule', async () => {
    const app = await renderEditor();

    await app.fillField('Approximate distance', '30');
    await app.pressButton('Save rule');

    expect(app.services.commuteRules.getRules()).toEqual([buildRule({ distanceKm: 30 })]);
  });

  test('states the range of matching distances', async () => {
    const app = await renderEditor();

    await app.fillField('Approximate distance', '50');

    expect(screen.getByText('Matches trips from 40.0 km to 60.0 km.')).toBeOnTheScreen();
  });

  test('says when the window ends on the next day', async () => {
    const app = await renderEditor();

    await pickTime(app, /^Until/, '01:00');

    expect(screen.getByText('On the next day')).toBeOnTheScreen();
  });

  test.each([
    ['Choose at least one rider', (app) => toggleCheckbox(app, 'Anna')],
    ['Choose a time other than the start', (app) => pickTime(app, /^Until/, '07:00')],
    ['Enter the distance', (app) => app.fillField('Approximate distance', '')],
    [
      'Choose at least one day',
      async (app) => {
        for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
          await toggleCheckbox(app, name);
        }
      },
    ],
  ])('blocks saving with "%s"', async (message, enterInvalidValue) => {
    const app = await renderEditor();

    await enterInvalidValue(app);
    await app.pressButton('Save rule');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(app.services.commuteRules.getRules()).toEqual([buildRule()]);
  });

  test('keeps the input when the write fails', async () => {
    const app = await renderEditor();
    await app.fillField('Approximate distance', '30');
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Save rule');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Approximate distance')).toHaveDisplayValue('30');
  });

  test('asks before discarding changes', async () => {
    const app = await renderEditor();
    await toggleCheckbox(app, 'Saturday');

    await app.pressButton('Close');

    expect(app.ports.nativeUi.openDialog.title).toBe('Discard changes?');
  });

  test('deletes the rule after a confirmation', async () => {
    const app = await renderEditor();

    await app.pressButton('Delete rule');
    await app.pressDialogButton('Delete');

    expect(screen.getByRole('heading', { name: 'No rules yet' })).toBeOnTheScreen();
  });

  test.each([
    ['Add riders', ['anna']],
    ['Not now', []],
  ])('offers the rule for unreviewed trips: "%s" gives %j', async (label, expectedRiderIds) => {
    const app = await renderEditor([buildDetectedTrip('2027-01-08T07:42', { id: 'friday' })]);

    await app.pressButton('Save rule');
    await app.pressDialogButton(label);

    expect(app.services.trips.getTrip('friday').riderIds).toEqual(expectedRiderIds);
  });

  test('says when the rule no longer exists', async () => {
    await renderRules({ path: '/rules/unknown' });

    expect(screen.getByRole('heading', { name: 'This rule no longer exists' })).toBeOnTheScreen();
  });
});
