import { createInstance, type i18n, type TFunction } from 'i18next';

import type { LocalDate } from '../domain/dates/localDate';
import { createFormatter } from '../domain/format/formatter';
import type { Localizer } from '../domain/records/defineCollection';
import type { Language, Region } from '../domain/settings';
import { resources } from '../locales/resources';
import { memoizeByKey } from '../utils/memoize';

export const getTranslator = memoizeByKey((language: Language): i18n => {
  const translator = createInstance();
  // Resources are bundled, so this completes synchronously. Nothing renders HTML, so nothing is escaped.
  void translator.init({
    lng: language,
    resources,
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return translator;
});

const MAX_CACHED_TEXT_COUNT = 2000;

/** An i18next lookup costs more than reading a record, and a timeline asks for the same text many times. */
function cacheTranslations(translate: TFunction): TFunction {
  const texts = new Map<string, unknown>();
  function translateOnce(...parameters: Parameters<TFunction>) {
    const key = JSON.stringify(parameters);
    if (texts.has(key)) return texts.get(key);
    if (texts.size === MAX_CACHED_TEXT_COUNT) texts.clear();
    const text = translate(...parameters);
    texts.set(key, text);
    return text;
  }
  return translateOnce as unknown as TFunction;
}

export function createLocalizer(language: Language, region: Region, today: LocalDate): Localizer {
  const t = cacheTranslations(getTranslator(language).getFixedT(language));
  const locale = `${language}-${region.countryCode}`;
  return { t, formatter: createFormatter({ locale, uses24HourClock: region.uses24HourClock, today, t }) };
}
