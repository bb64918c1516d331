import { createDateFormatter, type DateFormatterOptions } from './dateFormatter';
import { createNumberFormatter } from './numberFormatter';

/** Formats dates, numbers and money in the app's language and the device's region. */
export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(options: DateFormatterOptions) {
  /** "a, b and c". */
  function formatList(items: readonly string[]): string {
    if (items.length < 2) return items.join('');
    return options.t('common.listEnd', { start: items.slice(0, -1).join(', '), end: items.at(-1) });
  }

  return {
    locale: options.locale,
    formatList,
    ...createDateFormatter(options),
    ...createNumberFormatter(options.locale),
  };
}
