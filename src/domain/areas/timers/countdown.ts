import { padNumber, toClockTime } from '../../dates/localDate';
import type { Localizer } from '../../records/defineCollection';
import type { TimerFields } from './schema';

export function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** Capped at the duration, which `endsAt` minus `now` exceeds when the clock is set back. */
export function getRemainingSec(timer: TimerFields, now: Date): number {
  if (timer.state !== 'running' || timer.endsAt === null) return timer.remainingSec;
  const remainingSec = (Date.parse(timer.endsAt) - now.getTime()) / 1000;
  return Math.min(timer.durationSec, Math.max(0, remainingSec));
}

/** "9:05" or "1:09:05". Rounds up, so "0:00" appears only at the end. */
export function formatCountdown(remainingSec: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.ceil(remainingSec));
  const start = hours > 0 ? `${hours}:${padNumber(minutes)}` : minutes;
  return `${start}:${padNumber(seconds)}`;
}

/** "45 s", "10 min" or "1 h 30 min". */
export function formatTimerLength({ t }: Pick<Localizer, 't'>, durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  const parts = [
    hours > 0 && t('dates.hours', { hours }),
    minutes > 0 && t('dates.minutes', { minutes }),
    seconds > 0 && t('timers.seconds', { seconds }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** The label, or "10 min timer" for a timer without one. */
export function getTimerName(localizer: Pick<Localizer, 't'>, timer: TimerFields): string {
  return (
    timer.label || localizer.t('timers.unnamed', { length: formatTimerLength(localizer, timer.durationSec) })
  );
}

/** "Ends at 10:25" for a running timer, and otherwise the name of its state. */
export function describeTimerState({ t, formatter }: Localizer, { state, endsAt }: TimerFields): string {
  if (state !== 'running' || endsAt === null) return t(`timers.states.${state}`);
  return t('timers.endsAt', { time: formatter.formatTime(toClockTime(new Date(endsAt))) });
}
