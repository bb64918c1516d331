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
  return items.filter((item) => {
    const nameKeys = splitWords(getName(item)).map(getKey);
    return subjectKeys.every((key) => nameKeys.includes(key));
  });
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
