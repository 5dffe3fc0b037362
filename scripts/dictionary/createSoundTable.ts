import { createPackedMap, type PackedMap } from '../../app/domain/dictionary/packedMap';

/** Returns a map from each word of `transcriptions` to its distinct, space-separated sound keys. */
export function createSoundTable(
  transcriptions: ReadonlyMap<string, readonly string[]>,
  getSoundKey: (ipa: string) => string,
): PackedMap {
  const soundKeys = new Map<string, string>();
  for (const [word, ipas] of transcriptions) {
    soundKeys.set(word, [...new Set(ipas.map(getSoundKey))].join(' '));
  }
  return createPackedMap(soundKeys);
}
