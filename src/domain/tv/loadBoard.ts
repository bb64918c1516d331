import { joinDetails } from '../../utils/text';
import {
  compareAgendaItems,
  listAttentionItems,
  requiresAttention,
  type AgendaItem,
  type AgendaKind,
  type Completion,
} from '../agenda/agendaItem';
import { listAreaAgenda } from '../agenda/listAgenda';
import { buildTimeline } from '../agenda/timeline';
import type { AreaKey } from '../areas/areaKeys';
import { listUpcomingCountdowns } from '../areas/countdowns/queries';
import {
  describeDeliveryTiming,
  getDeliveryStatus,
  listExpectedDeliveries,
} from '../areas/deliveries/queries';
import { describeOccurrence, listUpcomingDates } from '../areas/people/personDates';
import { getRoutineCompletion } from '../areas/routines/commands';
import { listDueRoutines } from '../areas/routines/queries';
import type { QueryContext } from '../context';
import { getHorizonRange } from '../dates/horizon';
import type { LocalDate } from '../dates/localDate';

// A TV is shared, so this is an allowlist: a new area stays off the board until it is added here.
const AGENDA_AREAS: readonly AreaKey[] = ['tasks', 'travel', 'people', 'deliveries', 'countdowns'];
const MAX_BIRTHDAY_COUNT = 12;

export interface BoardRow {
  key: string;
  area: AreaKey;
  kind?: AgendaKind;
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, such as "in 3 days". */
  detail?: string;
  isOverdue?: boolean;
  completion?: Completion;
  isDone?: boolean;
}

export interface BoardDay {
  date: LocalDate;
  rows: BoardRow[];
}

export interface Board {
  today: BoardRow[];
  week: BoardDay[];
  routines: BoardRow[];
  birthdays: BoardRow[];
  deliveries: BoardRow[];
  countdowns: BoardRow[];
}

function buildAgendaRow({ formatter }: QueryContext, item: AgendaItem): BoardRow {
  const { key, area, kind, title, time, isOverdue, completion } = item;
  const subtitle = joinDetails(time && formatter.formatTime(time), item.attentionReason ?? item.subtitle);
  return { key, area, kind, title, subtitle, isOverdue, completion };
}

async function loadAgendaRows(context: QueryContext): Promise<Pick<Board, 'today' | 'week'>> {
  const range = getHorizonRange('week', context.today);
  const itemsByArea = await Promise.all(AGENDA_AREAS.map((area) => listAreaAgenda(context, area, range)));
  const items = itemsByArea.flat().sort(compareAgendaItems);
  const otherItemsToday = items.filter((item) => item.date === context.today && !requiresAttention(item));
  const buildRow = (item: AgendaItem) => buildAgendaRow(context, item);
  return {
    today: [...listAttentionItems(items), ...otherItemsToday].map(buildRow),
    week: buildTimeline(items, 'week', range).map((day) => ({
      date: day.startDate,
      rows: day.items.map(buildRow),
    })),
  };
}

async function listRoutineRows(context: QueryContext): Promise<BoardRow[]> {
  const dueRoutines = await listDueRoutines(context, context.today);
  return dueRoutines.map(({ routine, isDone }) => ({
    key: routine.id,
    area: 'routines',
    title: routine.title,
    completion: getRoutineCompletion(routine.id, context.today),
    isDone,
  }));
}

async function listBirthdayRows(context: QueryContext): Promise<BoardRow[]> {
  const { reader, formatter, today } = context;
  return listUpcomingDates(await reader.listRecords('person'), today)
    .filter(({ kind }) => kind === 'birthday')
    .slice(0, MAX_BIRTHDAY_COUNT)
    .map((birthday) => ({
      key: birthday.key,
      area: 'people',
      kind: 'birthday',
      // The card's title already says "Birthdays".
      title: birthday.yearCount ? describeOccurrence(context, birthday) : birthday.person.name,
      subtitle: formatter.formatCalendarDate(birthday.date),
      detail: formatter.formatDayDistance(birthday.date),
    }));
}

async function listDeliveryRows(context: QueryContext): Promise<BoardRow[]> {
  const deliveries = await listExpectedDeliveries(context);
  return deliveries.map((delivery) => ({
    key: delivery.id,
    area: 'deliveries',
    title: delivery.label,
    subtitle: joinDetails(describeDeliveryTiming(context, delivery), delivery.carrier),
    isOverdue: getDeliveryStatus(delivery, context.today) === 'late',
    completion: { area: 'deliveries', id: delivery.id, date: null, time: null },
  }));
}

async function listCountdownRows(context: QueryContext): Promise<BoardRow[]> {
  const countdowns = await listUpcomingCountdowns(context);
  return countdowns.map(({ id, title, targetDate }) => ({
    key: id,
    area: 'countdowns',
    title,
    subtitle: context.formatter.formatCalendarDate(targetDate),
    detail: context.formatter.formatDayDistance(targetDate),
  }));
}

/** Every record that the TV shows. It reads no health, money, journal or notes. */
export async function loadBoard(context: QueryContext): Promise<Board> {
  const [agendaRows, routines, birthdays, deliveries, countdowns] = await Promise.all([
    loadAgendaRows(context),
    listRoutineRows(context),
    listBirthdayRows(context),
    listDeliveryRows(context),
    listCountdownRows(context),
  ]);
  return { ...agendaRows, routines, birthdays, deliveries, countdowns };
}
