import { waitForFirst } from './waitForFirst';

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
