import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const billId = getSampleId('bill', 'electricity');
const watchItemId = getSampleId('watchItem', 'AAPL');
const submitForm = (page, t) => clickButton(page, t('common.save'));

defineScreenshots('money', {
  card: {
    path: '',
    prepare: (page) => page.getByTestId('card-money').evaluate((card) => card.scrollIntoView()),
  },
  bills: { path: 'area/money' },
  billsEmpty: { path: 'area/money', scenario: 'empty' },
  billDetail: { path: `record/bill/${billId}`, height: 1050 },
  billForm: { path: `form/bill?id=${billId}` },
  billFormError: { path: 'form/bill', prepare: submitForm },
  watchlist: {
    path: 'area/money?section=watchlist',
    prepare: (page, t) => clickButton(page, t('money.refresh')),
  },
  watchlistEmpty: { path: 'area/money?section=watchlist', scenario: 'empty' },
  watchItemDetail: { path: `record/watchItem/${watchItemId}` },
  watchItemForm: { path: `form/watchItem?id=${watchItemId}` },
  sales: { path: 'area/money?section=sales' },
  salesEmpty: { path: 'area/money?section=sales', scenario: 'empty' },
  salesFormError: { path: 'form/salesDay', prepare: submitForm },
  retirement: { path: 'area/money?section=retirement' },
  retirementEmpty: { path: 'area/money?section=retirement', scenario: 'empty' },
  retirementForm: { path: 'form/retirementPlan' },
  retirementFormError: {
    path: 'form/retirementPlan',
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('money.retirement.retireAge') }).fill('35');
      await submitForm(page, t);
    },
  },
  watchItemFormError: { path: 'form/watchItem', prepare: submitForm },
  longNames: {
    path: 'area/money',
    scenario: 'empty',
    prepare: createRecord('money.bills.add', { 'fields.name': LONG_NAME, 'fields.amount': '1234567' }),
  },
  watchlistRefreshFailed: {
    path: 'area/money?section=watchlist',
    fail: 'quotes:error',
    prepare: (page, t) => clickButton(page, t('money.refresh')),
  },
  paymentForm: {
    path: `record/bill/${billId}`,
    height: 1400,
    prepare: (page) => page.getByRole('button', { name: /79[.,]45/ }).click(),
  },
});
