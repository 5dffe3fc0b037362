import { createDeferred } from './createDeferred';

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
