import { sumByCurrency, toMinorUnits } from './money';
import { parseDecimal } from './parseDecimal';

test.each([
  ['42,35', 'en-US', 42.35],
  ['38,5', 'en-US', 38.5],
  ['38.5', 'es-ES', 38.5],
  ['1.250', 'es-ES', 1250],
  ['1,250', 'en-US', 1250],
  ['1,250.50', 'es-ES', 1250.5],
  ['1.250,50', 'en-US', 1250.5],
  ['0.125', 'es-ES', 0.125],
  ['1 250', 'en-US', 1250],
  ['-4', 'en-US', -4],
])('reads "%s" in %s as %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

test.each(['', '-', ',', 'abc', '1,2,3', '1e5', '12..5'])('rejects "%s"', (text) => {
  expect(parseDecimal(text, 'en-US')).toBeNaN();
});

test.each([
  [1.005, 'EUR', 101],
  [1250, 'JPY', 1250],
  [1.25, 'KWD', 1250],
])('converts %d %s to %i minor units', (amount, currency, expected) => {
  expect(toMinorUnits(amount, currency)).toBe(expected);
});

test('totals each currency separately', () => {
  const totals = sumByCurrency([
    { amountMinor: 100, currency: 'EUR' },
    { amountMinor: 700, currency: 'USD' },
    { amountMinor: 250, currency: 'EUR' },
  ]);
  expect(totals).toEqual([
    { amountMinor: 350, currency: 'EUR' },
    { amountMinor: 700, currency: 'USD' },
  ]);
});
