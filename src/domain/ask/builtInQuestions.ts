import type { QueryContext } from '../context';
import { splitWords } from '../search/words';
import type { Answer } from './answer';
import { parsePeriod } from './period';
import { createPattern, type Question, type QuestionTopic } from './questionTopic';
import { agendaTopic, overdueTopic, pastAgendaTopic } from './topics/agenda';
import { ageTopic, birthdayListTopic, birthdayTopic } from './topics/birthdays';
import { lastContactTopic, reconnectTopic } from './topics/contact';
import { countdownTopic } from './topics/countdowns';
import { arrivalsTopic, deliveriesTopic, deliveryStatusTopic } from './topics/deliveries';
import { economyTopic, fuelSpendTopic, lastFillTopic } from './topics/fuel';
import { lastServiceTopic, mileageTopic, vehicleSpendTopic } from './topics/garage';
import { sleepTopic, stepsTopic } from './topics/health';
import { itemDateTopic } from './topics/itemDate';
import { journalTopic } from './topics/journal';
import { libraryTopic } from './topics/library';
import { notesTopic } from './topics/notes';
import { billAmountTopic, owedTopic } from './topics/owed';
import { paidTopic, pastCostTopic } from './topics/paid';
import { routineLogTopic, streakTopic } from './topics/routines';
import { nextTripTopic, tripsInPeriodTopic } from './topics/travel';
import { packedItemsTopic, packingTopic, tripTodosTopic } from './topics/tripLists';
import { weatherTopic } from './topics/weather';
import { listContentWords } from './vocabulary';

/** The first topic that explains every word answers. Those with the most specific triggers come first. */
const TOPICS: readonly QuestionTopic[] = [
  journalTopic,
  notesTopic,
  birthdayTopic,
  ageTopic,
  birthdayListTopic,
  reconnectTopic,
  lastContactTopic,
  libraryTopic,
  streakTopic,
  sleepTopic,
  stepsTopic,
  weatherTopic,
  packedItemsTopic,
  packingTopic,
  tripTodosTopic,
  nextTripTopic,
  tripsInPeriodTopic,
  economyTopic,
  mileageTopic,
  paidTopic,
  fuelSpendTopic,
  lastFillTopic,
  vehicleSpendTopic,
  owedTopic,
  pastCostTopic,
  deliveriesTopic,
  deliveryStatusTopic,
  arrivalsTopic,
  overdueTopic,
  lastServiceTopic,
  routineLogTopic,
  countdownTopic,
  billAmountTopic,
  itemDateTopic,
  pastAgendaTopic,
  agendaTopic,
];

const FIGURE_REQUEST = createPattern('when|how (?:much|many|long|old)', 'cuando|cuant[oa]s?');

function joinWords(text: string): string {
  return splitWords(text).join(' ');
}

function listTriggeredTopics(question: string): QuestionTopic[] {
  const text = joinWords(question);
  return TOPICS.filter(({ triggers }) => triggers.every((trigger) => trigger.test(text)));
}

function parseQuestion(context: QueryContext, question: string, topic: QuestionTopic): Question {
  const period = topic.direction ? parsePeriod(context, question, topic.direction) : null;
  const knownWords = new RegExp(
    [topic.vocabulary, ...topic.triggers].map(({ source }) => source).join('|'),
    'g',
  );
  const subject = listContentWords(joinWords(period?.remainder ?? question).replace(knownWords, ' '));
  return { text: joinWords(question), period: period?.range ?? null, subject };
}

/** Null when no topic understands the whole question. */
export async function answerBuiltInQuestion(context: QueryContext, question: string): Promise<Answer | null> {
  for (const topic of listTriggeredTopics(question)) {
    const answer = await topic.answer(context, parseQuestion(context, question, topic));
    if (answer) return answer;
  }
  return null;
}

/** True when `question` asks for a figure on a built-in topic. Only code may supply that, never the model. */
export function requiresExactAnswer(question: string): boolean {
  return (
    FIGURE_REQUEST.test(joinWords(question)) &&
    listTriggeredTopics(question).some((topic) => !topic.hasBroadTriggers)
  );
}
