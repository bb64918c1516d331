import Fuse from 'fuse.js';

import type { SearchReader, TermGroup } from './searchReader';

// A shorter word is one edit away from too many others, and a near miss of a number is another number.
const CORRECTABLE_TERM = /^\p{L}{4,}$/u;
const MAX_CORRECTION_COUNT = 4;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every start that a word can have when `term` is one edit away from it. */
function listPossiblePrefixes(term: string): string[] {
  return [
    term.charAt(0),
    term.slice(1, 4),
    term.charAt(1) + term.charAt(0) + term.charAt(2),
    ...LETTERS.flatMap((letter) => [letter + term.slice(1, 4), letter + term.slice(0, 3)]),
  ];
}

/** True when one replaced, extra, missing or transposed letter makes `term` a prefix of `word`. */
function isOneEditFromPrefix(term: string, word: string): boolean {
  let index = 0;
  while (index < term.length && term[index] === word[index]) index++;
  const remainder = term.slice(index + 1);
  return (
    word.startsWith(remainder, index + 1) ||
    word.startsWith(remainder, index) ||
    word.startsWith(term.slice(index), index + 1) ||
    word.startsWith(remainder.charAt(0) + term.charAt(index) + remainder.slice(1), index)
  );
}

/** `term` itself when a record has it, and otherwise the indexed words that it may be a typo of. */
export async function correctTerm(search: SearchReader, term: string): Promise<TermGroup> {
  if (!CORRECTABLE_TERM.test(term)) return [term];
  if ((await search.findRecordIds([term], 1)).length > 0) return [term];
  const words = await search.listWords(listPossiblePrefixes(term));
  // Ordered by length first, because fuse.js keeps the input order among equal scores.
  const nearWords = words
    .filter((word) => isOneEditFromPrefix(term, word))
    .sort((left, right) => Math.abs(left.length - term.length) - Math.abs(right.length - term.length));
  const corrections = new Fuse(nearWords).search(term).slice(0, MAX_CORRECTION_COUNT);
  return corrections.length > 0 ? corrections.map(({ item }) => item) : [term];
}
