import type { QueryContext } from '../context';
import type { Page } from './recordReader';

/** One paged list of the current records, which are few and load at once, followed by their history. */
export function prependToFirstPage<Item>(
  listCurrent: (context: QueryContext) => Promise<Item[]>,
  listHistory: (context: QueryContext, page: Page) => Promise<Item[]>,
) {
  return async (context: QueryContext, page: Page): Promise<Item[]> => {
    const currentItems = page.offset === 0 ? await listCurrent(context) : [];
    return [...currentItems, ...(await listHistory(context, page))];
  };
}
