import { getTripRange, listUpcomingTrips } from '../areas/travel/queries';
import type { QueryContext } from '../context';
import type { ParsedPeriod } from './period';
import { createPattern } from './questionTopic';
import { filterBySubject } from './subject';
import { TRIP_WORDS } from './topics/travel';
import { listContentWords } from './vocabulary';

const DURING = createPattern('during|durante');
const CLAUSE_START = createPattern(
  '(?:while|whilst|when) (?:i m|i am|im|we re|we are)',
  '(?:mientras|cuando) (?:estoy|este|estamos|estemos)',
  DURING.source,
);
const AWAY_WORDS = new RegExp(createPattern(TRIP_WORDS, 'away|gone|fuera').source, 'g');

/** The dates of the soonest trip that a closing clause of `text` names, as in "while I'm in Lisbon". */
export async function parseTripPeriod(context: QueryContext, text: string): Promise<ParsedPeriod | null> {
  const match = CLAUSE_START.exec(text);
  if (!match) return null;
  const clause = text.slice(match.index + match[0].length);
  const name = clause.replace(AWAY_WORDS, ' ');
  const nameWords = listContentWords(name);
  // "During the weekend" does not name a trip called "Ski weekend".
  const needsAwayWord = nameWords.length === 0 || DURING.test(match[0]);
  if (needsAwayWord && name === clause) return null;
  const [trip] = filterBySubject(
    await listUpcomingTrips(context),
    nameWords,
    (candidate) => `${candidate.name} ${candidate.destination}`,
  );
  return trip ? { range: getTripRange(trip), remainder: text.slice(0, match.index) } : null;
}
