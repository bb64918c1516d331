import { getRecordDestination } from '../../agenda/agendaItem';
import type { QueryContext } from '../../context';
import { addDays, countDaysBetween, type LocalDate } from '../../dates/localDate';
import type { RecordOf } from '../../records/collections';
import { prependToFirstPage } from '../../records/prependToFirstPage';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';

export type Countdown = RecordOf<'countdown'>;

/** Calendar days until the target: 0 on the day itself, and negative once it has passed. */
export function countDaysLeft({ targetDate }: Countdown, today: LocalDate): number {
  return countDaysBetween(today, targetDate);
}

/** Today's and later ones, nearest first. */
export function listUpcomingCountdowns({ reader, today }: QueryContext): Promise<Countdown[]> {
  return reader.listRecords('countdown', { from: today });
}

/** Most recent first. */
function listPastCountdowns({ reader, today }: QueryContext, page: Page): Promise<Countdown[]> {
  return reader.listRecords('countdown', { to: addDays(today, -1), order: 'desc', ...page });
}

export const listCountdowns = prependToFirstPage(listUpcomingCountdowns, listPastCountdowns);

/** The nearest upcoming countdown, or else the one that passed most recently. */
export async function findFeaturedCountdown(context: QueryContext): Promise<Countdown | null> {
  const [upcoming] = await context.reader.listRecords('countdown', { from: context.today, limit: 1 });
  return upcoming ?? (await listPastCountdowns(context, { limit: 1, offset: 0 }))[0] ?? null;
}

export const countdownsQueries: AreaQueries = {
  async listAgendaItems({ reader, t }, range) {
    const countdowns = await reader.listRecords('countdown', range);
    return countdowns.map((countdown) => ({
      key: `countdown:${countdown.id}:${countdown.targetDate}`,
      kind: 'countdown',
      area: 'countdowns',
      destination: getRecordDestination(countdown),
      title: countdown.title,
      subtitle: t('countdowns.countdown'),
      date: countdown.targetDate,
      time: countdown.targetTime,
    }));
  },
  async getSummary(context) {
    const countdown = await findFeaturedCountdown(context);
    if (!countdown) return null;
    const distance = context.formatter.formatDayDistance(countdown.targetDate);
    return context.t('countdowns.summary', { title: countdown.title, distance });
  },
};
