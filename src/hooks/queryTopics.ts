import { hashKey, type Query, type QueryClient, type QueryFunctionContext } from '@tanstack/react-query';

import type { DeviceSources, QueryContext } from '../domain/context';
import type { RecordReader } from '../domain/records/recordReader';
import type { DataChange } from '../services/dataChange';

// Each query remembers the collections and device sources that it has read, its "topics". A change
// then reloads only the queries that depend on it, and no caller has to list its dependencies.
const topicsByQuery = new WeakMap<Query, Set<string>>();

const ANY_COLLECTION = '*';

function trackReader(reader: RecordReader, topics: Set<string>): RecordReader {
  function track(topic: string): RecordReader {
    topics.add(topic);
    return reader;
  }
  return {
    getRecord: (collection, id) => track(collection).getRecord(collection, id),
    listRecords: (collection, filter) => track(collection).listRecords(collection, filter),
    listLatestChildren: (collection, parentIds) =>
      track(collection).listLatestChildren(collection, parentIds),
    listChildMonthRuns: (collection, parentIds) =>
      track(collection).listChildMonthRuns(collection, parentIds),
    listInactiveWithoutChild(collection, childCollection) {
      topics.add(childCollection);
      return track(collection).listInactiveWithoutChild(collection, childCollection);
    },
    listDates: (collection, filter) => track(collection).listDates(collection, filter),
    countRecords: (collection, filter) => track(collection).countRecords(collection, filter),
    getRecords: (ids) => track(ANY_COLLECTION).getRecords(ids),
    listChildReferences: (parentId, deletedAt) =>
      track(ANY_COLLECTION).listChildReferences(parentId, deletedAt),
    listDeletedRecords: (since, page) => track(ANY_COLLECTION).listDeletedRecords(since, page),
  };
}

/** Calls `onRead` with the name of each member that is read from `target`. */
function observeMembers<Target extends object>(target: Target, onRead: (name: string) => void): Target {
  return new Proxy(target, {
    get(object, name) {
      onRead(String(name));
      return Reflect.get(object, name);
    },
  });
}

/** A copy of `context` that records what the running query reads. */
export function trackTopics(
  context: QueryContext,
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
): QueryContext {
  const query = client.getQueryCache().get<unknown, Error, unknown>(hashKey(queryKey));
  if (!query) return context;
  const topics = topicsByQuery.get(query) ?? new Set();
  topicsByQuery.set(query, topics);
  return {
    ...context,
    reader: trackReader(context.reader, topics),
    search: observeMembers(context.search, () => topics.add(ANY_COLLECTION)),
    sources: observeMembers<DeviceSources>(context.sources, (name) => topics.add(name)),
  };
}

function dependsOnChange(query: Query, { topics, origin }: DataChange): boolean {
  if (topics === 'all') return true;
  return [...(topicsByQuery.get(query) ?? [])].some(
    (topic) => topics.has(topic) || (topic === ANY_COLLECTION && origin !== 'source'),
  );
}

export async function reloadQueries(client: QueryClient, change: DataChange): Promise<void> {
  const filters = { predicate: (query: Query) => dependsOnChange(query, change) };
  // Invalidation alone lets a first load finish, and that load may have read the old data.
  await client.cancelQueries(filters);
  await client.invalidateQueries(filters);
}
