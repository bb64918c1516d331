import { sumBy } from '../../../utils/collections';
import { capitalizeText } from '../../../utils/text';
import type { EntryOf } from '../captureEntry';
import { canonicalizeText } from '../dates/canonicalText';
import { removeSpans } from '../textSpan';
import type { CaptureInput } from './captureInput';

const TIMER_NOUN = /\b(?:timer|temporizador|cronometro)\b/;
const TIMER_WORD = new RegExp(
  `^(?:set|start|pon(?:er|me)?|inicia) (?:an? |un |el |the )?|${TIMER_NOUN.source}`,
  'g',
);
const DURATION =
  /(?:\b(?:for|de|and|y) )?(?<![\d.,])(\d{1,4}(?:[.,]\d)?)[ -]?(hours?|horas?|hrs?|h|minutes?|minutos?|mins?|m|seconds?|segundos?|secs?|seg|s)\b/g;
const MINUTES_BY_INITIAL: Record<string, number> = { h: 60, m: 1, s: 1 / 60 };
const MAX_LINE_LENGTH = 60;

/** "Timer 10 min pasta" and "set a 1 h 30 min timer for the roast". */
export function readTimer({ line, plainLine }: CaptureInput): EntryOf<'timer'> | null {
  if (
    line.length > MAX_LINE_LENGTH ||
    !TIMER_NOUN.test(plainLine) ||
    /^(?:buy|comprar|fix)\b/.test(plainLine)
  )
    return null;
  const { text, sourceIndexes } = canonicalizeText(line);
  const durations = [...text.matchAll(DURATION)];
  if (durations.length === 0) return null;
  const spans = [...durations, ...text.matchAll(TIMER_WORD)].map(({ 0: words, index }) => ({
    start: sourceIndexes[index] ?? 0,
    end: sourceIndexes[index + words.length] ?? 0,
  }));
  return {
    target: 'timer',
    label: capitalizeText(removeSpans(line, spans).replace(/^(?:for|para) (?:the |el |la |los |las )?/i, '')),
    minutes: sumBy(
      durations,
      ([, count = '', unit = '']) =>
        Number(count.replace(',', '.')) * (MINUTES_BY_INITIAL[unit.charAt(0)] ?? 1),
    ),
  };
}
