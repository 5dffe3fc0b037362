import { saveCheckpoint } from '../../database/checkpointRepository';
import { toLocalDate } from '../../domain/progress/localDate';
import { getDurationSec } from '../../domain/sessions/formulas';
import type { SessionCheckpoint, SessionHeader } from '../../domain/sessions/session';
import type { AppContext } from '../AppContext';

const CHECKPOINT_INTERVAL_MS = 2_000;

export interface ReadingLog {
  /** Records that speech was recognised, and which tokens it turned correct. */
  recordSpeech: (correctTokenIndexes: readonly number[]) => void;
  /** Stops the checkpoints. Returns null if no token is correct. */
  closeLog: (endDate: Date) => SessionCheckpoint | null;
}

/** Keeps a reading's times, and stores checkpoints from which a crash can be recovered. */
export function createReadingLog(
  { database, services }: AppContext,
  header: SessionHeader,
): ReadingLog {
  const matchTimes = new Map<number, number>();
  let firstWordAt: number | undefined;
  let checkpointTimer: ReturnType<typeof setTimeout> | undefined;

  function createCheckpoint(endDate: Date): SessionCheckpoint {
    const endedAt = endDate.getTime();
    const durationSec = getDurationSec(firstWordAt ?? endedAt, endedAt);
    return { ...header, matchTimes, endedAt, localDate: toLocalDate(endDate), durationSec };
  }

  function storeCheckpoint(): void {
    checkpointTimer = undefined;
    // A failed checkpoint must not interrupt the reader. Stop reports a disk that is still full.
    saveCheckpoint(database, createCheckpoint(services.clock.getNow())).catch(() => undefined);
  }

  return {
    recordSpeech: (correctTokenIndexes) => {
      const now = services.clock.getNow().getTime();
      firstWordAt ??= now;
      if (correctTokenIndexes.length === 0) return;
      checkpointTimer ??= setTimeout(
        storeCheckpoint,
        matchTimes.size === 0 ? 0 : CHECKPOINT_INTERVAL_MS,
      );
      for (const tokenIndex of correctTokenIndexes)
        matchTimes.set(tokenIndex, now - header.startedAt);
    },
    closeLog: (endDate) => {
      clearTimeout(checkpointTimer);
      return matchTimes.size > 0 ? createCheckpoint(endDate) : null;
    },
  };
}
