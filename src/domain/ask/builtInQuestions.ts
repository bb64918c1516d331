import type { QueryContext } from '../context';
import { splitWords } from '../search/words';
import type { Answer } from './answer';
import { joinComparedAnswers, parseComparison } from './comparison';
import { parsePeriod, type ParsedPeriod } from './period';
import { createPattern, type Question, type QuestionTopic } from './questionTopic';
import { agendaTopic, overdueTopic, pastAgendaTopic } from './topics/agenda';
import { ageTopic, birthdayListTopic, birthdayTopic } from './topics/birthdays';
import { lastContactTopic, phoneTopic, reconnectTopic } from './topics/contact';
import { countdownTopic } from './topics/countdowns';
import { arrivalsTopic, deliveriesTopic, deliveryStatusTopic } from './topics/deliveries';
import { economyTopic, fuelComparisonTopic, fuelSpendTopic, lastFillTopic } from './topics/fuel';
import {
  lastServiceTopic,
  mileageTopic,
  registrationTopic,
  serviceSpendTopic,
  vehicleSpendTopic,
} from './topics/garage';
import { sleepTopic, stepsTopic } from './topics/health';
import { itemDateTopic } from './topics/itemDate';
import { journalTopic } from './topics/journal';
import { finishedTitlesTopic, queuedTitlesTopic, startedTitlesTopic } from './topics/library';
import { doseLogTopic, medicationsTopic } from './topics/medications';
import { notesTopic } from './topics/notes';
import { billAmountTopic, owedTopic } from './topics/owed';
import { billComparisonTopic, paidTopic, pastCostTopic } from './topics/paid';
import { retirementTopic } from './topics/retirement';
import { openRoutinesTopic, routineLogTopic, streakTopic } from './topics/routines';
import { salesTopic } from './topics/sales';
import {
  doneTasksTopic,
  draftsTopic,
  openProjectsTopic,
  openTasksTopic,
  projectTasksTopic,
} from './topics/tasks';
import { nextTripTopic, tripsInPeriodTopic } from './topics/travel';
import { packedItemsTopic, packingTopic, tripTodosTopic } from './topics/tripLists';
import { weatherTopic } from './topics/weather';
import { parseTripPeriod } from './tripPeriod';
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
  phoneTopic,
  startedTitlesTopic,
  queuedTitlesTopic,
  finishedTitlesTopic,
  salesTopic,
  retirementTopic,
  doseLogTopic,
  medicationsTopic,
  streakTopic,
  openRoutinesTopic,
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
  serviceSpendTopic,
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
  registrationTopic,
  pastAgendaTopic,
  agendaTopic,
  doneTasksTopic,
  openTasksTopic,
  projectTasksTopic,
  openProjectsTopic,
  draftsTopic,
];

/** The topics that state a total, so that two periods can be set side by side. */
const COMPARISON_TOPICS: readonly QuestionTopic[] = [
  salesTopic,
  sleepTopic,
  stepsTopic,
  billComparisonTopic,
  fuelComparisonTopic,
  serviceSpendTopic,
  vehicleSpendTopic,
];

const FIGURE_REQUEST = createPattern('when|how (?:much|many|long|old)', 'cuando|cuant[oa]s?');

function joinWords(text: string): string {
  return splitWords(text).join(' ');
}

function listTriggeredTopics(topics: readonly QuestionTopic[], text: string): QuestionTopic[] {
  return topics.filter(({ triggers }) => triggers.every((trigger) => trigger.test(text)));
}

function buildQuestion(topic: QuestionTopic, text: string, period: ParsedPeriod | null): Question {
  const knownWords = new RegExp(
    [topic.vocabulary, ...topic.triggers].map(({ source }) => source).join('|'),
    'g',
  );
  const subject = listContentWords(joinWords(period?.remainder ?? text).replace(knownWords, ' '));
  return { text, period: period?.range ?? null, subject };
}

async function answerComparison(context: QueryContext, text: string): Promise<Answer | null> {
  const comparison = parseComparison(context, text);
  if (!comparison) return null;
  const { remainder } = comparison;
  for (const topic of listTriggeredTopics(COMPARISON_TOPICS, text)) {
    const [current, previous] = await Promise.all(
      [comparison.current, comparison.previous].map((range) =>
        topic.answer(context, buildQuestion(topic, text, { range, remainder })),
      ),
    );
    if (current && previous) return joinComparedAnswers(context, current, previous);
  }
  return null;
}

/** Null when no topic understands the whole question. */
export async function answerBuiltInQuestion(context: QueryContext, question: string): Promise<Answer | null> {
  const text = joinWords(question);
  const comparisonAnswer = await answerComparison(context, text);
  if (comparisonAnswer) return comparisonAnswer;
  const tripPeriod = await parseTripPeriod(context, text);
  for (const topic of listTriggeredTopics(TOPICS, text)) {
    const period =
      topic.acceptsTripPeriod && tripPeriod
        ? tripPeriod
        : topic.direction && parsePeriod(context, question, topic.direction);
    const answer = await topic.answer(context, buildQuestion(topic, text, period ?? null));
    if (answer) return answer;
  }
  return null;
}

/** True when `question` asks for a figure on a built-in topic. Only code may supply that, never the model. */
export function requiresExactAnswer(question: string): boolean {
  const text = joinWords(question);
  return (
    FIGURE_REQUEST.test(text) && listTriggeredTopics(TOPICS, text).some((topic) => !topic.hasBroadTriggers)
  );
}
