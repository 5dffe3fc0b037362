import { groupValues } from '../../../app/domain/utils/groupValues';
import { convertArpabet } from './englishIpa';

/** Returns the US IPA of every CMUdict word, with its alternative pronunciations. */
export async function readCmuDictionary(): Promise<Map<string, string[]>> {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  return groupValues(
    Object.entries(dictionary).map(([key, arpabet]) => [
      key.replace(/\(\d+\)$/, ''),
      convertArpabet(arpabet.replace(/\s*#.*/, '')),
    ]),
  );
}
