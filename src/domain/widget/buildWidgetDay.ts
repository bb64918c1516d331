import { capitalizeText } from '../../utils/text';
import { listAttentionItems, type AgendaItem } from '../agenda/agendaItem';
import { loadAgenda } from '../agenda/listAgenda';
import type { AreaKey } from '../areas/areaKeys';
import { getEventKey } from '../areas/calendar/events';
import { addDays, toClockTime } from '../dates/localDate';
import {
  buildAgendaRow,
  listRoutineRows,
  listSummaryRows,
  listTimerRows,
  listWeatherRows,
  type WidgetContext,
} from './buildRows';
import { buildDestinationUrl, TODAY_URL } from './links';
import {
  isWidgetArea,
  STANDARD_SECTIONS,
  type WidgetArea,
  type WidgetDay,
  type WidgetRow,
  type WidgetSection,
  type WidgetSectionKey,
} from './snapshot';

// A row names a later day by its weekday, which is unambiguous within this range.
const LOOKAHEAD_DAYS = 6;
const MAX_SECTION_ROW_COUNT = 12;
const DEVICE_SOURCE_AREAS: readonly AreaKey[] = ['calendar', 'health', 'weather', 'email'];

/** "Needs you" and the enabled areas that a widget may show, in display order. */
export function listSectionKeys({ enabledAreas }: WidgetContext['settings']): WidgetSectionKey[] {
  return ['needsYou', ...enabledAreas.filter(isWidgetArea)];
}

export function getSectionTitle({ t }: Pick<WidgetContext, 't'>, key: WidgetSectionKey): string {
  return key === 'needsYou' ? t('widget.needsYou') : t(`areas.${key}`);
}

function createSection(context: WidgetContext, key: WidgetSectionKey, rows: WidgetRow[]): WidgetSection {
  return {
    key,
    title: getSectionTitle(context, key),
    url: key === 'needsYou' ? TODAY_URL : buildDestinationUrl({ type: 'area', area: key }),
    openCount: rows.filter(({ isDone }) => !isDone).length,
    rows: rows.slice(0, MAX_SECTION_ROW_COUNT),
  };
}

function buildAgendaRows(context: WidgetContext, items: readonly AgendaItem[]): WidgetRow[] {
  return items.flatMap((item) => (isWidgetArea(item.area) ? buildAgendaRow(context, item.area, item) : []));
}

async function omitEndedEvents({ sources, today, now }: WidgetContext, items: AgendaItem[]) {
  const events = await sources.calendar.listEvents({ from: today, to: today });
  const endedKeys = events
    .filter(({ endDate, endTime }) => endDate === today && endTime !== null && endTime <= toClockTime(now))
    .map(getEventKey);
  return items.filter(({ key }) => !endedKeys.includes(key));
}

async function listAreaRows(
  context: WidgetContext,
  area: WidgetArea,
  items: AgendaItem[],
): Promise<WidgetRow[]> {
  switch (area) {
    case 'routines':
      return listRoutineRows(context);
    case 'timers':
      return listTimerRows(context);
    case 'weather':
      return listWeatherRows(context);
    case 'calendar':
      return buildAgendaRows(context, await omitEndedEvents(context, items));
    case 'tasks':
      // Later repetitions of a task have no completion.
      return buildAgendaRows(
        context,
        items.filter(({ completion }) => completion),
      );
    default:
      return items.length > 0 ? buildAgendaRows(context, items) : listSummaryRows(context, area);
  }
}

/**
 * The widget's content on `context.today`. An area whose device source fails is empty. A failed read of
 * records rejects, so that the widget keeps its last content and does not say that all is clear.
 */
export async function buildWidgetDay(
  context: WidgetContext,
  selection: readonly WidgetSectionKey[],
): Promise<WidgetDay> {
  const { today, formatter, settings } = context;
  const { items, failedAreas } = await loadAgenda(context, {
    from: today,
    to: addDays(today, LOOKAHEAD_DAYS),
  });
  const failedArea = failedAreas.find((area) => !DEVICE_SOURCE_AREAS.includes(area));
  if (failedArea) throw new Error(`The agenda of area "${failedArea}" failed to load for ${today}`);
  const includedKeys = new Set([...STANDARD_SECTIONS, ...selection]);

  async function listRows(key: WidgetSectionKey): Promise<WidgetRow[]> {
    if (key === 'needsYou') return buildAgendaRows(context, listAttentionItems(items));
    const areaItems = items.filter(({ area }) => area === key);
    const rows = listAreaRows(context, key, areaItems);
    return DEVICE_SOURCE_AREAS.includes(key) ? rows.catch(() => []) : rows;
  }

  return {
    date: today,
    longDate: capitalizeText(formatter.formatDate(today, 'weekdayLong')),
    shortDate: capitalizeText(formatter.formatDate(today, 'weekdayShort')),
    sections: await Promise.all(
      listSectionKeys(settings)
        .filter((key) => includedKeys.has(key))
        .map(async (key) => createSection(context, key, await listRows(key))),
    ),
  };
}
