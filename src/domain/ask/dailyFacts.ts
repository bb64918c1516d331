import { truncateText } from '../../utils/text';
import type { AgendaItem, AgendaKind } from '../agenda/agendaItem';
import { loadAgenda } from '../agenda/listAgenda';
import type { AreaKey } from '../areas/areaKeys';
import { findNextRainHour } from '../areas/weather/forecast';
import { describeOutlook } from '../areas/weather/formatWeather';
import type { QueryContext } from '../context';

export interface DailyFact {
  area: AreaKey;
  /** One translated sentence. */
  text: string;
}

export interface DayOverview {
  facts: DailyFact[];
  /** False when an area could not be read. */
  isComplete: boolean;
}

const MAX_TITLE_COUNT = 3;
const MAX_TITLE_LENGTH = 60;

export const DUE_KINDS: readonly AgendaKind[] = [
  'task',
  'reminder',
  'bill',
  'registration',
  'project',
  'content',
];

function formatTitles({ t, formatter }: QueryContext, items: readonly AgendaItem[]): string {
  const titles = items.slice(0, MAX_TITLE_COUNT).map(({ title }) => truncateText(title, MAX_TITLE_LENGTH));
  const count = items.length - titles.length;
  return formatter.formatList(count > 0 ? [...titles, t('common.moreCount', { count })] : titles);
}

function describeEvents({ t, formatter }: QueryContext, events: readonly AgendaItem[]): DailyFact[] {
  const count = events.length;
  if (count === 0) return [];
  const firstTime = events.find(({ time }) => time !== null)?.time;
  const text = firstTime
    ? t('ask.summary.timedEvents', { count, time: formatter.formatTime(firstTime) })
    : t('ask.summary.events', { count });
  return [{ area: 'calendar', text }];
}

async function describeSleep({ t, formatter, sources, settings, today }: QueryContext): Promise<DailyFact[]> {
  if (!settings.enabledAreas.includes('health')) return [];
  const [day] = await sources.health.listDays({ from: today, to: today });
  if (!day?.sleepMinutes) return [];
  return [
    { area: 'health', text: t('ask.summary.sleep', { duration: formatter.formatMinutes(day.sleepMinutes) }) },
  ];
}

async function describeRain(context: QueryContext): Promise<DailyFact[]> {
  if (!context.settings.enabledAreas.includes('weather')) return [];
  const snapshot = await context.sources.weather.getSnapshot();
  if (!snapshot || !findNextRainHour(snapshot)) return [];
  return [
    {
      area: 'weather',
      text: context.t('ask.summary.sentence', { text: describeOutlook(context, snapshot) }),
    },
  ];
}

/** What matters today. It is the summary without a model, and all that the model is given with one. */
export async function loadDailyFacts(context: QueryContext): Promise<DayOverview> {
  const { t, today } = context;
  const [{ items, failedAreas }, sleepFacts, rainFacts] = await Promise.all([
    loadAgenda(context, { from: today, to: today }),
    // A device source that fails costs the summary one sentence, not all of them.
    describeSleep(context).catch(() => []),
    describeRain(context).catch(() => []),
  ]);
  const filterToday = (...kinds: AgendaKind[]) =>
    items.filter(({ kind, date }) => date === today && kinds.includes(kind));

  function describeItems(
    key: 'sentence' | 'overdue' | 'due' | 'deliveries',
    listedItems: AgendaItem[],
  ): DailyFact[] {
    const [first] = listedItems;
    return first
      ? [{ area: first.area, text: t(`ask.summary.${key}`, { text: formatTitles(context, listedItems) }) }]
      : [];
  }

  const facts = [
    ...describeEvents(context, filterToday('event', 'appointment')),
    ...sleepFacts,
    ...describeItems('sentence', filterToday('birthday', 'importantDate', 'countdown', 'trip')),
    ...describeItems(
      'overdue',
      items.filter(({ isOverdue }) => isOverdue),
    ),
    ...describeItems('due', filterToday(...DUE_KINDS)),
    ...describeItems('deliveries', filterToday('delivery')),
    ...rainFacts,
  ];
  return { facts, isComplete: failedAreas.length === 0 };
}
