/** Bounds the work for a token with many parts, such as a serial number. */
const MAX_PHRASE_COUNT = 48;

/** Returns the phrases that take one alternative from each argument, in order. */
export function combinePhrases(...parts: (readonly string[])[]): string[] {
  return parts.reduce<string[]>(
    (phrases, alternatives) =>
      phrases
        .flatMap((phrase) => alternatives.map((words) => `${phrase} ${words}`.trim()))
        .slice(0, MAX_PHRASE_COUNT),
    [''],
  );
}
