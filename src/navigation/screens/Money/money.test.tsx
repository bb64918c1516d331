import { screen } from '@testing-library/react-native';

import { deleteWithConfirmation } from '../../../../test/deleteWithConfirmation';
import {
  fillField,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  waitUntilTextIsGone,
} from '../../../../test/renderApp';
import { putBillPayment } from '../../../domain/areas/money/billCommands';
import { saveRetirementPlan } from '../../../domain/areas/money/retirement';
import { putSalesDay } from '../../../domain/areas/money/sales';
import { putRecord } from '../../../domain/records/changes';

describe('bills', () => {
  const amount = { amountMinor: 90_000, currency: 'USD' };
  const records = [
    putRecord('bill', 'rent', { name: 'Rent', ...amount, dueDate: '2026-12-20', repeat: 'monthly' }),
    putBillPayment({ billId: 'rent', ...amount, dueDate: '2026-12-20', paidOn: '2026-12-19' }),
  ];

  test('pays one month when "Mark as paid" is tapped twice', async () => {
    const { reader } = await renderApp({ records, path: 'record/bill/rent' });
    await pressButton('Mark as paid');
    await screen.findByText('Bill due on February 20');
    await pressButton('Mark as paid');
    expect(await reader.listDates('billPayment')).toEqual(['2026-12-20', '2027-01-20']);
  });

  test('pays the next month when "Mark as paid" is tapped again a second later', async () => {
    const { clock } = await renderApp({ records, path: 'record/bill/rent' });
    await pressButton('Mark as paid');
    await screen.findByText('Bill due on February 20');
    clock.advanceBy(1000);
    await pressButton('Mark as paid');
    expect(await screen.findByText('Bill due on March 20')).toBeOnTheScreen();
  });

  test('creates a bill with an amount grouped as in Spain', async () => {
    const { reader } = await renderApp({ path: 'form/bill', language: 'es' });
    await fillField('Nombre', 'Alquiler');
    await fillField('Importe', '1.250');
    await pressButton('Guardar');
    await waitUntilTextIsGone('Nueva factura');
    expect(await reader.listRecords('bill')).toMatchObject([{ name: 'Alquiler', amountMinor: 125_000 }]);
  });

  test('shows an error under a negative amount', async () => {
    await renderApp({ path: 'form/bill?name=Rent' });
    await fillField('Amount', '-5');
    await pressButton('Save');
    expect(await screen.findByText('Enter 0 or more.')).toBeOnTheScreen();
  });

  test('moves the next due date and keeps the payment', async () => {
    await renderApp({ records, path: 'record/bill/rent' });
    await pressButton('Edit');
    await pickDateTime('Next due date', '2027-01-25');
    await pressButton('Save');
    expect(await screen.findByText('Bill due on January 25')).toBeOnTheScreen();
    expect(screen.getByText('Paid on Dec 19, 2026')).toBeOnTheScreen();
  });

  test('counts a bill as paid after it is checked off', async () => {
    await renderApp({ records, path: 'area/money' });
    await pressControl('checkbox', 'Rent');
    expect(await screen.findByText('Paid: 1 of 1')).toBeOnTheScreen();
  });

  test('corrects the amount of one payment', async () => {
    await renderApp({ records, path: 'record/bill/rent' });
    await pressButton(/Paid on Dec 19/);
    await fillField('Amount', '912.50');
    await pressButton('Save');
    expect(await screen.findByText('$912.50')).toBeOnTheScreen();
  });

  test('shows an error for a payment date after today', async () => {
    await renderApp({ records, path: 'record/bill/rent' });
    await pressButton(/Paid on Dec 19/);
    await pickDateTime('Paid on', '2027-01-13');
    await pressButton('Save');
    expect(await screen.findByText('Choose today or an earlier day.')).toBeOnTheScreen();
  });

  test('restores a deleted bill and its payment with Undo', async () => {
    await renderApp({ records, path: 'area/money' });
    await pressButton(/^Rent, January 20/);
    await deleteWithConfirmation('Delete bill', 'Delete Rent?');
    await screen.findByText(/^Add a bill, and/);
    await pressButton('Undo');
    expect(await screen.findByText('Paid on Dec 19, 2026')).toBeOnTheScreen();
  });
});

