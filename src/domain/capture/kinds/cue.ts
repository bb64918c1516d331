import type { TextFeatures } from './textFeatures';

export type Predicate = (text: TextFeatures) => boolean;

/** Evidence for a kind, counted when every condition holds. A weight of 1 is a hint, 3 usually decides, 8 is explicit. */
export type Cue = readonly [weight: number, ...conditions: Predicate[]];

export function matchPlain(source: string): Predicate {
  const pattern = new RegExp(source);
  return ({ plain }) => pattern.test(plain);
}

export function matchOriginal(pattern: RegExp): Predicate {
  return ({ original }) => pattern.test(original);
}

export const matchWords = (source: string) => matchPlain(`\\b(?:${source})\\b`);
export const matchOpening = (source: string) => matchPlain(`^[¿¡]?(?:${source})\\b`);
export const matchLabel = (source: string) => matchPlain(`^(?:${source})(?: [a-z]+){0,3} ?[:–—-] `);

/** A whole sentence that names no person, place or household thing. Dictation punctuates errands too. */
export const isGeneralProse: Predicate = (text) =>
  text.isProse && !text.hasLaterName && !text.hasEverydayNoun;
export const isMaxim: Predicate = (text) =>
  isGeneralProse(text) && !text.hasDate && (text.hasAbstractNoun || text.wordCount >= 10);

/** A product name and what it does: "Recipe Scaler - Resize any recipe". */
export const isPitch: Predicate = (text) =>
  /^(?:[A-Z0-9][\w-]* ){1,4}- [A-Z]\w* \w/.test(text.original) && !text.opensWithGivenName;
