import { applyTimeout } from '../../utils/timeout';
import type { AgendaItem } from '../agenda/agendaItem';
import { listAreaAgenda, loadAgenda } from '../agenda/listAgenda';
import type { AreaKey } from '../areas/areaKeys';
import type { QueryContext } from '../context';
import { addDays, type DateRange, type LocalDate } from '../dates/localDate';
import type { RecordOf } from '../records/collections';
import { NOTIFICATION_AREAS } from './notification';

const AGENDA_DAY_COUNT = 30;
export const SUMMARY_DAY_COUNT = 7;
// Only the summary counts events, so a slow calendar must not hold up a timer's notification.
const CALENDAR_TIMEOUT_MS = 1000;

export interface PlanData {
  items: AgendaItem[];
  /** Areas whose items are missing from `items`. */
  failedAreas: AreaKey[];
  timers: RecordOf<'timer'>[];
  medications: RecordOf<'medication'>[];
  doseLogs: RecordOf<'doseLog'>[];
  appointments: RecordOf<'appointment'>[];
}

export function getComingDays(today: LocalDate, dayCount: number): DateRange {
  return { from: today, to: addDays(today, dayCount - 1) };
}

async function listCalendarItems(context: QueryContext): Promise<AgendaItem[]> {
  if (!context.settings.enabledAreas.includes('calendar')) return [];
  const items = listAreaAgenda(context, 'calendar', getComingDays(context.today, SUMMARY_DAY_COUNT));
  return applyTimeout(items, CALENDAR_TIMEOUT_MS).catch(() => []);
}

export async function loadPlanData(context: QueryContext): Promise<PlanData> {
  const { reader, settings, today } = context;
  const range = getComingDays(today, AGENDA_DAY_COUNT);
  const enabledAreas = settings.enabledAreas.filter((area) =>
    Object.values(NOTIFICATION_AREAS).includes(area),
  );
  const [agenda, calendarItems, timers, medications, doseLogs, appointments] = await Promise.all([
    loadAgenda({ ...context, settings: { ...settings, enabledAreas } }, range),
    listCalendarItems(context),
    reader.listRecords('timer', { isActive: true }),
    reader.listRecords('medication'),
    reader.listRecords('doseLog', range),
    reader.listRecords('appointment', range),
  ]);
  const items = [...agenda.items, ...calendarItems];
  return { items, failedAreas: agenda.failedAreas, timers, medications, doseLogs, appointments };
}
