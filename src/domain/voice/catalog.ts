import { joinDetails } from '../../utils/text';
import { loadMileage, LOG_COLLECTIONS } from '../areas/garage/logs';
import type { Person } from '../areas/people/commands';
import { listContactStatuses } from '../areas/people/contact';
import type { QueryContext } from '../context';
import { addDays, toLocalDate, type LocalDate } from '../dates/localDate';
import type { AnyRecord, CollectionName } from '../records/collections';
import { exposeRecord, type ExposedRecord, type ExposurePolicy } from './exposure';

/** Each has an App Intents entity in modules/mirador-voice. */
export const ENTITY_TYPES = [
  'task',
  'note',
  'person',
  'trip',
  'vehicle',
  'routine',
  'countdown',
  'delivery',
  'bill',
  'project',
  'medication',
  'appointment',
] as const;

/** Every kind of record that has a screen of its own. Those without an entity are only in Spotlight. */
export const CATALOG_TYPES = [
  ...ENTITY_TYPES,
  'journalEntry',
  'libraryItem',
  'contentItem',
  'watchItem',
  'timer',
] as const;
export type CatalogType = (typeof CATALOG_TYPES)[number];

/** The children from which `buildEntities` derives a reconnect date or a mileage. */
export const CHILD_COLLECTIONS: Partial<Record<CatalogType, readonly CollectionName[]>> = {
  person: ['interaction'],
  vehicle: LOG_COLLECTIONS,
};

/** How many days after its end a trip or a countdown is archived. */
const ARCHIVE_DELAY_DAYS = 31;

/** What the intents need to answer or check a request while JavaScript is not running. */
interface EntityFacts {
  /** A task's due date, a countdown's target, an appointment's day or the day to reconnect with a person. */
  date?: LocalDate;
  /** A vehicle's highest odometer reading. */
  mileage?: number;
  /** From this day on, Siri finds the record by name or ID and no longer suggests it. */
  archivedOn?: LocalDate;
}

export interface VoiceEntity extends ExposedRecord, EntityFacts {
  /** Holds no relative date, because the catalog is read days after it is built. */
  subtitle: string;
}

interface RecordFacts extends EntityFacts {
  /** The second part of the subtitle. */
  detail?: string;
}

async function loadReconnectDates(context: QueryContext, people: Person[]): Promise<Map<string, LocalDate>> {
  const peopleWithInterval = people.filter((person) => person.reconnectEveryDays !== null);
  if (peopleWithInterval.length === 0) return new Map();
  const statuses = await listContactStatuses(context, peopleWithInterval);
  return new Map(
    statuses.map(({ person, lastContactDate }) => [
      person.id,
      lastContactDate ? addDays(lastContactDate, person.reconnectEveryDays ?? 0) : context.today,
    ]),
  );
}

function getOwnFacts({ t, formatter }: QueryContext, record: AnyRecord): RecordFacts {
  const describeDate = (date: LocalDate | null) =>
    date ? { date, detail: formatter.formatCalendarDate(date) } : {};

  switch (record.collection) {
    case 'task':
      return record.doneAt
        ? { detail: t('tasks.done'), archivedOn: toLocalDate(new Date(record.doneAt)) }
        : describeDate(record.dueDate);
    case 'trip':
      return { ...describeDate(record.startDate), archivedOn: addDays(record.endDate, ARCHIVE_DELAY_DAYS) };
    case 'countdown':
      return {
        ...describeDate(record.targetDate),
        archivedOn: addDays(record.targetDate, ARCHIVE_DELAY_DAYS),
      };
    case 'appointment':
      return { ...describeDate(record.date), archivedOn: addDays(record.date, 1) };
    case 'delivery':
      return { archivedOn: record.arrivedOn ?? undefined };
    case 'project':
      return record.status === 'done' ? { archivedOn: toLocalDate(new Date(record.updatedAt)) } : {};
    case 'journalEntry':
      return describeDate(record.date);
    default:
      return {};
  }
}

/** What Siri, Shortcuts and Spotlight can read of `records`, which are all of `type`. */
export async function buildEntities(
  context: QueryContext,
  policy: ExposurePolicy,
  type: CatalogType,
  records: readonly AnyRecord[],
): Promise<VoiceEntity[]> {
  const typeLabel = context.t(`voice.types.${type}`, { count: 1 });
  const people = records.filter((record) => record.collection === 'person');
  const reconnectDates = await loadReconnectDates(context, people);

  async function loadFacts(record: AnyRecord): Promise<RecordFacts> {
    if (record.collection === 'person') return { date: reconnectDates.get(record.id) };
    if (record.collection !== 'vehicle') return getOwnFacts(context, record);
    return { mileage: (await loadMileage(context, record.id)) ?? undefined };
  }

  const entities: VoiceEntity[] = [];
  for (const record of records) {
    const exposedRecord = exposeRecord(record, policy);
    if (!exposedRecord) continue;
    const { detail, ...facts } = await loadFacts(record);
    // A journal entry or a timer may have no title.
    const { title } = exposedRecord;
    const subtitle = joinDetails(title && typeLabel, detail);
    entities.push({ ...exposedRecord, ...facts, title: title || typeLabel, subtitle });
  }
  return entities;
}
