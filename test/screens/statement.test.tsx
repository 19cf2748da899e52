import { act, screen } from 'expo-router/testing-library';

import { buildCommute, recordPayment } from '../support/reference-month';
import { renderReferenceMonth } from '../support/render-reference-month';

const renderStatement = (prepare?) => renderReferenceMonth('/rider/anna', prepare);
const getLine = (label) => screen.getByText(label).parent;
const addUnpricedTrip = ({ storage }) =>
  storage.trips.saveTrip(buildCommute('2026-12-28T07:40', { id: 'unpriced', pricePerLitre: null }));

describe('the statement', () => {
  test('prints the reference month so that it adds up', async () => {
    await renderStatement();

    expect(screen.getAllByText('€0.72')).toHaveLength(34);
    expect(getLine('34 trips')).toHaveTextContent('34 trips€24.48');
    expect(getLine('Rounding')).toHaveTextContent('Rounding€0.15');
    expect(getLine('Open')).toHaveTextContent('Open€24.63');
  });

  test('prints an overpayment as a positive credit', async () => {
    await renderStatement(({ services }) => recordPayment(services, 2500));

    expect(getLine('Credit')).toHaveTextContent('Credit€0.37');
  });

  test('opens on the month of the last payment', async () => {
    await renderStatement(({ services }) => recordPayment(services, 1000));

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('goes back as far as the first trip', async () => {
    const app = await renderStatement(({ services }) => recordPayment(services, 1000));

    await app.pressButton('Previous month');

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  test('is shared as text', async () => {
    const app = await renderStatement(({ services, storage }) => {
      storage.trips.saveTrip(buildCommute('2027-01-04T07:40'));
      storage.trips.saveTrip(buildCommute('2027-01-05T07:40'));
      recordPayment(services, 2463);
    });

    await app.pressButton('Share statement');

    expect(app.ports.shareSheet.sharedTexts[0].split('\n')).toEqual([
      'Fuel statement for Anna, January 2027',
      '',
      'Mon, 4 Jan · 23.4\u00a0km · €0.72',
      'Tue, 5 Jan · 23.4\u00a0km · €0.72',
      '',
      'Sat, 9 Jan · Paid · −€24.63',
      '',
      'Carried over: €24.63',
      '2 trips: €1.44',
      'Rounding: €0.01',
      'Paid: −€24.63',
      'Open: €1.45',
    ]);
  });

  test('links to a trip without a price', async () => {
    const app = await renderStatement(addUnpricedTrip);

    await app.pressButton('Enter price');

    expect(app.getPathname()).toBe('/trip/unpriced/edit');
  });

  test('says in the shared text that a trip has no price', async () => {
    const app = await renderStatement(addUnpricedTrip);

    await app.pressButton('Share statement');

    expect(app.ports.shareSheet.sharedTexts[0]).toContain(
      '1 trip has no price yet and isn’t included.',
    );
  });

  test('undoes a payment after a confirmation', async () => {
    const app = await renderStatement(({ services }) => recordPayment(services, 2463));

    await app.pressButton('Undo the payment of €24.63, 9 Jan 2027');
    await app.pressDialogButton('Undo payment');

    expect(screen.getByText('Anna owes you')).toBeOnTheScreen();
  });
});

describe('recording a payment', () => {
  async function renderPaymentForm() {
    const app = await renderStatement();
    await app.pressButton('Settle up');
    await app.pressButton('Record payment');
    return app;
  }

  test('settles the balance with the prefilled amount', async () => {
    const app = await renderPaymentForm();

    await app.pressButton('Save payment');

    expect(screen.getByText('All settled')).toBeOnTheScreen();
  });

  test('stores a partial amount typed with a comma', async () => {
    const app = await renderPaymentForm();

    await app.fillField('Amount', '10,10');
    await app.pressButton('Save payment');

    expect(app.storage.payments.getPayments()).toMatchObject([{ amountCents: 1010 }]);
  });

  test('previews an overpayment as credit', async () => {
    const app = await renderPaymentForm();

    await app.fillField('Amount', '25');

    expect(getLine('Credit afterwards')).toHaveTextContent('Credit afterwards€0.37');
  });

  test('stores the picked date', async () => {
    const app = await renderPaymentForm();
    const paidAtMs = Date.parse('2026-12-24T09:41');
    app.ports.nativeUi.nextPickedTimeMs = paidAtMs;

    await app.pressButton('Paid on, Today');
    await app.pressButton('Save payment');

    expect(app.storage.payments.getPayments()).toMatchObject([{ paidAtMs }]);
  });

  test('refuses an amount of zero', async () => {
    const app = await renderPaymentForm();

    await app.fillField('Amount', '0');
    await app.pressButton('Save payment');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0.01–999,999.99');
  });

  test('stores one payment for a double tap', async () => {
    const app = await renderPaymentForm();
    const button = screen.getByRole('button', { name: 'Save payment' });

    await act(async () => {
      button.props.onClick({ nativeEvent: {} });
      button.props.onClick({ nativeEvent: {} });
    });

    expect(app.storage.payments.getPayments()).toHaveLength(1);
  });

  test('is undone from the toast', async () => {
    const app = await renderPaymentForm();
    await app.pressButton('Save payment');

    await app.pressButton('Undo');

    expect(app.storage.payments.getPayments()).toEqual([]);
  });
});
