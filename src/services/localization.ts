import { createInstance, type i18n } from 'i18next';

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

export function createLocalizer(language: Language, region: Region, today: LocalDate): Localizer {
  const t = getTranslator(language).getFixedT(language);
  const locale = `${language}-${region.countryCode}`;
  return { t, formatter: createFormatter({ locale, uses24HourClock: region.uses24HourClock, today, t }) };
}
