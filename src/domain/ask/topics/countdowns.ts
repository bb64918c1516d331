import { countDaysLeft, listUpcomingCountdowns, type Countdown } from '../../areas/countdowns/queries';
import type { QueryContext } from '../../context';
import { citeRecord, createAnswer, type Answer } from '../answer';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { findBySubject } from '../subject';
import { answerTripDates, findAskedTrip } from './travel';

const COUNTDOWN_WORDS = 'countdowns?|cuenta (?:atras|regresiva)';

function answerDaysLeft(context: QueryContext, countdown: Countdown): Answer {
  const { t, formatter, today } = context;
  const count = countDaysLeft(countdown, today);
  const citations = [citeRecord(context, countdown)];
  if (count === 0) return createAnswer(t('ask.countdown.today', { title: countdown.title }), citations);
  const figure = t('ask.counts.days', { count });
  const date = formatter.formatCalendarDate(countdown.targetDate);
  return createAnswer(
    t('ask.countdown.left', { count, figure, date, title: countdown.title }),
    citations,
    figure,
  );
}

export const countdownTopic: QuestionTopic = {
  triggers: [
    createPattern(
      COUNTDOWN_WORDS,
      'until|till?|days|how (?:long|far|soon)|when (?:is|s)',
      'faltan?|quedan?|dias|cuando es',
    ),
  ],
  vocabulary: createPattern(
    'left|before|away|off|remain(?:s|ing)?|more|time|next|longer|weeks|sleeps',
    'tiempo|semanas|hasta|proxim[oa]',
  ),
  hasBroadTriggers: true,
  async answer(context, question) {
    const { text, subject } = question;
    if (subject.length === 0 && !createPattern(COUNTDOWN_WORDS).test(text)) return null;
    const countdowns = findBySubject(await listUpcomingCountdowns(context), subject, ({ title }) => title);
    if (subject.length > 0 && countdowns.length > 1) {
      return createAnswer(
        context.t('ask.whichOne'),
        countdowns.map((countdown) => citeRecord(context, countdown)),
      );
    }
    if (countdowns[0]) return answerDaysLeft(context, countdowns[0]);
    if (subject.length === 0) return createAnswer(context.t('ask.countdown.none'));
    const trip = await findAskedTrip(context, question);
    return trip ? answerTripDates(context, trip) : null;
  },
};
