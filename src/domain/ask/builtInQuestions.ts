import type { QueryContext } from '../context';
import { splitWords } from '../search/words';
import type { Answer } from './answer';
import { parsePeriod } from './period';
import { createPattern, type Question, type QuestionTopic } from './questionTopic';
import { agendaTopic, overdueTopic, pastAgendaTopic } from './topics/agenda';
import { birthdayListTopic, birthdayTopic } from './topics/birthdays';
import { lastContactTopic, reconnectTopic } from './topics/contact';
import { countdownTopic } from './topics/countdowns';
import { deliveriesTopic } from './topics/deliveries';
import { economyTopic, fuelSpendTopic, lastServiceTopic } from './topics/garage';
import { sleepTopic, stepsTopic } from './topics/health';
import { notesTopic } from './topics/notes';
import { billAmountTopic, owedTopic } from './topics/owed';
import { paidTopic, pastCostTopic } from './topics/paid';
import { streakTopic } from './topics/routines';
import { nextTripTopic, packingTopic } from './topics/travel';
import { weatherTopic } from './topics/weather';
import { listContentWords } from './vocabulary';

/** The first topic that explains every word answers. Those with the most specific triggers come first. */
const TOPICS: readonly QuestionTopic[] = [
  notesTopic,
  birthdayTopic,
  birthdayListTopic,
  reconnectTopic,
  lastContactTopic,
  streakTopic,
  sleepTopic,
  stepsTopic,
  weatherTopic,
  packingTopic,
  nextTripTopic,
  economyTopic,
  paidTopic,
  fuelSpendTopic,
  owedTopic,
  pastCostTopic,
  deliveriesTopic,
  overdueTopic,
  lastServiceTopic,
  countdownTopic,
  billAmountTopic,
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
