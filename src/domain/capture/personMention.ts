import { normalizeText } from '../../utils/text';
import { hasDateMarker, isPhraseEnd, MONTHS, WEEKDAYS } from './dates/vocabulary';
import {
  isFamilyName,
  NAME_WORD,
  normalizeNameWord,
  type KnownPerson,
  type KnownRecords,
} from './knownRecords';
import type { TextSpan } from './textSpan';

export interface PersonMention extends TextSpan {
  /** Null when several people share the name. */
  personId: string | null;
}

const CONTEXT_LENGTH = 24;
const PERSON_MARKER =
  /\b(?:call(?:ed)?|ring|rang|text(?:ed)?|email(?:ed)?|ask|tell|meet|met|visit(?:ed)?|saw|with|to|for|a|con|para|de) $/;
const NOT_A_SURNAME = new Set([...WEEKDAYS.keys(), ...MONTHS.keys(), 'i', 'today', 'tomorrow']);

const isCapitalized = (word: string) => word !== word.toLowerCase();

/** "3 de julio" and "el domingo" are dates even when Julio and Domingo are people. */
function isDateWord(word: string, before: string, after: string): boolean {
  if (!MONTHS.has(word) && !WEEKDAYS.has(word)) return false;
  const dayNumber = /^ \d\d?(?:st|nd|rd|th)?\b/.exec(after);
  const hasDayNext = dayNumber !== null && isPhraseEnd(after.slice(dayNumber[0].length));
  return (
    hasDayNext || hasDateMarker(before) || /(?:\d(?:st|nd|rd|th)?(?: de| of)?|every|cada) $/.test(before)
  );
}

/** A first name alone can be an ordinary word ("mark the essays") or belong to someone else ("Ana López"). */
function isFirstNameAlone(word: string, before: string, after: string): boolean {
  const nextWord = /^ ([A-ZÀ-Þ][^\s,.]*)/.exec(after)?.[1];
  if (nextWord && !NOT_A_SURNAME.has(normalizeText(nextWord))) return false;
  if (before === '' && /^ (?:the|an?|my|up|off|it)\b/.test(after)) return false;
  return isCapitalized(word) || isFamilyName(word) || PERSON_MARKER.test(before) || /^['’]s\b/.test(after);
}

const getOnlyId = (people: KnownPerson[]) => (people.length === 1 ? (people[0]?.id ?? null) : null);

/** The first known person that `text` names, by full name or by first name. */
export function findPersonMention(text: string, { peopleByFirstWord }: KnownRecords): PersonMention | null {
  if (peopleByFirstWord.size === 0) return null;
  const matches = [...text.matchAll(NAME_WORD)];
  const words = matches.map(([word]) => normalizeNameWord(word));
  for (const [index, { 0: word, index: start }] of matches.entries()) {
    const candidates = peopleByFirstWord.get(words[index] ?? '');
    if (!candidates) continue;
    const fullMatches = candidates.filter(
      (person) =>
        person.words.length > 1 &&
        person.words.every((nameWord, offset) => nameWord === words[index + offset]),
    );
    if (fullMatches.length > 0) {
      const wordCount = Math.max(...fullMatches.map((person) => person.words.length));
      const lastWord = matches[index + wordCount - 1];
      const personId = getOnlyId(fullMatches.filter((person) => person.words.length === wordCount));
      return { start, end: lastWord ? lastWord.index + lastWord[0].length : start, personId };
    }
    const end = start + word.length;
    const before = normalizeText(text.slice(Math.max(0, start - CONTEXT_LENGTH), start));
    const after = text.slice(end, end + CONTEXT_LENGTH);
    if (
      isDateWord(normalizeText(word), before, normalizeText(after)) ||
      !isFirstNameAlone(word, before, after)
    )
      continue;
    const exactMatches = candidates.filter((person) => person.words.length === 1);
    return { start, end, personId: getOnlyId(exactMatches.length > 0 ? exactMatches : candidates) };
  }
  return null;
}
