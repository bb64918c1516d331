import { compareStrings } from '../../../utils/collections';
import type { LocalDate } from '../../dates/localDate';
import type { Localizer } from '../../records/defineCollection';
import { countElapsedYears, findNextAnnualDate, type AnnualDate } from './annualDate';
import type { Person } from './commands';

/** A birthday or an important date of one person. */
export interface PersonDate {
  key: string;
  person: Person;
  kind: 'birthday' | 'importantDate';
  /** Empty for a birthday. */
  label: string;
  annualDate: AnnualDate;
}

export interface PersonDateOccurrence extends PersonDate {
  date: LocalDate;
  /** The age or anniversary number reached on `date`. Null when the year is unknown. */
  yearCount: number | null;
}

export function listPersonDates(person: Person): PersonDate[] {
  const importantDates = person.importantDates.map(({ label, date }, index): PersonDate => ({
    key: `importantDate:${person.id}:${index}`,
    person,
    kind: 'importantDate',
    label,
    annualDate: date,
  }));
  if (!person.birthday) return importantDates;
  return [
    { key: `birthday:${person.id}`, person, kind: 'birthday', label: '', annualDate: person.birthday },
    ...importantDates,
  ];
}

export function buildOccurrence(personDate: PersonDate, date: LocalDate): PersonDateOccurrence {
  return { ...personDate, date, yearCount: countElapsedYears(personDate.annualDate, date) };
}

/** The next occurrence of every birthday and important date of `people`, nearest first. */
export function listUpcomingDates(people: readonly Person[], today: LocalDate): PersonDateOccurrence[] {
  return people
    .flatMap(listPersonDates)
    .map((personDate) => buildOccurrence(personDate, findNextAnnualDate(personDate.annualDate, today)))
    .sort((left, right) => compareStrings(left.date, right.date));
}

/** Null when `person` has no birthday. */
export function findNextBirthday(person: Person, today: LocalDate): PersonDateOccurrence | null {
  return listUpcomingDates([person], today).find(({ kind }) => kind === 'birthday') ?? null;
}

/** "Lucía turns 34", "Ana’s birthday" or "Mum: Wedding anniversary". */
export function describeOccurrence(
  { t }: Localizer,
  { person: { name }, kind, label, yearCount }: PersonDateOccurrence,
): string {
  if (kind === 'importantDate') return t('people.importantDateOf', { name, label });
  return yearCount ? t('people.turnsAge', { name, age: yearCount }) : t('people.birthdayOf', { name });
}
