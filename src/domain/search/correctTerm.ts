import Fuse from 'fuse.js';

import type { SearchReader, TermGroup } from './searchReader';

// A shorter word is one edit away from too many others, and a near miss of a number is another number.
const CORRECTABLE_TERM = /^\p{L}{4,20}$/u;
const MAX_CORRECTION_COUNT = 6;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every spelling that one transposed, extra, missing or replaced letter, up to `maxIndex`, turns into `term`. */
function listSpellings(term: string, maxIndex: number): string[] {
  const spellings = term
    .slice(0, maxIndex + 1)
    .split('')
    .flatMap((character, index) => {
      const start = term.slice(0, index);
      const end = term.slice(index + 1);
      // Spellings match as prefixes, so `start` alone covers every edit of the last letter.
      if (end === '') return [start];
      return [
        start + end.charAt(0) + character + end.slice(1),
        start + end,
        ...LETTERS.flatMap((letter) => [start + letter + character + end, start + letter + end]),
      ];
    });
  return [...new Set(spellings)];
}

/** `term` itself when a record has it, and otherwise the indexed spellings that it may be a typo of. */
export async function correctTerm(search: SearchReader, term: string): Promise<TermGroup> {
  if (!CORRECTABLE_TERM.test(term)) return [term];
  if ((await search.filterIndexedTerms([term])).length > 0) return [term];
  // The letters before the typo are correct, so it cannot lie past the longest indexed prefix.
  const indexedPrefixes = await search.filterIndexedTerms(
    term.split('').map((_, index) => term.slice(0, index + 1)),
  );
  const spellings = await search.filterIndexedTerms(listSpellings(term, indexedPrefixes.length));
  const corrections = new Fuse(spellings).search(term).slice(0, MAX_CORRECTION_COUNT);
  return corrections.length > 0 ? corrections.map(({ item }) => item) : [term];
}
