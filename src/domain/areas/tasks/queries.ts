import { getRecordDestination, type AgendaItem } from '../../agenda/agendaItem';
import { describeDueDate } from '../../agenda/describeDueDate';
import type { QueryContext } from '../../context';
import { addDays, getLaterDate, isInRange, type DateRange, type LocalDate } from '../../dates/localDate';
import { listOccurrences } from '../../dates/recurrence';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import { checkOffTask, findNextDueDate, getTaskCompletion, type Task } from './commands';

export type TaskGroup = 'overdue' | 'today' | 'upcoming' | 'noDate';

// Covers a six-week calendar page. A daily task would otherwise fill the year with 365 identical rows.
const FREQUENT_REPEAT_WINDOW_DAYS = 42;
const CARD_TASK_COUNT = 3;

export function getTaskGroup({ dueDate }: Task, today: LocalDate): TaskGroup {
  if (dueDate === null) return 'noDate';
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}

/** Open tasks by due date, followed by those without one. */
export async function listOpenTasks({ reader }: QueryContext, { limit, offset }: Page): Promise<Task[]> {
  const datedFilter = { isActive: true, hasDate: true };
  const datedTasks = await reader.listRecords('task', { ...datedFilter, limit, offset });
  if (datedTasks.length === limit) return datedTasks;
  const undatedTasks = await reader.listRecords('task', {
    isActive: true,
    hasDate: false,
    limit: limit - datedTasks.length,
    offset: Math.max(0, offset - (await reader.countRecords('task', datedFilter))),
  });
  return [...datedTasks, ...undatedTasks];
}

export function listDoneTasks({ reader }: QueryContext, page: Page): Promise<Task[]> {
  return reader.listRecords('task', { isActive: false, order: 'desc', ...page });
}

export async function hasDoneTasks(context: QueryContext): Promise<boolean> {
  return (await listDoneTasks(context, { limit: 1, offset: 0 })).length > 0;
}

function countOpenTasks({ reader }: QueryContext): Promise<number> {
  return reader.countRecords('task', { isActive: true });
}

/** The open count, and the next tasks that "Needs you" does not already show. */
export async function loadTasksCard(context: QueryContext) {
  const dueCount = await context.reader.countRecords('task', { isActive: true, to: context.today });
  const [openCount, nextTasks] = await Promise.all([
    countOpenTasks(context),
    listOpenTasks(context, { limit: CARD_TASK_COUNT, offset: dueCount }),
  ]);
  return { openCount, nextTasks, isAllDone: openCount === 0 && (await hasDoneTasks(context)) };
}

function listRepeatDates(task: Task, range: DateRange, today: LocalDate): LocalDate[] {
  const nextDate = findNextDueDate(task, today);
  if (nextDate === null || task.dueDate === null) return [];
  const windowEnd = addDays(range.from, FREQUENT_REPEAT_WINDOW_DAYS);
  const isFrequent = task.repeat === 'daily' || task.repeat === 'weekdays';
  return listOccurrences(task.repeatAnchorDate ?? task.dueDate, task.repeat, {
    from: getLaterDate(nextDate, range.from),
    to: isFrequent && windowEnd < range.to ? windowEnd : range.to,
  });
}

function listTaskOccurrences(context: QueryContext, task: Task, range: DateRange): AgendaItem[] {
  const { dueDate } = task;
  if (dueDate === null) return [];
  const createItem = (date: LocalDate): AgendaItem => ({
    key: `task:${task.id}:${date}`,
    kind: 'task',
    area: 'tasks',
    destination: getRecordDestination(task),
    title: task.title,
    subtitle: task.repeat === 'none' ? '' : context.t(`repeat.${task.repeat}`),
    date,
    time: task.dueTime,
  });
  // Later repetitions are shown but cannot be checked off before the current one.
  const repeatItems =
    task.repeat === 'none' ? [] : listRepeatDates(task, range, context.today).map(createItem);
  const isListed = isInRange(dueDate, range) || (dueDate < context.today && isInRange(context.today, range));
  if (!isListed) return repeatItems;
  return [
    { ...createItem(dueDate), ...describeDueDate(context, dueDate), completion: getTaskCompletion(task) },
    ...repeatItems,
  ];
}

export const tasksQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const tasks = await context.reader.listRecords('task', { isActive: true, to: range.to });
    return tasks.flatMap((task) => listTaskOccurrences(context, task, range));
  },
  completeItem: checkOffTask,
  async getSummary(context) {
    const count = await countOpenTasks(context);
    return count > 0 ? context.t('tasks.openCount', { count }) : null;
  },
};
