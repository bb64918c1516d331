import type { QueryContext } from '../../context';
import { findFirstRanked, listRankedThenHistory } from '../../records/rankedLists';
import type { Page } from '../../records/recordReader';
import type { AreaQueries } from '../areaQueryTypes';
import type { Timer } from './commands';
import { getRemainingSec } from './countdown';

/** The running timers, the one that ends first at index 0. */
export async function listRunningTimers(context: QueryContext): Promise<Timer[]> {
  const timers = await context.reader.listRecords('timer', { isActive: true });
  return timers
    .filter(({ state }) => state === 'running')
    .sort((left, right) => getRemainingSec(left, context.now) - getRemainingSec(right, context.now));
}

/** The active timers, followed by the idle and finished ones with the most recently used first. */
export function listTimers({ reader }: QueryContext, page: Page): Promise<Timer[]> {
  return listRankedThenHistory(reader, { collection: 'timer' }, page);
}

/** The running timer that ends first, or else a paused one, or else the most recently used. */
export async function findFeaturedTimer(context: QueryContext): Promise<Timer | null> {
  const [runningTimer] = await listRunningTimers(context);
  return runningTimer ?? findFirstRanked(context.reader, { collection: 'timer' });
}

export const timersQueries: AreaQueries = {
  async getSummary(context) {
    const runningTimers = await listRunningTimers(context);
    if (runningTimers.length > 0) return context.t('timers.runningCount', { count: runningTimers.length });
    const count = await context.reader.countRecords('timer');
    return count > 0 ? context.t('timers.timerCount', { count }) : null;
  },
};
