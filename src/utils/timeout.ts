export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation did not finish within timeoutMs (${timeoutMs})`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with `TimeoutError` unless `promise` settles within `timeoutMs`. */
export async function applyTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves in a later macrotask, so that input and rendering run between batches of long work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
