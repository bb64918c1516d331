import type { TFunction } from 'i18next';

import { groupBy } from '../../../utils/collections';
import { annualDateSchema, type AnnualDate } from '../../areas/people/annualDate';
import { personSchema } from '../../areas/people/schema';
import { buildLocalDate } from '../../dates/localDate';
import { deriveRecordId } from '../../records/changes';
import { RowError, type SkippedRow } from '../importErrors';
import { cleanTitle, getNameKey } from '../importText';
import type { Contact, ContactDate, ImportPlan, Numbered } from '../importTypes';
import { listAllRecords, planRecords, validateFields, type PlanContext } from './planRecords';

/** Address books store an unknown year as 0, 1 or, on Apple's systems, 1604. */
const PLACEHOLDER_YEARS = [0, 1, 1604];

function getDayKey(date: AnnualDate | null): string {
  return date ? `${date.month}-${date.day}` : '';
}

function translateLabel(t: TFunction, rawLabel: string): string {
  // Apple wraps its built-in labels, as in _$!<Anniversary>!$_.
  const label = cleanTitle(rawLabel).replace(/^_\$!<(.*)>!\$_$/, '$1');
  if (/^anniversary$/i.test(label)) return t('imports.labels.anniversary');
  return /^(?:other)?$/i.test(label) ? t('imports.labels.otherDate') : label;
}

function toAnnualDate({ year, month, day }: ContactDate): AnnualDate | null {
  const knownYear = PLACEHOLDER_YEARS.includes(year ?? 0) ? null : year;
  return annualDateSchema.safeParse({ year: knownYear, month, day }).data ?? null;
}

/** A saved person with the same name is the same person, unless their birthdays differ. */
export async function planPeople(context: PlanContext, contacts: Numbered<Contact>[]): Promise<ImportPlan> {
  const peopleByName = groupBy(await listAllRecords(context, 'person'), ({ name }) => getNameKey(name));
  const omissions: SkippedRow[] = [];

  const { newRecords, skippedRows } = await planRecords(context, contacts, (contact) => {
    const title = cleanTitle(contact.name);
    if (title === '') throw new RowError('missingName');

    function omitDate({ year, month, day }: ContactDate): null {
      const value = [year, month, day].filter((part) => typeof part === 'number').join('-');
      omissions.push({ rowNumber: contact.rowNumber, reason: 'dateOmitted', title, value });
      return null;
    }
    function readBirthday(date: ContactDate): AnnualDate | null {
      const birthday = toAnnualDate(date);
      const isFuture = birthday?.year && buildLocalDate(birthday.year, date.month, date.day) > context.today;
      return birthday && !isFuture ? birthday : omitDate(date);
    }

    const birthday = contact.birthday && readBirthday(contact.birthday);
    const nameKey = getNameKey(title);
    const isSaved = peopleByName
      .get(nameKey)
      ?.some((person) => !person.birthday || !birthday || getDayKey(person.birthday) === getDayKey(birthday));
    if (isSaved) throw new RowError('duplicate', { title });

    const importantDates = contact.dates.flatMap(({ label, date }) => {
      const annualDate = toAnnualDate(date) ?? omitDate(date);
      return annualDate ? { label: translateLabel(context.t, label), date: annualDate } : [];
    });
    const phone = cleanTitle(contact.phone);
    const fields = validateFields(personSchema, { name: title, phone, birthday, importantDates }, title);
    const id = deriveRecordId('person', 'import', nameKey, getDayKey(birthday), phone.replace(/\D/g, ''));
    return { title, record: { collection: 'person', id, fields } };
  });
  return { newRecords, skippedRows: [...skippedRows, ...omissions] };
}
