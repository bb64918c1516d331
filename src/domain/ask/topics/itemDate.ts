import type { AgendaItem } from '../../agenda/agendaItem';
import { loadAgenda } from '../../agenda/listAgenda';
import type { QueryContext } from '../../context';
import { getHorizonRange } from '../../dates/horizon';
import { toDate } from '../../dates/localDate';
import { citeAgendaItem, createAnswer, joinSentences } from '../answer';
import { DUE_KINDS } from '../dailyFacts';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';
import { describeFailedAreas, EVENT_KINDS, EVENT_WORDS } from './agenda';
import { BIRTHDAY_WORDS } from './birthdays';

const NEXT_EVENT = createPattern(
  '(?:next|proxim[oa]|siguiente) (?:meeting|event|appointment|reunion|evento|cita)',
);

function isUpcomingEvent({ now }: QueryContext, { kind, date, time }: AgendaItem): boolean {
  return EVENT_KINDS.includes(kind) && time !== null && toDate(date, time) >= now;
}

/** "What time is the dentist?", "When do I have to renew the passport?" and "When is my next meeting?" */
export const itemDateTopic: QuestionTopic = {
  triggers: [createPattern('when|what (?:time|day)', 'cuando|que (?:hora|dia)', NEXT_EVENT.source)],
  vocabulary: createPattern(EVENT_WORDS, 'next|due|starts?|need', 'proxim[oa]|siguiente|empieza|toca|vence'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { t, formatter, today } = context;
    // A task such as "Buy a birthday present" does not date a birthday.
    if (PAST_TENSE.test(text) || createPattern(BIRTHDAY_WORDS).test(text)) return null;
    if (subject.length === 0 && !NEXT_EVENT.test(text)) return null;
    const agenda = await loadAgenda(context, getHorizonRange('year', today));
    const matches = filterBySubject(agenda.items, subject, ({ title }) => title);
    const item =
      subject.length === 0
        ? matches.find((match) => isUpcomingEvent(context, match))
        : (matches.find(({ kind }) => EVENT_KINDS.includes(kind)) ??
          matches.find(({ kind }) => DUE_KINDS.includes(kind)));
    if (!item) return null;
    const day = formatter.formatOnDay(item.date);
    const figure = item.time
      ? t('ask.itemDate.dayAndTime', { day, time: formatter.formatTime(item.time) })
      : day;
    return createAnswer(
      joinSentences(
        t('ask.itemDate.sentence', { title: item.title, figure }),
        describeFailedAreas(context, agenda.failedAreas),
      ),
      [citeAgendaItem(context, item)],
      figure,
    );
  },
};
