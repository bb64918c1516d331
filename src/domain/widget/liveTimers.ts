import { getRecordDestination } from '../agenda/agendaItem';
import { describeTimerState, getRemainingSec, getTimerName } from '../areas/timers/countdown';
import { listRunningTimers } from '../areas/timers/queries';
import type { QueryContext } from '../context';
import type { Instant } from '../dates/localDate';
import { buildDestinationUrl } from './links';

/** A countdown that the system draws, with its text already translated. */
export interface LiveTimer {
  id: string;
  title: string;
  /** "Ends at 10:25". */
  detail: string;
  finishedText: string;
  durationSec: number;
  endsAt: Instant;
  url: string;
}

/** One for each running timer. With `hidesLabels`, a timer is named by its length, as in "10 min timer". */
export async function listLiveTimers(
  context: QueryContext,
  { hidesLabels }: { hidesLabels: boolean },
): Promise<LiveTimer[]> {
  const timers = await listRunningTimers(context);
  return timers.flatMap((timer) =>
    timer.endsAt !== null && getRemainingSec(timer, context.now) > 0
      ? {
          id: timer.id,
          title: getTimerName(context, hidesLabels ? { ...timer, label: '' } : timer),
          detail: describeTimerState(context, timer),
          finishedText: context.t('timers.states.finished'),
          durationSec: timer.durationSec,
          endsAt: timer.endsAt,
          url: buildDestinationUrl(getRecordDestination(timer)),
        }
      : [],
  );
}
