import { normalizeText } from '../../../utils/text';
import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { Task } from '../tasks/commands';
import { listAnnualOccurrences } from './annualDate';
import { listContactStatuses, listReconnects, type ContactStatus } from './contact';
import {
  buildOccurrence,
  describeOccurrence,
  listPersonDates,
  listUpcomingDates,
  type PersonDateOccurrence,
} from './personDates';

/** The reconnect list, and the next occurrence of every date. */
export async function loadPeopleOverview(context: QueryContext) {
  const people = await context.reader.listRecords('person');
  return {
    personCount: people.length,
    reconnects: await listReconnects(context, people),
    upcomingDates: listUpcomingDates(people, context.today),
  };
}

/** By name. A non-empty `nameQuery` keeps the names that contain it, ignoring case and accents. */
export async function listPeople(
  context: QueryContext,
  { limit, offset }: Page,
  nameQuery = '',
): Promise<ContactStatus[]> {
  const { reader } = context;
  const normalizedQuery = normalizeText(nameQuery.trim());
  const people = normalizedQuery
    ? (await reader.listRecords('person'))
        .filter(({ name }) => normalizeText(name).includes(normalizedQuery))
        .slice(offset, offset + limit)
    : await reader.listRecords('person', { limit, offset });
  return listContactStatuses(context, people);
}

export function listPersonTasks({ reader }: QueryContext, personId: string): Promise<Task[]> {
  return reader.listRecords('task', { isActive: true, where: { personId } });
}

function toAgendaItem(context: QueryContext, occurrence: PersonDateOccurrence): AgendaItem {
  const { key, person, kind, date, yearCount } = occurrence;
  return {
    key: `${key}:${date}`,
    kind,
    area: 'people',
    destination: getRecordDestination(person),
    title: describeOccurrence(context, occurrence),
    subtitle:
      kind === 'importantDate' && yearCount ? context.t('people.yearCount', { count: yearCount }) : '',
    date,
    time: null,
    attentionReason:
      kind === 'birthday' && date === context.today ? context.t('people.birthdayToday') : undefined,
    phoneNumber: person.phone || undefined,
  };
}

export const peopleQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const people = await context.reader.listRecords('person');
    return people
      .flatMap(listPersonDates)
      .flatMap((personDate) =>
        listAnnualOccurrences(personDate.annualDate, range).map((date) =>
          toAgendaItem(context, buildOccurrence(personDate, date)),
        ),
      );
  },
  async getSummary(context) {
    const people = await context.reader.listRecords('person');
    if (people.length === 0) return null;
    const reconnects = await listReconnects(context, people);
    return reconnects.length > 0
      ? context.t('people.reconnectCount', { count: reconnects.length })
      : context.t('people.personCount', { count: people.length });
  },
};
