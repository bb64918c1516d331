import type { QueryContext } from '../../context';
import { countDaysBetween, toLocalDate, type LocalDate } from '../../dates/localDate';
import type { Localizer } from '../../records/defineCollection';
import type { Page } from '../../records/recordReader';
import type { Interaction, Person } from './commands';

export interface ContactStatus {
  person: Person;
  /** The latest interaction by its own time, whenever it was logged. */
  lastInteraction: Interaction | null;
  lastContactDate: LocalDate | null;
  /** Days past `reconnectEveryDays`; 0 on the day that it is reached. Null while the person is not due. */
  overdueDayCount: number | null;
}

/** A person with an interval and no logged contact is due at once. */
function countOverdueDays(
  { reconnectEveryDays }: Person,
  lastContactDate: LocalDate | null,
  today: LocalDate,
): number | null {
  if (reconnectEveryDays === null) return null;
  if (lastContactDate === null) return 0;
  const dayCount = countDaysBetween(lastContactDate, today) - reconnectEveryDays;
  return dayCount >= 0 ? dayCount : null;
}

function buildContactStatus(
  person: Person,
  lastInteraction: Interaction | null,
  today: LocalDate,
): ContactStatus {
  const lastContactDate = lastInteraction && toLocalDate(new Date(lastInteraction.at));
  const overdueDayCount = countOverdueDays(person, lastContactDate, today);
  return { person, lastInteraction, lastContactDate, overdueDayCount };
}

export async function getContactStatus(
  { reader, today }: QueryContext,
  person: Person,
): Promise<ContactStatus> {
  const [lastInteraction] = await reader.listLatestChildren('interaction', [person.id]);
  return buildContactStatus(person, lastInteraction ?? null, today);
}

export async function listContactStatuses(
  { reader, today }: QueryContext,
  people: readonly Person[],
): Promise<ContactStatus[]> {
  const personIds = people.map(({ id }) => id);
  const interactions = await reader.listLatestChildren('interaction', personIds);
  const latestByPerson = new Map(interactions.map((interaction) => [interaction.personId, interaction]));
  return people.map((person) => buildContactStatus(person, latestByPerson.get(person.id) ?? null, today));
}

/** The people who are due, most overdue first. `people` defaults to everyone. */
export async function listReconnects(
  context: QueryContext,
  people?: readonly Person[],
): Promise<ContactStatus[]> {
  const candidates = people ?? (await context.reader.listRecords('person'));
  const statuses = await listContactStatuses(
    context,
    candidates.filter((person) => person.reconnectEveryDays !== null),
  );
  return statuses
    .filter((status) => status.overdueDayCount !== null)
    .sort((left, right) => (right.overdueDayCount ?? 0) - (left.overdueDayCount ?? 0));
}

/** Newest first. */
export function listInteractions(
  { reader }: QueryContext,
  personId: string,
  page: Page,
): Promise<Interaction[]> {
  return reader.listRecords('interaction', { parentId: personId, order: 'desc', ...page });
}

/** "Last spoke 34 days ago". */
export function describeLastContact({ t, formatter }: Localizer, { lastContactDate }: ContactStatus): string {
  if (lastContactDate === null) return t('people.noContact');
  return t('people.lastContact', { distance: formatter.formatDayDistance(lastContactDate) });
}