describe('watchlist', () => {
  const path = 'area/money?section=watchlist';
  const records = [
    putRecord('watchItem', 'apple', { symbol: 'AAPL', currency: 'USD', lastPrice: 220, alertAbove: 250 }),
  ];

  test('creates a symbol with a price entered by hand', async () => {
    await renderApp({ path: 'form/watchItem' });
    await fillField('Symbol', 'msft');
    await fillField('Price', '0,0425');
    await pressButton('Save');
    await waitUntilTextIsGone('New symbol');
    expect(await screen.findByText('Watching 1 symbol')).toBeOnTheScreen();
  });

  test('shows the alert after the price is edited past it', async () => {
    await renderApp({ records, path: 'record/watchItem/apple' });
    await pressButton('Update price');
    await fillField('Price', '251');
    await pressButton('Save');
    expect(await screen.findByText('Above your $250.00 alert')).toBeOnTheScreen();
  });

  test('deletes a symbol', async () => {
    await renderApp({ records, path });
    await pressButton(/^AAPL/);
    await pressButton('Delete from watchlist');
    expect(await screen.findByText(/^Keep the last price/)).toBeOnTheScreen();
  });

  test('shows new prices after a refresh', async () => {
    await renderApp({ records, path });
    await pressButton('Refresh');
    expect(await screen.findByText('$252.18')).toBeOnTheScreen();
  });

  test('has no refresh control without a source', async () => {
    await renderApp({ records, path, services: { quotes: undefined } });
    await screen.findByText('$220.00');
    expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
  });
});

describe('sales', () => {
  const path = 'area/money?section=sales';
  const records = [putSalesDay({ date: '2027-01-11', units: 4, proceedsMinor: 1200, currency: 'USD' })];

  test('creates a day', async () => {
    await renderApp({ records, path });
    await pressButton('Add sales');
    await fillField('Units', '7');
    await fillField('Proceeds', '21');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Tue, Jan 12, 7 units, $21.00' })).toBeOnTheScreen();
  });

  test('opens Import from the empty sales list', async () => {
    await renderApp({ path });
    await pressButton('Import a report');
    expect(await screen.findByText('App Store sales')).toBeOnTheScreen();
  });

  test('edits a day', async () => {
    await renderApp({ records, path });
    await pressButton(/^Mon, Jan 11/);
    await fillField('Units', '5');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Mon, Jan 11, 5 units, $12.00' })).toBeOnTheScreen();
  });

  test('deletes a day', async () => {
    await renderApp({ records, path });
    await pressButton(/^Mon, Jan 11/);
    await pressButton('Delete');
    expect(await screen.findByText(/^Keep your daily sales/)).toBeOnTheScreen();
  });
});

describe('retirement', () => {
  const path = 'form/retirementPlan';
  const records = saveRetirementPlan({
    currentBalanceMinor: 1_000_000,
    monthlyContributionMinor: 50_000,
    currency: 'USD',
    annualReturnPct: 6,
    currentAge: 40,
    retireAge: 65,
  });

  test('updates the forecast while the plan is edited', async () => {
    await renderApp({ records, path });
    await fillField('Yearly return', '0');
    expect(await screen.findByText('$160,000')).toBeOnTheScreen();
  });

  test.each([
    ['Retire at', '40', 'Choose a retirement age later than your age today.'],
    ['Yearly return', '15,5', 'Enter 15 or less.'],
  ])('shows an error when %s is %s', async (label, text, expectedMessage) => {
    await renderApp({ records, path });
    await fillField(label, text);
    await pressButton('Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('deletes the plan', async () => {
    await renderApp({ records, path: 'area/money?section=retirement' });
    await pressButton('Edit');
    await pressButton('Delete');
    expect(await screen.findByRole('button', { name: 'Make a plan' })).toBeOnTheScreen();
  });
});
