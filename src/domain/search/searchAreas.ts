import type { AreaKey } from '../areas/areaKeys';
import { MONEY_SECTIONS } from '../areas/money/schema';
import type { QueryContext } from '../context';
import { hasMatch } from './highlight';
import { splitWords } from './words';

/** An area, or a named part of one. */
export interface AreaSearchEntry {
  key: string;
  area: AreaKey;
  section?: string;
  title: string;
  subtitle: string;
}

// One or two letters start the names of too many areas.
const MIN_TEXT_LENGTH = 3;

/** The enabled areas, and the sections of Money, whose name has every word of `text`. */
export function searchAreas(
  { t, settings }: Pick<QueryContext, 't' | 'settings'>,
  text: string,
): AreaSearchEntry[] {
  const terms = splitWords(text);
  if (terms.join('').length < MIN_TEXT_LENGTH) return [];
  const entries: AreaSearchEntry[] = [
    ...settings.enabledAreas.map((area) => ({ key: area, area, title: t(`areas.${area}`), subtitle: '' })),
    ...MONEY_SECTIONS.map((section) => ({
      key: section,
      area: 'money' as const,
      section,
      title: t(`money.sections.${section}`),
      subtitle: t('areas.money'),
    })),
  ];
  return entries.filter(
    ({ area, title }) =>
      settings.enabledAreas.includes(area) && terms.every((term) => hasMatch(title, [term])),
  );
}
