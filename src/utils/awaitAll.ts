/** Unlike `Promise.all`, waits until every promise has settled before it rejects with the first failure. */
export async function awaitAll(promises: readonly Promise<unknown>[]): Promise<void> {
  const failure = (await Promise.allSettled(promises)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
