import { splitWords } from '../search/words';
import { getStemKey, listContentWords } from './vocabulary';

/** The items whose name has every word of `subject`. An empty subject keeps them all. */
export function filterBySubject<Item>(
  items: readonly Item[],
  subject: readonly string[],
  getName: (item: Item) => string,
  getKey = getStemKey,
): Item[] {
  const subjectKeys = subject.map(getKey);
  if (subjectKeys.length === 0) return [...items];
  // The occurrences of a repeating item share a name, which is matched once.
  const matchingNames = new Set(
    [...new Set(items.map(getName))].filter((name) => {
      const nameKeys = splitWords(name).map(getKey);
      return subjectKeys.every((key) => nameKeys.includes(key));
    }),
  );
  return items.filter((item) => matchingNames.has(getName(item)));
}

/** Like `filterBySubject`, but a name that is `subject` in full excludes longer names. */
export function findBySubject<Item>(
  items: readonly Item[],
  subject: readonly string[],
  getName: (item: Item) => string,
  getKey = getStemKey,
): Item[] {
  const matches = filterBySubject(items, subject, getName, getKey);
  const fullMatches = matches.filter((item) => listContentWords(getName(item)).length === subject.length);
  return fullMatches.length > 0 ? fullMatches : matches;
}
