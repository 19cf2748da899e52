import { act, screen } from 'expo-router/testing-library';

import { buildTrip } from '../support/build-trip';
import { renderApp } from '../support/render-app';

const renderForm = (path = '/trip/trip-1/edit') =>
  renderApp({
    path,
    prepare({ storage }) {
      storage.riders.saveRider({ id: 'anna', name: 'Anna', isArchived: false });
      storage.trips.saveTrip(buildTrip({ riderCount: 1 }));
    },
  });

async function typeName(app, name) {
  await app.pressButton('Add a name');
  await app.fillField('Name', name);
}

const selectAnna = (app) => app.user.press(screen.getByRole('checkbox', { name: 'Anna' }));
const getTrip = (app) => app.services.trips.getTrip('trip-1');
const getRiderId = (app, name) =>
  app.services.riders.getRiders().find((rider) => rider.name === name).id;

test('a confirmed name becomes a selected chip', async () => {
  const app = await renderForm();

  await typeName(app, ' Elif ');
  await app.pressButton('Add');

  expect(screen.getByRole('checkbox', { name: 'Elif', checked: true })).toBeOnTheScreen();
});

test('confirming a duplicate name shows an error', async () => {
  const app = await renderForm();

  await typeName(app, 'anna');
  await app.pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent(/Someone already has this name/);
});

test('a second name shows no error while it is typed', async () => {
  const app = await renderForm();
  await typeName(app, 'Elif');
  await app.pressButton('Add');
  await app.pressButton('Add a name');

  await app.user.type(screen.getByLabelText('Name'), 'Anna', { skipBlur: true });

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('an unconfirmed name', () => {
  test.each([
    ['/trip/trip-1/edit', 'Save trip'],
    ['/set-riders?ids=["trip-1"]', 'Save'],
  ])('is saved with the trip at %s', async (path, saveLabel) => {
    const app = await renderForm(path);

    await typeName(app, 'Elif');
    await app.pressButton(saveLabel);

    expect(getTrip(app)).toMatchObject({ riderCount: 2, riderIds: [getRiderId(app, 'Elif')] });
  });

  test('is saved as the only rider of a rule', async () => {
    const app = await renderForm('/rules/new');
    await app.fillField('Approximate distance', '20');

    await typeName(app, 'Elif');
    await app.pressButton('Save rule');

    expect(app.services.commuteRules.getRules()[0].riderIds).toEqual([getRiderId(app, 'Elif')]);
  });

  test('blocks saving if it is a duplicate', async () => {
    const app = await renderForm();

    await typeName(app, 'anna');
    await app.pressButton('Save trip');

    expect(app.getPathname()).toBe('/trip/trip-1/edit');
  });

  test('counts as an unsaved change', async () => {
    const app = await renderForm();

    await typeName(app, 'Elif');
    await app.pressButton('Close');
    await app.pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Elif');
  });
});

test('a rider who is deleted while the form is open is saved as a guest', async () => {
  const app = await renderForm();
  await selectAnna(app);

  await act(async () => app.services.riders.deleteRider('anna'));
  await app.pressButton('Save trip');

  expect(getTrip(app)).toMatchObject({ riderCount: 2, riderIds: [] });
});

test('a selected rider who is archived while the form is open keeps their chip', async () => {
  const app = await renderForm();
  await selectAnna(app);

  await act(async () => app.services.riders.setArchived('anna', true));

  expect(screen.getByRole('checkbox', { name: 'Anna', checked: true })).toBeOnTheScreen();
});
