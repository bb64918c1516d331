import { putBillPayment } from '../../src/domain/areas/money/billCommands';
import { saveRetirementPlan } from '../../src/domain/areas/money/retirement';
import { putSalesDay } from '../../src/domain/areas/money/sales';
import {
  addDays,
  addMonths,
  countDaysBetween,
  isWeekend,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import { putRecord, type RecordChange } from '../../src/domain/records/changes';
import type { FieldsOf, InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample, type SampleContext } from './sampleContext';

const SAMPLE_SALES_DAY_COUNT = 62;
const LARGE_YEARLY_BILL_COUNT = 6;
const LARGE_MONTHLY_BILL_COUNT = 18;

interface BillSample {
  name: string;
  amountMinor: number;
  repeat: 'monthly' | 'yearly';
  nextDueDate: LocalDate;
  /** What each earlier occurrence cost, oldest first. */
  paidAmountsMinor: number[];
}

function buildBill(
  { settings: { currency }, today }: SampleContext,
  id: string,
  sample: BillSample,
): RecordChange[] {
  const { nextDueDate, paidAmountsMinor, ...fields } = sample;
  const intervalMonths = sample.repeat === 'monthly' ? 1 : 12;
  const firstDate = addMonths(nextDueDate, -paidAmountsMinor.length * intervalMonths);
  const payments = paidAmountsMinor.map((amountMinor, index) => {
    const dueDate = addMonths(firstDate, index * intervalMonths);
    return { billId: id, dueDate, paidOn: dueDate < today ? dueDate : today, amountMinor, currency };
  });
  return [
    putRecord('bill', id, { ...fields, currency, dueDate: firstDate }),
    ...payments.map(putBillPayment),
  ];
}

function buildSampleBills(context: SampleContext): RecordChange[] {
  const { translate, getDate } = context;
  const samples: Record<string, BillSample> = {
    electricity: {
      name: translate('Electricity', 'Luz'),
      amountMinor: 8420,
      repeat: 'monthly',
      nextDueDate: getDate(0),
      paidAmountsMinor: [11_260, 12_140, 10_375, 9610, 8890, 7945],
    },
    carInsurance: {
      name: translate('Car insurance', 'Seguro del coche'),
      amountMinor: 41_200,
      repeat: 'yearly',
      nextDueDate: getDate(2),
      paidAmountsMinor: [39_800],
    },
    internet: {
      name: translate('Internet and mobile', 'Fibra y móvil'),
      amountMinor: 4590,
      repeat: 'monthly',
      nextDueDate: getDate(12),
      paidAmountsMinor: [4590, 4590, 4590],
    },
    rent: {
      name: translate('Rent', 'Alquiler'),
      amountMinor: 95_000,
      repeat: 'monthly',
      nextDueDate: getDate(23),
      paidAmountsMinor: [95_000, 95_000, 95_000, 95_000],
    },
    gym: {
      name: translate('Gym', 'Gimnasio'),
      amountMinor: 3490,
      repeat: 'monthly',
      nextDueDate: getDate(27),
      paidAmountsMinor: [3490, 3490],
    },
  };
  return Object.entries(samples).flatMap(([name, sample]) =>
    buildBill(context, getSampleId('bill', name), sample),
  );
}

function buildSampleWatchlist({ getInstant }: SampleContext): RecordChange[] {
  const items: InputOf<'watchItem'>[] = [
    { symbol: 'AAPL', name: 'Apple', currency: 'USD', lastPrice: 231.4, alertAbove: 250, alertBelow: 200 },
    { symbol: 'ITX', name: 'Inditex', currency: 'EUR', lastPrice: 48.72, alertBelow: 42 },
    { symbol: 'VWCE', name: 'Vanguard FTSE All-World', currency: 'EUR', lastPrice: 138.06 },
  ];
  return items.map((item) =>
    putRecord('watchItem', getSampleId('watchItem', item.symbol), {
      ...item,
      fetchedAt: getInstant(-1, '22:00'),
    }),
  );
}

/** A slowly growing app that sells best at weekends. */
export function createSampleSales(date: LocalDate, today: LocalDate, currency: string): FieldsOf<'salesDay'> {
  const ageDays = countDaysBetween(date, today);
  const units = Math.max(4, 20 - Math.floor(ageDays / 6)) + ((ageDays * 7) % 9) + (isWeekend(date) ? 7 : 0);
  return { date, units, proceedsMinor: units * 254, currency };
}

function buildSalesDay({ getDate, today, settings }: SampleContext, ageDays: number): RecordChange {
  return putSalesDay(createSampleSales(getDate(-ageDays), today, settings.currency));
}

export const moneySample: AreaSample = {
  buildSample: (context) => [
    ...buildSampleBills(context),
    ...buildSampleWatchlist(context),
    ...repeatTimes(SAMPLE_SALES_DAY_COUNT, (index) => buildSalesDay(context, index + 1)),
    ...saveRetirementPlan({
      currentBalanceMinor: 1_000_000,
      monthlyContributionMinor: 50_000,
      currency: context.settings.currency,
      annualReturnPct: 6,
      currentAge: 40,
      retireAge: 65,
    }),
  ],

  buildActiveRecords: ({ createId, createRandomText, getDate, getInstant, getRandomInteger, settings }) => [
    ...repeatTimes(LARGE_YEARLY_BILL_COUNT, () =>
      putRecord('bill', createId(), {
        name: createRandomText(2),
        amountMinor: getRandomInteger(500, 20_000),
        currency: settings.currency,
        dueDate: getDate(getRandomInteger(-5, 28)),
        repeat: 'yearly',
      }),
    ),
    ...repeatTimes(30, (index) =>
      putRecord('watchItem', createId(), {
        symbol: `SYM${index}`,
        name: createRandomText(2),
        currency: 'USD',
        lastPrice: getRandomInteger(10, 420),
        alertAbove: 400,
        fetchedAt: getInstant(-1, '22:00'),
      }),
    ),
  ],

  buildHistory(context, count) {
    const { createId, createRandomText, getDate, getRandomInteger, settings } = context;
    const { currency } = settings;
    // The monthly bills are built here because each one starts at its oldest payment.
    const paymentCount = Math.floor(count / 2 / LARGE_MONTHLY_BILL_COUNT);
    const monthlyBills = repeatTimes(LARGE_MONTHLY_BILL_COUNT, (index) =>
      buildBill(context, getSampleId('bill', `large${index}`), {
        name: createRandomText(2),
        amountMinor: getRandomInteger(500, 20_000),
        repeat: 'monthly',
        nextDueDate: getDate(index * 2 - 5),
        paidAmountsMinor: repeatTimes(paymentCount, () => getRandomInteger(500, 20_000)),
      }),
    ).flat();
    const paidBills = repeatTimes(Math.floor(count / 10), () => {
      const id = createId();
      const dueDate = getDate(-getRandomInteger(1, 3000));
      const amountMinor = getRandomInteger(500, 50_000);
      return [
        putRecord('bill', id, {
          name: createRandomText(2),
          amountMinor,
          currency,
          dueDate,
        }),
        putBillPayment({ billId: id, dueDate, paidOn: addDays(dueDate, -1), amountMinor, currency }),
      ];
    }).flat();
    const salesDays = repeatTimes(count - monthlyBills.length - paidBills.length, (index) =>
      buildSalesDay(context, SAMPLE_SALES_DAY_COUNT + index + 1),
    );
    return [...monthlyBills, ...paidBills, ...salesDays];
  },
};
