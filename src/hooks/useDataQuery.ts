import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryFunctionContext,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { QueryContext } from '../domain/context';
import type { Page } from '../domain/records/recordReader';
import { trackTopics } from './queryTopics';
import { useEnvironment } from './useEnvironment';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 50;

/** Plain JSON that identifies a query. It holds every argument that `load` uses besides the context. */
export type DataKey = readonly unknown[];

/** The part of a query result that `QueryContent` needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Builds query options whose key follows the date and the settings, and whose reads are tracked. */
export function useDataQueryOptions() {
  const runtime = useRuntime();
  const { today, settings } = useEnvironment();
  const { language, units, currency, enabledAreas } = settings;
  return <Data, PageParam = never>(
    key: DataKey,
    load: (context: QueryContext, query: QueryFunctionContext<DataKey, PageParam>) => Promise<Data>,
  ) => ({
    queryKey: [...key, today, language, units, currency, enabledAreas.join()] as DataKey,
    queryFn: (query: QueryFunctionContext<DataKey, PageParam>) =>
      load(trackTopics(runtime.createContext(), query), query),
    placeholderData: keepPreviousData,
  });
}

// By default a query renders only for the properties that have been read so far. A page's body renders
// after its header, so it would miss a failure that arrives before it first reads `isError`.
const OBSERVED_PROPERTIES = ['data', 'isError', 'isPending', 'isPlaceholderData'] as const;

export type DataQuery<Data> = Pick<UseQueryResult<Data>, (typeof OBSERVED_PROPERTIES)[number] | 'refetch'>;

/** Runs a domain query, and runs it again whenever anything that it read changes. */
export function useDataQuery<Data>(
  key: DataKey,
  load: (context: QueryContext) => Promise<Data>,
): DataQuery<Data> {
  const buildOptions = useDataQueryOptions();
  return useQuery<Data, Error, Data, DataKey>({
    ...buildOptions<Data, never>(key, (context) => load(context)),
    notifyOnChangeProps: [...OBSERVED_PROPERTIES],
  });
}

export interface PagedQuery<Item> extends Loadable<Item[]> {
  loadMore(): void;
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}

/** Loads a long list page by page. Pass `loadMore` to `RecordList`. */
export function usePagedQuery<Item>(
  key: DataKey,
  load: (context: QueryContext, page: Page) => Promise<Item[]>,
): PagedQuery<Item> {
  const buildOptions = useDataQueryOptions();
  const query = useInfiniteQuery({
    ...buildOptions<Item[], number>(key, (context, { pageParam }) =>
      load(context, { limit: PAGE_SIZE, offset: pageParam }),
    ),
    initialPageParam: 0,
    // A page is short when it held an unreadable record, so only an empty page marks the end.
    getNextPageParam: (lastPage: Item[], _pages, lastOffset) =>
      lastPage.length > 0 ? lastOffset + PAGE_SIZE : null,
    select: flattenPages<Item>,
  });
  return {
    data: query.data,
    isError: query.isError,
    refetch: query.refetch,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
