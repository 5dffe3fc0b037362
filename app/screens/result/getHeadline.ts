export interface HeadlineFacts {
  accuracy: number;
  /** The best earlier accuracy on the same text, if it has been read before. */
  bestAccuracy: number | null;
  missedCount: number;
  unreachedCount: number;
}

export function isBestScore({
  accuracy,
  bestAccuracy,
}: Pick<HeadlineFacts, 'accuracy' | 'bestAccuracy'>): boolean {
  return bestAccuracy !== null && accuracy > bestAccuracy;
}

/** Accuracy is not enough: one miss in 2,000 words rounds to 100.0%. */
export function isPerfect({ missedCount, unreachedCount }: HeadlineFacts): boolean {
  return missedCount + unreachedCount === 0;
}

/** Returns a sentence that is both encouraging and true of the score. */
export function getHeadline(facts: HeadlineFacts): string {
  const { accuracy, missedCount, unreachedCount } = facts;
  if (isBestScore(facts)) return 'Your best yet!';
  if (isPerfect(facts)) return 'Every word right!';
  if (accuracy >= 90) return 'Nearly every word!';
  if (missedCount === 0 && unreachedCount > 0) return 'No mistakes so far!';
  if (accuracy >= 70) return 'Most words right!';
  if (accuracy > 50) return 'More than half. Keep going!';
  return 'Good start!';
}
