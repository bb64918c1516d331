import { groupBy, sumBy } from '../../utils/collections';
import { memoizeByKey } from '../../utils/memoize';

export interface Money {
  amountMinor: number;
  /** ISO 4217 code. */
  currency: string;
}

export const getCurrencyDigits = memoizeByKey(
  (currency: string) =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions().maximumFractionDigits ?? 2,
);

/** Rounds half up. `toPrecision` removes binary error first, so 1.005 becomes 101 cents. */
export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(Number((amount * 10 ** getCurrencyDigits(currency)).toPrecision(15)));
}

export function toMajorUnits({ amountMinor, currency }: Money): number {
  return amountMinor / 10 ** getCurrencyDigits(currency);
}

/** One total per currency; amounts in different currencies are never added. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  return [...groupBy(amounts, (amount) => amount.currency)].map(([currency, group]) => ({
    currency,
    amountMinor: sumBy(group, (amount) => amount.amountMinor),
  }));
}
