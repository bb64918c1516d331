import { getRecordDestination } from '../agenda/agendaItem';
import { findNextAnnualDate } from '../areas/people/annualDate';
import { listUpcomingDates, type PersonDateOccurrence } from '../areas/people/personDates';
import type { QueryContext } from '../context';
import { isInRange, type DateRange, type LocalDate } from '../dates/localDate';
import type { InsightSubject } from './insight';

/** Each person's next birthday, if it is in one of `ranges`. The agenda would translate a title for every one. */
export async function listNextBirthdays(
  { reader, today }: QueryContext,
  ranges: readonly DateRange[],
): Promise<PersonDateOccurrence[]> {
  const people = (await reader.listRecords('person')).filter(({ birthday }) => {
    const date = birthday && findNextAnnualDate(birthday, today);
    return date !== null && ranges.some((range) => isInRange(date, range));
  });
  return listUpcomingDates(people, today).filter(({ kind }) => kind === 'birthday');
}

/** Its action is the task of getting a gift by `dueDate`. */
export function describeBirthday(
  { t }: QueryContext,
  { key, date, person }: PersonDateOccurrence,
  dueDate: LocalDate,
): InsightSubject {
  return {
    key,
    date,
    reference: { area: 'people', title: person.name, destination: getRecordDestination(person) },
    action: {
      type: 'createTask',
      label: t('insights.actions.planGift'),
      title: t('insights.tasks.gift', { name: person.name }),
      dueDate,
      personId: person.id,
    },
  };
}
