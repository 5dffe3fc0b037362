export interface Deferred<T> {
  promise: Promise<T>;
  /** Only the first call has an effect. */
  resolve: (value: T) => void;
  isResolved: boolean;
}

export function createDeferred<T = void>(): Deferred<T> {
  let resolvePromise: (value: T) => void;
  const deferred: Deferred<T> = {
    promise: new Promise((resolve) => {
      resolvePromise = resolve;
    }),
    resolve: (value) => {
      deferred.isResolved = true;
      resolvePromise(value);
    },
    isResolved: false,
  };
  return deferred;
}

/** Settles as the first of `promises` does, or resolves to `timeout`. `timeoutMs` can be infinite. */
export async function waitForFirst<T>(
  promises: readonly Promise<T>[],
  timeoutMs: number,
): Promise<T | 'timeout'> {
  if (timeoutMs === Infinity) return Promise.race(promises);
  const timeout = createDeferred<'timeout'>();
  const timer = setTimeout(() => timeout.resolve('timeout'), timeoutMs);
  try {
    return await Promise.race([...promises, timeout.promise]);
  } finally {
    clearTimeout(timer);
  }
}

const QUERY_ATTEMPT_COUNT = 3;
const QUERY_TIMEOUT_MS = 3_000;
const QUERY_RETRY_DELAY_MS = 200;

/** Repeats `query` while it rejects, hangs or resolves to null. Returns null if it never succeeds. */
export async function retryQuery<T>(query: () => Promise<T | null>): Promise<T | null> {
  for (let attemptIndex = 0; attemptIndex < QUERY_ATTEMPT_COUNT; attemptIndex += 1) {
    if (attemptIndex > 0) await new Promise((resolve) => setTimeout(resolve, QUERY_RETRY_DELAY_MS));
    const result = await waitForFirst([query()], QUERY_TIMEOUT_MS).catch(() => null);
    if (result !== null && result !== 'timeout') return result;
  }
  return null;
}
