import type { QueryContext } from '../context';
import type { DateRange } from '../dates/localDate';
import { createAnswer, joinSentences, type Answer } from './answer';
import { getCalendarRange } from './period';
import { createPattern } from './questionTopic';

interface Comparison {
  current: DateRange;
  previous: DateRange;
  /** The text without the periods and the words that compare them. */
  remainder: string;
}

const UNIT = /\b(?:week|month|year|semana|mes|ano)\b/;
const EXPLICIT_COMPARISON = createPattern(
  'compar\\w+|than|vs|versus|against',
  'frente|respecto|(?:mas|menos|mejor|peor)(?= .*\\bque\\b)',
);
const COMPARISON_WORDS = new RegExp(
  createPattern(
    EXPLICIT_COMPARISON.source,
    'more|less|fewer|higher|lower|better|worse|bigger|smaller|up|down|or',
    'mas|menos|mejor|peor|o|subido|bajado',
  ).source,
  'g',
);

/** Reads "this month against last month", for a week, a month or a year. */
export function parseComparison(context: QueryContext, text: string): Comparison | null {
  const unit = UNIT.exec(text)?.[0];
  if (!unit) return null;
  const current = createPattern(`(?:this|est[ea]) ${unit}`);
  const previous = createPattern(
    `(?<!the )last ${unit}|previous ${unit}|last$`,
    `${unit} (?:pasad[oa]|anterior)|(?:el|la|al|del) (?:pasad[oa]|anterior)$`,
  );
  if (!previous.test(text) || !(current.test(text) || EXPLICIT_COMPARISON.test(text))) return null;
  const options = { ...context, direction: 'past' } as const;
  return {
    current: getCalendarRange(unit, 0, options),
    previous: getCalendarRange(unit, -1, options),
    remainder: text.replace(COMPARISON_WORDS, ' ').replace(current, ' ').replace(previous, ' '),
  };
}

/** States both figures and no verdict, because the current period is incomplete. */
export function joinComparedAnswers({ t }: QueryContext, current: Answer, previous: Answer): Answer {
  const answer = createAnswer(
    joinSentences(current.text, previous.text, t('ask.comparison.incomplete')),
    [...current.citations, ...previous.citations],
    current.figure,
  );
  return { ...answer, omittedCount: answer.omittedCount + current.omittedCount + previous.omittedCount };
}
