import { groupBy } from '../../utils/collections';
import { normalizeText } from '../../utils/text';
import { listUpcomingTrips } from '../areas/travel/queries';
import type { QueryContext } from '../context';
import type { RecordOf } from '../records/collections';

export interface KnownPerson {
  id: string;
  name: string;
  /** The words of `name`, from `listNameWords`. */
  words: string[];
}

/** The records that a capture can refer to. Loaded once, so that a keystroke reads no database. */
export interface KnownRecords {
  people: KnownPerson[];
  peopleByFirstWord: Map<string, KnownPerson[]>;
  trips: RecordOf<'trip'>[];
  vehicles: RecordOf<'vehicle'>[];
}

export const NO_KNOWN_RECORDS: KnownRecords = {
  people: [],
  peopleByFirstWord: new Map(),
  trips: [],
  vehicles: [],
};

export const NAME_WORD = /[A-Za-zÀ-ÖØ-öø-ž\u0370-\u052f]+/g;

const FAMILY_NAMES = [
  ['mum', 'mom', 'mummy', 'mommy', 'mama'],
  ['dad', 'daddy', 'papa'],
  ['grandma', 'granny', 'abuela'],
  ['grandpa', 'grandad', 'abuelo'],
];
const FAMILY_SYNONYMS = new Map(
  FAMILY_NAMES.flatMap(([name = '', ...synonyms]) => [name, ...synonyms].map((word) => [word, name])),
);

/** One spelling for "Mamá", "mom" and "Mum". */
export function normalizeNameWord(word: string): string {
  const plainWord = normalizeText(word);
  return FAMILY_SYNONYMS.get(plainWord) ?? plainWord;
}

export function isFamilyName(word: string): boolean {
  return FAMILY_SYNONYMS.has(normalizeText(word));
}

export function listNameWords(name: string): string[] {
  return (name.normalize('NFC').match(NAME_WORD) ?? []).map(normalizeNameWord);
}

export async function loadKnownRecords(context: QueryContext): Promise<KnownRecords> {
  const [personRecords, trips, vehicles] = await Promise.all([
    context.reader.listRecords('person'),
    listUpcomingTrips(context),
    context.reader.listRecords('vehicle'),
  ]);
  const people = personRecords.map(({ id, name }) => ({ id, name, words: listNameWords(name) }));
  return { people, peopleByFirstWord: groupBy(people, ({ words }) => words[0] ?? ''), trips, vehicles };
}
