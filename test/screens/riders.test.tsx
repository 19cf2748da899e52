import { screen } from 'expo-router/testing-library';

import { buildCommute, recordPayment } from '../support/reference-month';
import { renderApp } from '../support/render-app';
import { renderReferenceMonth } from '../support/render-reference-month';
import { buildDetectedTrip } from '../support/seed-trips';

const renderRiders = (prepare?) => renderReferenceMonth('/riders', prepare);
const getRow = (name) => screen.getByRole('button', { name });

describe('the Riders tab', () => {
  test('invites the driver to add the first rider', async () => {
    const app = await renderApp({ path: '/riders' });

    await app.pressButton('Add your first rider');
    await app.fillField('Name', ' Anna ');
    await app.pressButton('Save');

    expect(getRow('Anna, €0.00, No trips yet')).toBeOnTheScreen();
  });

  test('shows an open balance with its unpaid trips', async () => {
    await renderRiders();

    expect(getRow('Anna, €24.63, 34 trips')).toBeOnTheScreen();
  });

  test('shows a settled rider with the date of the payment', async () => {
    await renderRiders(({ services }) => recordPayment(services, 2463));

    expect(getRow('Anna, Settled, Paid on 9 Jan')).toBeOnTheScreen();
  });

  test('shows an overpayment as credit', async () => {
    await renderRiders(({ services }) => recordPayment(services, 2500));

    expect(getRow('Anna, €0.37 credit, Paid on 9 Jan')).toBeOnTheScreen();
  });

  test("does not reduce the total by another rider's credit", async () => {
    await renderRiders(({ services }) => recordPayment(services, 1000, '2027-01-09T12:00', 'ben'));

    expect(screen.getByText('Still to come back to you').parent).toHaveTextContent(
      /€24\.63from 1 rider/,
    );
  });

  test('does not call a rider settled who has a trip without a price', async () => {
    await renderRiders(({ storage }) =>
      storage.trips.saveTrip(
        buildCommute('2027-01-04T07:40', { pricePerLitre: null, riderIds: ['ben'] }),
      ),
    );

    expect(getRow('Ben, €0.00, 1 trip, 1 trip without a price')).toBeOnTheScreen();
  });

  test('keeps an archived rider with an open balance in the list', async () => {
    await renderRiders(({ services }) => services.riders.setArchived('anna', true));

    expect(getRow('Anna, €24.63, 34 trips, Archived')).toBeOnTheScreen();
  });

  test('shows an archived rider without a balance only on request', async () => {
    const app = await renderRiders(({ services }) => services.riders.setArchived('ben', true));
    expect(screen.queryByText('Ben')).not.toBeOnTheScreen();

    await app.pressButton('Archived riders, 1');

    expect(screen.getByText('Ben')).toBeOnTheScreen();
  });

  test('offers the review before any rider is named', async () => {
    const app = await renderApp({
      path: '/riders',
      prepare: ({ storage }) => storage.trips.saveTrip(buildDetectedTrip('2027-01-11T07:42')),
    });

    await app.pressButton(/1 detected trip/);

    expect(app.getPathname()).toBe('/review');
  });
});

describe('adding a rider', () => {
  test('explains a duplicate name', async () => {
    const app = await renderReferenceMonth('/rider/new');

    await app.fillField('Name', 'anna');
    await app.pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Someone already has this name/);
  });

  test('keeps the name when the write fails', async () => {
    const app = await renderReferenceMonth('/rider/new');
    await app.fillField('Name', 'Emil');
    app.ports.database.remainingWriteCount = 0;

    await app.pressButton('Save');

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Emil');
  });

  test('asks before a typed name is discarded', async () => {
    const app = await renderReferenceMonth('/rider/new');
    await app.fillField('Name', 'Emil');

    await app.pressButton('Close');

    expect(app.ports.nativeUi.openDialog.title).toBe('Discard changes?');
  });
});

describe('editing a rider', () => {
  async function renderEditForm(prepare?) {
    const app = await renderRiders(prepare);
    await app.pressButton(/^Anna/);
    await app.pressButton('Edit rider');
    return app;
  }

  test('shows the new name after a rename', async () => {
    const app = await renderEditForm();

    await app.fillField('Name', 'Anna B.');
    await app.pressButton('Save');

    expect(screen.getByText('Anna B. owes you')).toBeOnTheScreen();
  });

  test('archives the rider', async () => {
    const app = await renderEditForm();

    await app.pressButton(/^Archive/);

    expect(app.services.riders.getRider('anna').isArchived).toBe(true);
  });

  test('restores an archived rider', async () => {
    const app = await renderEditForm(({ services }) => services.riders.setArchived('anna', true));

    await app.pressButton(/^Restore/);

    expect(app.services.riders.getRider('anna').isArchived).toBe(false);
  });

  test('says what a deletion loses', async () => {
    const app = await renderEditForm(({ services }) => recordPayment(services, 1000));

    await app.pressButton('Delete rider');

    expect(app.ports.nativeUi.openDialog.message).toBe(
      'The open balance of €14.63 will be lost. 1 payment will be deleted. ' +
        'Anna becomes a guest on 34 trips, so nobody’s share changes. This can’t be undone.',
    );
  });

  test('keeps the rider when the deletion is cancelled', async () => {
    const app = await renderEditForm();

    await app.pressButton('Delete rider');
    await app.pressDialogButton('Cancel');

    expect(app.services.riders.getRider('anna')).not.toBeNull();
  });

  test('returns to a list without the deleted rider', async () => {
    const app = await renderEditForm();

    await app.pressButton('Delete rider');
    await app.pressDialogButton('Delete');

    expect(app.getPathname()).toBe('/riders');
    expect(screen.queryByRole('button', { name: /^Anna/ })).not.toBeOnTheScreen();
  });
});

test('a link to a deleted rider explains that the rider is gone', async () => {
  await renderApp({ path: '/rider/anna' });

  expect(screen.getByText('This rider no longer exists')).toBeOnTheScreen();
});
