import { useRef, useState } from 'react';

interface AsyncAction<Arguments extends unknown[]> {
  runAction: (...actionArguments: Arguments) => void;
  isPending: boolean;
  hasFailed: boolean;
}

/** Tracks `action` for a button. A second tap while it is pending does nothing. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // State is not enough: both taps can arrive before the next render.
  const isRunning = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    void action(...actionArguments)
      .then(
        () => setStatus('idle'),
        () => setStatus('failed'),
      )
      .finally(() => (isRunning.current = false));
  }

  return { runAction, isPending: status === 'pending', hasFailed: status === 'failed' };
}
