import { z } from 'zod';

import { joinDetails } from '../../../utils/text';
import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  amountMinorSchema,
  bodySchema,
  currencySchema,
  describeFieldError,
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const MONEY_SECTIONS = ['bills', 'watchlist', 'sales', 'retirement'] as const;
export const BILL_REPEAT_RULES = ['none', 'monthly', 'yearly'] as const;

export const billSchema = z.object({
  name: titleSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  /** The first occurrence of the current schedule. */
  dueDate: localDateSchema,
  repeat: z.enum(BILL_REPEAT_RULES).default('none'),
  notes: bodySchema,
});

/** One paid occurrence. Its ID is `deriveRecordId('billPayment', billId, dueDate)`. */
export const billPaymentSchema = z.object({
  billId: idSchema,
  dueDate: localDateSchema,
  paidOn: localDateSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
});

const priceSchema = z.number().min(0).max(1e9);

export const watchItemSchema = z
  .object({
    symbol: z.string().trim().min(1).max(10).toUpperCase(),
    name: shortTextSchema,
    currency: currencySchema,
    lastPrice: makeOptional(priceSchema),
    alertAbove: makeOptional(priceSchema),
    alertBelow: makeOptional(priceSchema),
    fetchedAt: makeOptional(instantSchema),
  })
  .refine(
    ({ alertAbove, alertBelow }) => alertAbove === null || alertBelow === null || alertBelow < alertAbove,
    describeFieldError('alertBelow', 'money.watchlist.errors.alertOrder'),
  );

/** Its ID is `deriveRecordId('salesDay', date, currency)`. Refunds can make both figures negative. */
export const salesDaySchema = z.object({
  date: localDateSchema,
  units: z.int(),
  proceedsMinor: z.int(),
  currency: currencySchema,
});

export const retirementPlanSchema = z
  .object({
    currentBalanceMinor: amountMinorSchema,
    monthlyContributionMinor: amountMinorSchema,
    currency: currencySchema,
    annualReturnPct: z.number().min(0).max(15),
    currentAge: z.int().min(0).max(120),
    retireAge: z.int().min(1).max(120),
  })
  .refine(
    (plan) => plan.retireAge > plan.currentAge,
    describeFieldError('retireAge', 'money.retirement.errors.ageOrder'),
  );

export const moneyCollections = {
  bill: defineCollection({
    area: 'money',
    schema: billSchema,
    getIndexValues: (bill) => ({
      date: bill.dueDate,
      // Whether a one-time bill is open depends on its payment, which `listBillSchedules` looks up.
      isActive: bill.repeat !== 'none',
    }),
    getSearchDocument: (bill) => createGeneralDocument(bill.name, bill.notes),
    describe: (bill, { t, formatter }) => ({
      title: bill.name,
      subtitle: joinDetails(
        formatter.formatMoney(bill),
        bill.repeat === 'none' ? formatter.formatDay(bill.dueDate) : t(`repeat.${bill.repeat}`),
      ),
    }),
  }),
  billPayment: defineCollection({
    area: 'money',
    schema: billPaymentSchema,
    getIndexValues: (payment) => ({ date: payment.dueDate, parentId: payment.billId, isActive: false }),
    getSearchDocument: () => null,
  }),
  watchItem: defineCollection({
    area: 'money',
    schema: watchItemSchema,
    getIndexValues: (item) => ({ sortKey: item.symbol }),
    getSearchDocument: (item) => createGeneralDocument(item.symbol, item.name),
    describe: (item) => ({ title: item.symbol, subtitle: item.name }),
  }),
  salesDay: defineCollection({
    area: 'money',
    schema: salesDaySchema,
    getIndexValues: (day) => ({ date: day.date, isActive: false }),
    getSearchDocument: () => null,
    describe: (day, { t, formatter }) => ({
      title: t('money.sections.sales'),
      subtitle: joinDetails(
        formatter.formatMoney({ amountMinor: day.proceedsMinor, currency: day.currency }),
        formatter.formatDay(day.date),
      ),
    }),
  }),
  retirementPlan: defineCollection({
    area: 'money',
    schema: retirementPlanSchema,
    getIndexValues: () => ({}),
    getSearchDocument: () => null,
    describe: (plan, { t }) => ({
      title: t('money.retirement.plan'),
      subtitle: t('money.retirement.ageRange', { from: plan.currentAge, to: plan.retireAge }),
    }),
  }),
};
