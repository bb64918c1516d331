import { memoizeByKey } from '../../utils/memoize';

// No parsing library: they need Intl.NumberFormat's formatToParts, which Hermes lacks on iOS.
const DECIMAL_POINT = { pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/, groupSeparator: ',' };
const DECIMAL_COMMA = { pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/, groupSeparator: '.' };

export const hasDecimalComma = memoizeByKey((locale: string) => (1.5).toLocaleString(locale).includes(','));

/**
 * Reads a number typed with either decimal separator, since the keypad follows the device and not
 * the app. `locale` decides only when both readings are well formed, as in "1.250".
 * Returns NaN for anything else.
 */
export function parseDecimal(text: string, locale: string): number {
  const compactText = text.replace(/[\s'’]/g, '');
  const notations = hasDecimalComma(locale) ? [DECIMAL_COMMA, DECIMAL_POINT] : [DECIMAL_POINT, DECIMAL_COMMA];
  const notation = notations.find(({ pattern }) => pattern.test(compactText));
  if (!notation || !/\d/.test(compactText)) return NaN;
  return Number(compactText.replaceAll(notation.groupSeparator, '').replace(',', '.'));
}
