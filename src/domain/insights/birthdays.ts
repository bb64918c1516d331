import { getRecordDestination } from '../agenda/agendaItem';
import { listUpcomingDates, type PersonDateOccurrence } from '../areas/people/personDates';
import type { QueryContext } from '../context';
import type { LocalDate } from '../dates/localDate';
import type { InsightSubject } from './insight';

/** Read from the people, not the agenda, which would translate a title for each of hundreds of birthdays. */
export async function listNextBirthdays({ reader, today }: QueryContext): Promise<PersonDateOccurrence[]> {
  return listUpcomingDates(await reader.listRecords('person'), today).filter(
    ({ kind }) => kind === 'birthday',
  );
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
