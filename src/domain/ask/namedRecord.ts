import { joinDetails } from '../../utils/text';
import type { QueryContext } from '../context';
import type { AnyRecord } from '../records/collections';
import { hasMatch } from '../search/highlight';
import { describeCalendarEntry, loadCalendarEntries } from '../search/searchCalendar';
import type { SearchHit } from '../search/searchHit';
import { splitWords } from '../search/words';
import { citeHit, createAnswer, type Answer, type Citation } from './answer';
import { describeRecordFacts } from './recordFacts';
import { getStemKey, listContentWords, listSearchTerms } from './vocabulary';

const MAX_DESCRIBED_COUNT = 3;

// These ask for one of a record's facts, so the record need not contain them.
const ATTRIBUTE_WORDS = new Set(
  splitWords(`
    who whose why time day date long ago left next status details info information anything know remember need
    should use used take address location place room colour color size dose dosage price trading worth share
    shares stock author wrote written director directed carrier delivering order ordered recipe make timer
    likes finish finished done due work
    quien quienes hora dia fecha hace queda quedan falta faltan proximo proxima estado detalles sabes direccion
    sitio lugar sala adonde color talla dosis precio vale valen acciones cotiza cotizan autor autora escribio
    director dirigio empresa trae receta temporizador gusta gustan hice hecho termine acabe toca tomo toma eran
    podemos puedo`),
);

interface Candidate {
  citation: Citation;
  /** The name that the question may use. A journal entry without a title has none. */
  name: string;
  otherText: string;
  /** Absent for a device event or reminder. */
  record?: AnyRecord;
}

/** The first entry with each title that has one of `terms`. */
async function listCalendarCandidates(context: QueryContext, terms: string[]): Promise<Candidate[]> {
  const seenTitles = new Set<string>();
  const entries = await loadCalendarEntries(context, ({ title }) => {
    if (seenTitles.has(title)) return false;
    seenTitles.add(title);
    return hasMatch(title, terms);
  });
  return entries.map((entry) => {
    const { destination, title } = entry;
    const subtitle = describeCalendarEntry(context, entry);
    return { citation: { destination, area: 'calendar', title, subtitle }, name: title, otherText: '' };
  });
}

/** Null unless `candidate` has every one of `keys`, or all but one with its whole name or two others. */
function matchCandidate(candidate: Candidate, keys: readonly string[]) {
  const nameKeys = splitWords(candidate.name).map(getStemKey);
  const textKeys = new Set([...nameKeys, ...splitWords(candidate.otherText).map(getStemKey)]);
  const missingCount = keys.filter((key) => !textKeys.has(key)).length;
  const hasNameWord = keys.some((key) => nameKeys.includes(key));
  const isFullName =
    hasNameWord && listContentWords(candidate.name).every((word) => keys.includes(getStemKey(word)));
  const isMatch = missingCount === 0 || (missingCount === 1 && (isFullName || keys.length > 2));
  if (!isMatch) return null;
  // Lower is better: no missing word, then the whole name, then a part of the name.
  const rank = missingCount * 3 + Number(!isFullName) + Number(!hasNameWord);
  return { candidate, rank, isComplete: missingCount === 0 };
}

async function describeCandidate(context: QueryContext, { citation, record }: Candidate, terms: string[]) {
  const { title, subtitle } = citation;
  const { details, quotation } = record
    ? await describeRecordFacts(context, record, terms)
    : { details: '', quotation: '' };
  const lines = [
    joinDetails(title, subtitle, details),
    quotation !== '' && quotation !== title && context.t('ask.facts.quotation', { quotation }),
  ];
  return lines.filter(Boolean).join('\n');
}

/**
 * The saved facts of the records among `hits`, or the calendar entries, that `question` names. It
 * quotes and never concludes. Null when the question names none, or more than `MAX_DESCRIBED_COUNT`.
 */
export async function describeNamedRecords(
  context: QueryContext,
  question: string,
  hits: readonly SearchHit[],
  { allowsMissingWord }: { allowsMissingWord: boolean },
): Promise<Answer | null> {
  const words = listContentWords(question).filter((word) => !ATTRIBUTE_WORDS.has(word));
  if (words.length === 0) return null;
  const terms = listSearchTerms(words.join(' '));
  const keys = [...new Set(words.map(getStemKey))];
  const candidates = [
    ...(await listCalendarCandidates(context, terms)),
    ...hits.map((hit) => ({
      citation: citeHit(context, hit),
      name: hit.document.title,
      otherText: `${hit.document.body} ${hit.parentTitle}`,
      record: hit.record,
    })),
  ];
  const matches = candidates
    .flatMap((candidate) => matchCandidate(candidate, keys) ?? [])
    .filter(({ isComplete }) => isComplete || allowsMissingWord)
    .sort((left, right) => left.rank - right.rank);
  const [best] = matches;
  const described = matches.filter(({ rank }) => rank === best?.rank).map(({ candidate }) => candidate);
  if (!best || described.length > MAX_DESCRIBED_COUNT) return null;
  const paragraphs = await Promise.all(
    described.map((candidate) => describeCandidate(context, candidate, terms)),
  );
  return createAnswer(
    [context.t(best.isComplete ? 'ask.facts.complete' : 'ask.facts.partial'), ...paragraphs].join('\n\n'),
    matches.map(({ candidate }) => candidate.citation),
    described.length === 1 ? best.candidate.citation.title : null,
  );
}
