import { capitalizeText, truncateText } from '../../utils/text';
import {
  getRecordDestination,
  type AgendaItem,
  type Completion,
  type Destination,
} from '../agenda/agendaItem';
import { areaQueries } from '../areas/areaQueries';
import { getRoutineCompletion } from '../areas/routines/commands';
import { listDueRoutines } from '../areas/routines/queries';
import { describeCondition, formatTemperature } from '../areas/weather/formatWeather';
import type { QueryContext } from '../context';
import { buildDestinationUrl } from './links';
import { listLiveTimers } from './liveTimers';
import type { WidgetArea, WidgetRow } from './snapshot';

const MAX_TITLE_LENGTH = 60;

export interface WidgetContext extends QueryContext {
  /** Part of each check-off's ID, so that a press on a later snapshot is a new command. */
  snapshotId: string;
}

interface RowFields
  extends Pick<WidgetRow, 'key' | 'area' | 'title'>, Partial<Omit<WidgetRow, 'key' | 'area' | 'title'>> {
  destination: Destination;
  completion?: Completion;
}

function createRow(
  { snapshotId, today }: WidgetContext,
  { destination, completion, ...fields }: RowFields,
): WidgetRow {
  return {
    detail: '',
    isOverdue: false,
    isDone: false,
    ...fields,
    title: truncateText(fields.title, MAX_TITLE_LENGTH),
    url: buildDestinationUrl(destination),
    ...(completion && { checkOff: { id: `${snapshotId}:${fields.key}`, completion, shownOn: today } }),
  };
}

function describeItem({ t, formatter, today }: QueryContext, item: AgendaItem): string {
  if (item.isOverdue) return t('widget.overdue');
  const time = item.time && formatter.formatTime(item.time);
  if (item.date > today) {
    return [capitalizeText(formatter.formatDate(item.date, 'weekdayAbbreviation')), time]
      .filter(Boolean)
      .join(' ');
  }
  return time ?? (item.amount ? formatter.formatMoney(item.amount) : '');
}

export function buildAgendaRow(context: WidgetContext, area: WidgetArea, item: AgendaItem): WidgetRow {
  const { key, title, destination, completion, isOverdue = false } = item;
  return createRow(context, {
    key,
    area,
    title,
    destination,
    completion,
    isOverdue,
    detail: describeItem(context, item),
  });
}

/** Open routines come first, so that a small widget has room for them. */
export async function listRoutineRows(context: WidgetContext): Promise<WidgetRow[]> {
  const dueRoutines = await listDueRoutines(context, context.today);
  return dueRoutines
    .sort((left, right) => Number(left.isDone) - Number(right.isDone))
    .map(({ routine, isDone }) =>
      createRow(context, {
        key: `routine:${routine.id}:${context.today}`,
        area: 'routines',
        title: routine.title,
        isDone,
        destination: getRecordDestination(routine),
        completion: isDone ? undefined : getRoutineCompletion(routine.id, context.today),
      }),
    );
}

export async function listTimerRows(context: WidgetContext): Promise<WidgetRow[]> {
  const timers = await listLiveTimers(context, { hidesLabels: false });
  return timers.map(({ id, title, detail, endsAt }) =>
    createRow(context, {
      key: `timer:${id}`,
      area: 'timers',
      title,
      detail,
      endsAt,
      destination: getRecordDestination({ collection: 'timer', id }),
    }),
  );
}

function createAreaRow(context: WidgetContext, area: WidgetArea, title: string, detail: string): WidgetRow {
  return createRow(context, {
    key: `area:${area}`,
    area,
    title,
    detail,
    destination: { type: 'area', area },
  });
}

/** The day's forecast: current conditions would be out of date long before the next snapshot. */
export async function listWeatherRows(context: WidgetContext): Promise<WidgetRow[]> {
  const forecast = await context.sources.weather.getSnapshot();
  const day = forecast?.daily.find(({ date }) => date === context.today);
  if (!day) return [];
  const range = `${formatTemperature(context, day.tempHigh)} / ${formatTemperature(context, day.tempLow)}`;
  return [
    createAreaRow(
      context,
      'weather',
      describeCondition(context, day.weatherCode) || context.t('areas.weather'),
      range,
    ),
  ];
}

/** The area's line from the Areas tab, such as "9 open". */
export async function listSummaryRows(context: WidgetContext, area: WidgetArea): Promise<WidgetRow[]> {
  const summary = await areaQueries[area].getSummary(context);
  return summary ? [createAreaRow(context, area, summary, context.t(`areas.${area}`))] : [];
}
