import { joinDetails } from '../../utils/text';
import type { Destination } from '../agenda/agendaItem';
import type { DeviceEvent } from '../areas/calendar/types';
import { SHORT_SLEEP_MINUTES } from '../areas/health/healthViews';
import type { WeatherSnapshot } from '../areas/weather/types';
import type { QueryContext } from '../context';
import { getHorizonRange } from '../dates/horizon';
import { addDays, getLaterDate, toDate } from '../dates/localDate';
import { describeBirthday, listNextBirthdays } from './birthdays';
import { getAreaReference, type Insight } from './insight';

const BUSY_WEEK_EVENT_COUNT = 15;
const BUSY_DAY_EVENT_COUNT = 5;

const RAIN_CHANCE_PERCENT = 60;
const HOUR_MS = 3_600_000;

/** A birthday from today to today+6, when those days hold 15 or more events. */
export async function listBusyWeekBirthdays(context: QueryContext): Promise<Insight[]> {
  const { t, formatter, sources, today } = context;
  const week = getHorizonRange('week', today);
  const birthdays = await listNextBirthdays(context, [week]);
  if (birthdays.length === 0) return [];
  const count = (await sources.calendar.listEvents(week)).length;
  if (count < BUSY_WEEK_EVENT_COUNT) return [];

  return birthdays.map((birthday) => {
    const dueDate = getLaterDate(addDays(birthday.date, -1), today);
    const { key, date, reference, action } = describeBirthday(context, birthday, dueDate);
    return {
      key: `busyWeek:${key}:${date}`,
      date,
      text: t('insights.busyWeekBirthday', {
        name: reference.title,
        day: formatter.formatOnDay(date),
        count,
      }),
      evidence: joinDetails(t('insights.eventCount', { count }), formatter.formatDateRange(week)),
      references: [reference, getAreaReference(context, 'calendar')],
      action,
      link: { label: t('insights.links.person'), destination: reference.destination },
    };
  });
}

/** Under 6 hours of sleep last night, and 5 or more events today. */
export async function listShortSleepDays(context: QueryContext): Promise<Insight[]> {
  const { t, formatter, sources, today } = context;
  const range = getHorizonRange('today', today);
  const [healthDay] = await sources.health.listDays(range);
  const sleepMinutes = healthDay?.sleepMinutes ?? null;
  if (sleepMinutes === null || sleepMinutes >= SHORT_SLEEP_MINUTES) return [];
  const count = (await sources.calendar.listEvents(range)).length;
  if (count < BUSY_DAY_EVENT_COUNT) return [];

  const health = getAreaReference(context, 'health');
  const calendar = getAreaReference(context, 'calendar');
  return [
    {
      key: `shortSleep:${today}`,
      date: today,
      // Rounded down, so that 359.7 minutes never reads as 6 h.
      text: t('insights.shortSleep', { duration: formatter.formatMinutes(Math.floor(sleepMinutes)), count }),
      evidence: t('insights.shortSleepEvidence'),
      references: [health, calendar],
      action: { type: 'open', label: t('insights.actions.reviewDay'), destination: calendar.destination },
      link: { label: t('insights.links.sleep'), destination: health.destination },
    },
  ];
}

function getRainChance({ hourly }: WeatherSnapshot, instant: Date): number | null {
  const hour = hourly.find(({ at }) => {
    const elapsedMs = instant.getTime() - Date.parse(at);
    return elapsedMs >= 0 && elapsedMs < HOUR_MS;
  });
  return hour?.rainChance ?? null;
}

function listRainInsights(context: QueryContext, snapshot: WeatherSnapshot, event: DeviceEvent): Insight[] {
  const { t, formatter, now } = context;
  const { id, title, startDate: date, startTime } = event;
  if (startTime === null || toDate(date, startTime) < now) return [];
  const rainChance = getRainChance(snapshot, toDate(date, startTime));
  if (rainChance === null || rainChance < RAIN_CHANCE_PERCENT) return [];

  const destination: Destination = { type: 'event', id, date };
  return [
    {
      key: `rain:${id}:${date}`,
      date,
      text: t('insights.rain', {
        title,
        day: formatter.formatOnDay(date),
        time: formatter.formatTime(startTime),
      }),
      evidence: joinDetails(
        t('insights.rainChance', { percent: formatter.formatNumber(rainChance) }),
        snapshot.cityName,
      ),
      references: [getAreaReference(context, 'weather'), { area: 'calendar', title, destination }],
      action: {
        type: 'createTask',
        label: t('insights.actions.remindMe'),
        title: t('insights.tasks.umbrella', { title }),
        dueDate: date,
      },
      link: { label: t('insights.links.event'), destination },
    },
  ];
}

/** An event still to come today or tomorrow that starts in an hour with a rain chance of 60% or more. */
export async function listRainyEvents(context: QueryContext): Promise<Insight[]> {
  const { sources, today } = context;
  const snapshot = await sources.weather.getSnapshot();
  if (!snapshot) return [];
  const events = await sources.calendar.listEvents({ from: today, to: addDays(today, 1) });
  return events.flatMap((event) => listRainInsights(context, snapshot, event));
}
