import { memoizeByKey } from '../../utils/memoize';
import { toMajorUnits, type Money } from '../numbers/money';

export function createNumberFormatter(locale: string) {
  const getDecimalFormat = memoizeByKey(
    (digitCount: string) => new Intl.NumberFormat(locale, { maximumFractionDigits: Number(digitCount) }),
  );
  const getMoneyFormat = memoizeByKey(
    (currency: string) => new Intl.NumberFormat(locale, { style: 'currency', currency }),
  );
  const getWholeMoneyFormat = memoizeByKey(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return getDecimalFormat(String(maximumFractionDigits)).format(value);
  }

  function formatMoney(money: Money): string {
    return getMoneyFormat(money.currency).format(toMajorUnits(money));
  }

  /** Rounded to whole major units, for headline figures. */
  function formatWholeMoney(money: Money): string {
    return getWholeMoneyFormat(money.currency).format(toMajorUnits(money));
  }

  /** Totals in several currencies: "€84.20 + $12.00". */
  function formatTotals(totals: readonly Money[]): string {
    return totals.map(formatMoney).join(' + ');
  }

  function getCurrencySymbol(currency: string): string {
    return formatWholeMoney({ amountMinor: 0, currency }).replace(/[\d\s]/g, '');
  }

  return { formatNumber, formatMoney, formatWholeMoney, formatTotals, getCurrencySymbol };
}
