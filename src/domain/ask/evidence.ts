import { joinDetails } from '../../utils/text';
import { describeRecord } from '../records/collections';
import type { Localizer } from '../records/defineCollection';
import { createExcerpt } from '../search/highlight';
import type { SearchHit } from '../search/searchHit';

/** One record as the model sees it. */
export interface Evidence {
  /** The record's position among the hits, from 1. */
  number: number;
  area: string;
  title: string;
  text: string;
}

// The model has 4,096 tokens in all, and a token holds at least one byte. The rest is left for the
// instructions, the schema and the reply.
const MAX_INPUT_BYTES = 3000;
const TITLE_LENGTH = 100;
const TEXT_LENGTH = 320;

/** The leading `items` whose JSON fits in the model's context beside `otherInput`. */
export function takeWithinContextLimit<Item>(items: readonly Item[], otherInput = ''): Item[] {
  const encoder = new TextEncoder();
  const countBytes = (itemCount: number) =>
    encoder.encode(JSON.stringify([otherInput, items.slice(0, itemCount)])).length;
  return items.filter((_, index) => countBytes(index + 1) <= MAX_INPUT_BYTES);
}

export function buildEvidence(
  localizer: Localizer,
  hits: readonly SearchHit[],
  terms: readonly string[],
): Evidence[] {
  return hits.map(({ record, area, document }, index) => {
    const description = describeRecord(record, localizer);
    const body = createExcerpt(document.body, terms, TEXT_LENGTH);
    const subtitle = createExcerpt(description?.subtitle ?? '', terms, TITLE_LENGTH);
    return {
      number: index + 1,
      area: localizer.t(`areas.${area}`),
      title: createExcerpt(document.title, terms, TITLE_LENGTH),
      text: joinDetails(!body.includes(subtitle) && subtitle, body),
    };
  });
}

function listNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

/** True when the model's `text` has digits that are in none of `sources`, such as a sum of its own. */
export function hasUnsupportedFigure(text: string, sources: readonly string[]): boolean {
  const sourceNumbers = new Set(sources.flatMap(listNumbers));
  return listNumbers(text).some((number) => !sourceNumbers.has(number));
}
