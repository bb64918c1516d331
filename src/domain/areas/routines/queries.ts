import { groupBy } from '../../../utils/collections';
import type { QueryContext } from '../../context';
import { getWeekRange, type LocalDate } from '../../dates/localDate';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import { logRoutine, type Routine } from './commands';
import { calculateStreaks, isDueOn, type Streaks } from './schedule';

export interface DueRoutine {
  routine: Routine;
  isDone: boolean;
}

export interface RoutineHistory {
  routine: Routine;
  /** Ascending. */
  logDates: LocalDate[];
  streaks: Streaks;
}

/** The routines that are due on `date` or were logged on it, oldest first. */
export async function listDueRoutines(
  { reader, firstWeekday }: QueryContext,
  date: LocalDate,
): Promise<DueRoutine[]> {
  const [routines, weekLogs] = await Promise.all([
    reader.listRecords('routine'),
    reader.listRecords('routineLog', getWeekRange(date, firstWeekday)),
  ]);
  const logsByRoutineId = groupBy(weekLogs, (log) => log.routineId);
  return routines.flatMap((routine) => {
    const logDates = (logsByRoutineId.get(routine.id) ?? []).map((log) => log.date);
    const isDue = isDueOn(routine.schedule, date, { logDates, firstWeekday });
    return isDue ? [{ routine, isDone: logDates.includes(date) }] : [];
  });
}

export async function loadRoutineHistory(context: QueryContext, routine: Routine): Promise<RoutineHistory> {
  const logDates = await context.reader.listDates('routineLog', { parentId: routine.id });
  return { routine, logDates, streaks: calculateStreaks(routine.schedule, logDates, context) };
}

export async function listRoutineHistories(context: QueryContext, page: Page): Promise<RoutineHistory[]> {
  const routines = await context.reader.listRecords('routine', page);
  return Promise.all(routines.map((routine) => loadRoutineHistory(context, routine)));
}

/** "3 days in a row" or "3 weeks in a row". */
export function describeStreak({ t }: Pick<QueryContext, 't'>, routine: Routine, count: number): string {
  return t(routine.schedule === 'weekly' ? 'routines.streakWeeks' : 'routines.streakDays', { count });
}

/** Null when there are no routines. */
export async function loadRoutinesToday(context: QueryContext) {
  if ((await context.reader.countRecords('routine')) === 0) return null;
  const dueRoutines = await listDueRoutines(context, context.today);
  return { dueRoutines, doneCount: dueRoutines.filter(({ isDone }) => isDone).length };
}

export const routinesQueries: AreaQueries = {
  completeItem: (context, { id, date }) => logRoutine(context, id, date ?? context.today),
  async getSummary(context) {
    const progress = await loadRoutinesToday(context);
    if (!progress) return null;
    const { doneCount, dueRoutines } = progress;
    if (dueRoutines.length === 0) return context.t('routines.noneDue');
    return context.t('routines.doneToday', { count: doneCount, total: dueRoutines.length });
  },
};
