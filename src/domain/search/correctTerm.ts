import Fuse from 'fuse.js';

import type { SearchReader, TermGroup } from './searchReader';
import { LETTER_RANGES } from './words';

// A shorter word is one edit away from too many others, and a near miss of a number is another number.
const CORRECTABLE_TERM = new RegExp(`^[${LETTER_RANGES}]{4,20}$`);
const MAX_CORRECTION_COUNT = 6;
const LONG_TERM_LENGTH = 6;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** The indexed spellings of `term` with one transposed, extra, missing or replaced letter after one of `prefixes`. */
async function findSpellings(search: SearchReader, term: string, prefixes: string[]): Promise<string[]> {
  // Each lookup is a search of the index, so only the letters that follow a prefix in some word are tried.
  const stems = await search.filterIndexedTerms(
    prefixes
      .filter((prefix) => prefix.length < term.length - 1)
      .flatMap((prefix) => LETTERS.map((letter) => prefix + letter)),
  );
  const spellings = [
    ...prefixes.flatMap((prefix) => {
      const suffix = term.slice(prefix.length + 1);
      // Spellings match as prefixes, so `prefix` alone covers every edit of the last letter.
      if (suffix === '') return [prefix];
      return [prefix + suffix.charAt(0) + term.charAt(prefix.length) + suffix.slice(1), prefix + suffix];
    }),
    ...stems.flatMap((stem) => [stem + term.slice(stem.length - 1), stem + term.slice(stem.length)]),
  ];
  return search.filterIndexedTerms([...new Set(spellings)]);
}

/** The indexed `prefixes` of `term` in rounds, the likeliest to be followed by the typo first. */
function groupByLikelihood(term: string, prefixes: string[]): string[][] {
  // A long word leaves the index at its typo or just after. A short one resembles many words.
  const splitIndex = term.length < LONG_TERM_LENGTH ? 0 : -2;
  // The first letter, which follows the empty prefix, is the least often mistyped.
  return [prefixes.slice(splitIndex), prefixes.slice(0, splitIndex), ['']];
}

/** `term` itself when a record has it, and otherwise the indexed spellings that it may be a typo of. */
export async function correctTerm(search: SearchReader, term: string): Promise<TermGroup> {
  if (!CORRECTABLE_TERM.test(term)) return [term];
  if ((await search.filterIndexedTerms([term])).length > 0) return [term];
  // The letters before the typo are correct, so they are an indexed prefix.
  const prefixes = await search.filterIndexedTerms(
    Array.from({ length: term.length - 1 }, (_, index) => term.slice(0, index + 1)),
  );
  for (const likelyPrefixes of groupByLikelihood(term, prefixes)) {
    const corrections = new Fuse(await findSpellings(search, term, likelyPrefixes)).search(term);
    if (corrections.length > 0) return corrections.slice(0, MAX_CORRECTION_COUNT).map(({ item }) => item);
  }
  return [term];
}
