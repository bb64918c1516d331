import type { AgendaItem } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { isInRange } from '../../dates/localDate';
import type { AreaQueries } from '../areaQueryTypes';
import { findNextRainHour } from './forecast';
import { describeCondition, formatTemperature } from './formatWeather';
import { describeAlert, isRuleTriggered, type WeatherRule } from './rules';
import type { DailyWeather } from './types';

export function listWeatherRules({ reader }: QueryContext): Promise<WeatherRule[]> {
  return reader.listRecords('weatherRule');
}

function createAlertItem(context: QueryContext, rule: WeatherRule, day: DailyWeather): AgendaItem {
  const { title, reason } = describeAlert(context, rule, day);
  return {
    key: `weatherAlert:${rule.id}:${day.date}`,
    kind: 'weatherAlert',
    area: 'weather',
    destination: { type: 'area', area: 'weather' },
    title,
    subtitle: reason,
    date: day.date,
    time: null,
    attentionReason: day.date === context.today ? reason : undefined,
  };
}

export const weatherQueries: AreaQueries = {
  async listAgendaItems(context, range) {
    const [snapshot, rules] = await Promise.all([
      context.sources.weather.getSnapshot(),
      listWeatherRules(context),
    ]);
    const days = snapshot?.daily.filter(({ date }) => isInRange(date, range)) ?? [];
    return days.flatMap((day) =>
      rules.filter((rule) => isRuleTriggered(rule, day)).map((rule) => createAlertItem(context, rule, day)),
    );
  },
  async getSummary(context) {
    const snapshot = await context.sources.weather.getSnapshot();
    if (!snapshot) return null;
    if (snapshot.hourly.length === 0) return context.t('weather.outlook.outdated');
    const rainHour = findNextRainHour(snapshot);
    const outlook =
      rainHour && rainHour !== snapshot.hourly[0]
        ? context.t('weather.outlook.rainLater')
        : describeCondition(context, snapshot.current.weatherCode).toLowerCase();
    return [formatTemperature(context, snapshot.current.temperature), outlook].filter(Boolean).join(', ');
  },
};
