import { joinDetails } from '../../../utils/text';
import { compareAgendaItems, type AgendaItem } from '../../agenda/agendaItem';
import { loadAgenda } from '../../agenda/listAgenda';
import type { AreaKey } from '../../areas/areaKeys';
import type { QueryContext } from '../../context';
import { getHorizonRange } from '../../dates/horizon';
import { countDaysBetween, isInRange, toDate, type DateRange } from '../../dates/localDate';
import { splitWords } from '../../search/words';
import { citeAgendaItem, createAnswer, joinSentences, type Answer } from '../answer';
import { DUE_KINDS } from '../dailyFacts';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';
import { listStemPrefixes } from '../vocabulary';
import { describeFailedAreas, EVENT_KINDS, EVENT_WORDS, MAX_DAY_COUNT } from './agenda';
import { BIRTHDAY_WORDS } from './birthdays';
import { findNamedPeople } from './person';

const NEXT_EVENT = createPattern(
  '(?:next|proxim[oa]|siguiente) (?:meeting|event|appointment|reunion|evento|cita)',
);

const TIME_WORDS = 'when|what (?:time|day|date)|which day|cuando|que (?:hora|dia|fecha)';
const LOCATION_WORDS = 'where|address|location|(?:what|which) room|donde|direccion|que (?:sala|sitio|lugar)';
const EVENT_AREAS: readonly AreaKey[] = ['calendar', 'health'];

function isUpcomingEvent({ now }: QueryContext, { kind, date, time }: AgendaItem): boolean {
  return EVENT_KINDS.includes(kind) && time !== null && toDate(date, time) >= now;
}

/** The agenda of those of `areas` that are enabled. */
function loadAreasAgenda(context: QueryContext, areas: readonly AreaKey[], range: DateRange) {
  const enabledAreas = context.settings.enabledAreas.filter((area) => areas.includes(area));
  return loadAgenda({ ...context, settings: { ...context.settings, enabledAreas } }, range);
}

/** A year of tasks or of bills is slow to list, so each is left out when the index has no record for `subject`. */
async function listDueAreas({ search }: QueryContext, subject: readonly string[]): Promise<AreaKey[]> {
  const stems = listStemPrefixes(subject);
  const hasRecord = async (collection: 'task' | 'bill') =>
    stems.length === 0 || (await search.findRecordIds(stems, 1, [collection])).length > 0;
  const areas: AreaKey[] = ['garage', 'projects', 'content'];
  if (await hasRecord('task')) areas.push('tasks');
  if (await hasRecord('bill')) areas.push('money');
  return areas;
}

/** Beside a word of its title, `subject` may name an appointment's patient: "Leo's paediatrician". */
function getItemName(item: AgendaItem, subject: readonly string[]): string {
  const { kind, title, subtitle } = item;
  const isNamedAppointment =
    kind === 'appointment' && splitWords(title).some((word) => subject.includes(word));
  return isNamedAppointment ? `${title} ${subtitle}` : title;
}

function answerItemDate(
  context: QueryContext,
  item: AgendaItem | undefined,
  failedAreas: AreaKey[],
): Answer | null {
  if (!item) return null;
  const { t, formatter } = context;
  const day = formatter.formatOnDay(item.date);
  const figure = item.time
    ? t('ask.itemDate.dayAndTime', { day, time: formatter.formatTime(item.time) })
    : day;
  const details = joinDetails(figure, EVENT_KINDS.includes(item.kind) && item.subtitle);
  return createAnswer(
    joinSentences(
      t('ask.itemDate.sentence', { title: item.title, figure: details }),
      describeFailedAreas(context, failedAreas),
    ),
    [citeAgendaItem(context, item)],
    figure,
  );
}

/** "What time is the dentist?", "Where is lunch with Marco?" and "When is my next meeting?" */
export const itemDateTopic: QuestionTopic = {
  triggers: [createPattern(TIME_WORDS, LOCATION_WORDS, NEXT_EVENT.source)],
  vocabulary: createPattern(
    EVENT_WORDS,
    'next|due|starts?|begins?|leaves?|need|supposed|having|happening|held',
    'proxim[oa]|siguiente|empieza|comienza|sale|toca|vence|queda|quedado|celebra',
  ),
  direction: 'future',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    // A task such as "Buy a birthday present" does not date a birthday.
    if (PAST_TENSE.test(text) || createPattern(BIRTHDAY_WORDS).test(text)) return null;
    if (subject.length === 0 && !NEXT_EVENT.test(text)) return null;
    if (period && countDaysBetween(period.from, period.to) > MAX_DAY_COUNT) return null;
    const range = period ?? getHorizonRange('year', context.today);
    const loadMatches = async (areas: readonly AreaKey[]) => {
      const { items, failedAreas } = await loadAreasAgenda(context, areas, range);
      const askedItems = period ? items.filter(({ date }) => isInRange(date, period)) : items;
      return {
        matches: filterBySubject(askedItems, subject, (item) => getItemName(item, subject)),
        failedAreas,
      };
    };
    const { matches, failedAreas } = await loadMatches(EVENT_AREAS);
    const events = matches.filter(({ kind }) => EVENT_KINDS.includes(kind));
    if (subject.length === 0)
      return answerItemDate(
        context,
        events.find((event) => isUpcomingEvent(context, event)),
        failedAreas,
      );
    if (!createPattern(TIME_WORDS).test(text)) {
      // "Where is Ana?" does not ask about "Lunch with Ana".
      const isAboutPerson = events.length > 0 && (await findNamedPeople(context, subject)).length > 0;
      return isAboutPerson
        ? null
        : answerItemDate(
            context,
            events.find(({ subtitle }) => subtitle),
            failedAreas,
          );
    }
    if (events[0]) return answerItemDate(context, events[0], failedAreas);
    const due = await loadMatches(await listDueAreas(context, subject));
    const [item] = [...matches, ...due.matches]
      .filter(({ kind }) => DUE_KINDS.includes(kind))
      .sort(compareAgendaItems);
    return answerItemDate(context, item, [...failedAreas, ...due.failedAreas]);
  },
};
