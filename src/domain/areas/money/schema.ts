import { z } from 'zod';

import { createGeneralDocument, defineCollection } from '../../records/defineCollection';
import {
  amountMinorSchema,
  bodySchema,
  currencySchema,
  idSchema,
  instantSchema,
  localDateSchema,
  makeOptional,
  shortTextSchema,
  titleSchema,
} from '../../records/fieldSchemas';

export const BILL_REPEAT_RULES = ['none', 'monthly', 'yearly'] as const;

export const billSchema = z.object({
  name: titleSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  /** The first occurrence. */
  dueDate: localDateSchema,
  repeat: z.enum(BILL_REPEAT_RULES).default('none'),
  notes: bodySchema,
});

/** One paid occurrence. Its ID is `deriveRecordId('billPayment', billId, dueDate)`. */
const billPaymentSchema = z.object({
  billId: idSchema,
  dueDate: localDateSchema,
  paidOn: localDateSchema,
  amountMinor: amountMinorSchema,
  currency: currencySchema,
});

export const watchItemSchema = z.object({
  symbol: z.string().trim().min(1).max(10).toUpperCase(),
  name: shortTextSchema,
  currency: currencySchema,
  lastPrice: makeOptional(z.number().min(0)),
  alertAbove: makeOptional(z.number().min(0)),
  alertBelow: makeOptional(z.number().min(0)),
  fetchedAt: makeOptional(instantSchema),
});

/** Its ID is `deriveRecordId('salesDay', date, currency)`. Refunds can make both figures negative. */
export const salesDaySchema = z.object({
  date: localDateSchema,
  units: z.int(),
  proceedsMinor: z.int(),
  currency: currencySchema,
});

export const retirementPlanSchema = z.object({
  currentBalanceMinor: amountMinorSchema,
  monthlyContributionMinor: amountMinorSchema,
  currency: currencySchema,
  annualReturnPct: z.number().min(0).max(15),
  currentAge: z.int().min(0).max(120),
  retireAge: z.int().min(1).max(120),
});

export const moneyCollections = {
  bill: defineCollection({
    area: 'money',
    schema: billSchema,
    getIndexValues: (bill) => ({ date: bill.dueDate }),
    getSearchDocument: (bill) => createGeneralDocument(bill.name, bill.notes),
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
  }),
  salesDay: defineCollection({
    area: 'money',
    schema: salesDaySchema,
    getIndexValues: (day) => ({ date: day.date, isActive: false }),
    getSearchDocument: () => null,
  }),
  retirementPlan: defineCollection({
    area: 'money',
    schema: retirementPlanSchema,
    getIndexValues: () => ({}),
    getSearchDocument: () => null,
  }),
};
