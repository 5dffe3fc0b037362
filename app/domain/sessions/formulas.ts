/** Returns a percentage with one decimal. */
export function getAccuracy(correctWords: number, totalWords: number): number {
  return Math.round((correctWords * 1000) / totalWords) / 10;
}

export function getWordsPerMinute(correctWords: number, durationSec: number): number {
  return correctWords / (durationSec / 60);
}

/** Returns the whole seconds between two epoch times, and at least 1. */
export function getDurationSec(firstWordAt: number, endedAt: number): number {
  return Math.max(1, Math.floor((endedAt - firstWordAt) / 1000));
}
