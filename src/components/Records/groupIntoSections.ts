import { groupBy } from '../../utils/collections';
import type { ListSection } from '../UI/RecordList';

/** One `RecordList` section per distinct title, in order of first appearance. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListSection<Item>[] {
  return [...groupBy(items, getTitle)].map(([title, sectionItems]) => ({
    key: title,
    title,
    items: sectionItems,
  }));
}
