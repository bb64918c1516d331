import { joinDetails } from '../../utils/text';
import { loadMileage } from '../areas/garage/logs';
import { listBillSchedules } from '../areas/money/billOccurrences';
import { listContactStatuses } from '../areas/people/contact';
import type { QueryContext } from '../context';
import { addDays, type LocalDate } from '../dates/localDate';
import type { LockSettings } from '../lock/lockRules';
import type { RecordOf } from '../records/collections';
import { exposeRecord, type ExposedRecord } from './exposure';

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
type EntityType = (typeof ENTITY_TYPES)[number];

const MAX_NOTE_COUNT = 500;
const RECENT_DAY_COUNT = 30;

/** What the intents need to answer or check a request while JavaScript is not running. */
interface EntityFacts {
  /** A task's due date, a countdown's target, an appointment's day or the day to reconnect with a person. */
  date?: LocalDate;
  /** A vehicle's highest odometer reading. */
  mileage?: number;
}

export interface VoiceEntity extends ExposedRecord, EntityFacts {
  /** Holds no relative date, because the catalog is read days after it is built. */
  subtitle: string;
}

export interface VoiceCatalog {
  requiresUnlock: boolean;
  entities: VoiceEntity[];
}

interface Candidate extends EntityFacts {
  record: RecordOf<EntityType>;
  detail?: string | null;
}

async function listPeople(context: QueryContext): Promise<Candidate[]> {
  const people = await context.reader.listRecords('person');
  const peopleWithInterval = people.filter((person) => person.reconnectEveryDays !== null);
  const statuses = await listContactStatuses(context, peopleWithInterval);
  const reconnectDates = new Map(
    statuses.map(({ person, lastContactDate }) => [
      person.id,
      lastContactDate ? addDays(lastContactDate, person.reconnectEveryDays ?? 0) : context.today,
    ]),
  );
  return people.map((record) => ({ record, date: reconnectDates.get(record.id) }));
}

async function listVehicles(context: QueryContext): Promise<Candidate[]> {
  const vehicles = await context.reader.listRecords('vehicle');
  return Promise.all(
    vehicles.map(async (record) => ({
      record,
      mileage: (await loadMileage(context, record.id)) ?? undefined,
    })),
  );
}

async function listCandidates(context: QueryContext, type: EntityType): Promise<Candidate[]> {
  const { reader, formatter, today } = context;
  const recentDates = { from: addDays(today, -RECENT_DAY_COUNT) };
  const addDate = (record: Candidate['record'], date: LocalDate | null): Candidate =>
    date ? { record, date, detail: formatter.formatCalendarDate(date) } : { record };

  switch (type) {
    case 'person':
      return listPeople(context);
    case 'vehicle':
      return listVehicles(context);
    case 'task':
      return (await reader.listRecords(type, { isActive: true })).map((task) => addDate(task, task.dueDate));
    case 'bill':
      return (await listBillSchedules(context)).map(({ bill }) => ({ record: bill }));
    case 'trip':
      return (await reader.listRecords(type, recentDates)).map((trip) => addDate(trip, trip.startDate));
    case 'countdown':
      return (await reader.listRecords(type, recentDates)).map((item) => addDate(item, item.targetDate));
    case 'appointment':
      return (await reader.listRecords(type, { from: today })).map((item) => addDate(item, item.date));
    case 'note':
      return (await reader.listRecords(type, { order: 'desc', limit: MAX_NOTE_COUNT })).map((record) => ({
        record,
      }));
    default:
      return (await reader.listRecords(type, { isActive: true })).map((record) => ({ record }));
  }
}

/** Everything that Siri, Shortcuts and Spotlight can read, in the order of `ENTITY_TYPES`. */
export async function buildVoiceCatalog(
  context: QueryContext,
  { lockEnabled, includeHealthInVoice }: LockSettings,
): Promise<VoiceCatalog> {
  const policy = { includeHealthInVoice, enabledAreas: context.settings.enabledAreas };
  const entityGroups = await Promise.all(
    ENTITY_TYPES.map(async (type) => {
      const typeLabel = context.t(`voice.types.${type}`, { count: 1 });
      return (await listCandidates(context, type)).flatMap(({ record, detail, ...facts }) => {
        const exposedRecord = exposeRecord(record, policy);
        return exposedRecord
          ? [{ ...exposedRecord, ...facts, subtitle: joinDetails(typeLabel, detail) }]
          : [];
      });
    }),
  );
  return { requiresUnlock: lockEnabled, entities: entityGroups.flat() };
}
