import Fuse from 'fuse.js';

import { groupBy, sumBy } from '../../utils/collections';
import type { AreaKey } from '../areas/areaKeys';
import type { QueryContext } from '../context';
import { correctTerm } from './correctTerm';
import { isFuelTerm, searchFuelLogs } from './searchFuelLogs';
import { loadSearchHits, type SearchHit } from './searchHit';
import type { TermGroup } from './searchReader';
import { splitWords } from './words';

export const SEARCH_PAGE_SIZE = 25;
const MAX_TERM_COUNT = 12;

export interface SearchResults {
  /** The area of the best match comes first. */
  groups: { area: AreaKey; hits: SearchHit[] }[];
  /** Each word of the query, followed by its corrections. */
  termGroups: TermGroup[];
  /** True when the results are for a corrected spelling of the query. */
  isCorrected: boolean;
  hasMore: boolean;
}

/** 2 for a whole word of the title, 1 for the start of one, and 0 for a match in the body only. */
function scoreTitleMatch(titleWords: readonly string[], terms: TermGroup): number {
  if (terms.some((term) => titleWords.includes(term))) return 2;
  return Number(terms.some((term) => titleWords.some((word) => word.startsWith(term))));
}

/** Title matches come first. Among equal ones, fuse.js prefers the title closest to the query. */
function rankHits(hits: readonly SearchHit[], termGroups: readonly TermGroup[]): SearchHit[] {
  const titles = hits.map(({ document }) => splitWords(document.title));
  const fuse = new Fuse(
    titles.map((words) => words.join(' ')),
    { includeScore: true, threshold: 0.4 },
  );
  const results = fuse.search(termGroups.map(([term]) => term).join(' '));
  const distances = new Map(results.map(({ refIndex, score }) => [refIndex, score]));
  return hits
    .map((hit, index) => ({
      hit,
      titleScore: sumBy(termGroups, (terms) => scoreTitleMatch(titles[index] ?? [], terms)),
      distance: distances.get(index) ?? 1,
    }))
    .sort((left, right) => right.titleScore - left.titleScore || left.distance - right.distance)
    .map(({ hit }) => hit);
}

/** The best `limit` records that match every word of `query`. */
export async function searchRecords(
  context: QueryContext,
  query: string,
  limit = SEARCH_PAGE_SIZE,
): Promise<SearchResults> {
  const { search, reader } = context;
  const queryTerms = [...new Set(splitWords(query))].slice(0, MAX_TERM_COUNT);
  const termGroups = await Promise.all(
    queryTerms.map(async (term) => (isFuelTerm(term) ? [term] : correctTerm(search, term))),
  );
  const indexedHits = await loadSearchHits(reader, await search.findCandidateIds(termGroups, limit + 1));
  const hits = [
    ...rankHits(indexedHits, termGroups),
    ...(await searchFuelLogs(context, queryTerms, limit + 1)),
  ];
  const hitsByArea = groupBy(hits.slice(0, limit), ({ area }) => area);
  return {
    groups: [...hitsByArea].map(([area, areaHits]) => ({ area, hits: areaHits })),
    termGroups: queryTerms.map((term, index) => [...new Set([term, ...(termGroups[index] ?? [])])]),
    isCorrected: termGroups.flat().some((term) => !queryTerms.includes(term)),
    hasMore: hits.length > limit,
  };
}
