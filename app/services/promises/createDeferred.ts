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
