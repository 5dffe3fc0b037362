type PromiseCache<Value> = (key: string, loadValue: () => Promise<Value>) => Promise<Value>;

/**
 * Returns a least-recently-used cache of at most `maxEntryCount` promises. Concurrent requests for
 * a key share one load, and a rejected promise is evicted.
 */
export function createPromiseCache<Value>(maxEntryCount: number): PromiseCache<Value> {
  const promises = new Map<string, Promise<Value>>();

  function startLoad(key: string, loadValue: () => Promise<Value>): Promise<Value> {
    return loadValue().catch((error: unknown) => {
      promises.delete(key);
      throw error;
    });
  }

  return (key, loadValue) => {
    const promise = promises.get(key) ?? startLoad(key, loadValue);
    // A Map iterates in insertion order, so reinsertion makes `key` the last to be evicted.
    promises.delete(key);
    promises.set(key, promise);
    for (const oldestKey of promises.keys()) {
      if (promises.size <= maxEntryCount) break;
      promises.delete(oldestKey);
    }
    return promise;
  };
}
