const BATCH_SIZE = 50;
const CLAUSE_SEPARATOR = ' | ';

/**
 * Returns eSpeak NG's IPA symbols for each of `words`. A stressed vowel starts with its stress
 * mark, and a switch of language is a symbol such as "(en)".
 */
export async function transcribeWords(
  words: readonly string[],
  voiceName: string,
): Promise<Map<string, string[]>> {
  const { default: createEspeakModule } = await import('@echogarden/espeak-ng-emscripten');
  const espeak = await createEspeakModule();
  const worker = new espeak.eSpeakNGWorker();
  worker.set_voice(voiceName);

  function transcribeText(text: string): string {
    const { ptr: pointer } = worker.convert_to_phonemes(text, true);
    return Buffer.from(
      espeak.HEAPU8.subarray(pointer, espeak.HEAPU8.indexOf(0, pointer)),
    ).toString();
  }

  const transcriptions = new Map<string, string[]>();
  for (let batchStart = 0; batchStart < words.length; batchStart += BATCH_SIZE) {
    const batch = words.slice(batchStart, batchStart + BATCH_SIZE);
    // One call per batch is faster. Each word is a clause, so that it has no liaison or weak form.
    const clauses = transcribeText(batch.join(', ')).split(CLAUSE_SEPARATOR);
    batch.forEach((word, index) => {
      const clause = clauses.length === batch.length ? clauses[index] : undefined;
      transcriptions.set(word, (clause ?? transcribeText(word)).match(/[^_\s|-]+/g) ?? []);
    });
  }
  return transcriptions;
}
