import { findWordAnnotations } from '../../domain/dictionary/findWordAnnotations';
import type { AssetReader } from '../../domain/dictionary/LanguageDictionary';
import { LANGUAGE_DICTIONARIES } from '../../domain/dictionary/languageDictionaries';
import { lookUpInteger, spellOutInteger } from '../../domain/dictionary/lookUpInteger';
import { normalizeSpelling } from '../../domain/dictionary/normalizeSpelling';
import { predictWordClass } from '../../domain/dictionary/predictWordClass';
import { findShardName, type ShardedTable } from '../../domain/dictionary/shardedTable';
import type { PronunciationTable, WordLookup } from '../../domain/dictionary/types';
import { type Accent, isCharacterLanguage, type Language } from '../../domain/text/language';
import { createPromiseCache } from './createPromiseCache';
import type { Dictionary } from './Dictionary';

type ReadAsset = (assetName: string) => Promise<string>;

// These limits keep the cached data under 25 MB of heap.
const MAX_CACHED_SHARDS = 16;
const MAX_CACHED_PRONUNCIATION_TABLES = 1;

function createAssetReader(readAsset: ReadAsset): AssetReader {
  const getShard = createPromiseCache<Record<string, unknown>>(MAX_CACHED_SHARDS);

  async function readJson<Content>(assetName: string): Promise<Content> {
    return JSON.parse(await readAsset(assetName)) as Content;
  }

  async function readRecord<Value>(
    table: ShardedTable<Value>,
    key: string,
  ): Promise<Value | undefined> {
    const shardName = findShardName(table, key);
    const shard = await getShard(shardName, () => readJson(shardName));
    // A word such as "constructor" must not resolve to an inherited property.
    return Object.hasOwn(shard, key) ? (shard[key] as Value) : undefined;
  }

  return { readJson, readRecord };
}

/** `readAsset` returns the text of a generated asset. It is not called until the first request. */
export function createDictionary(readAsset: ReadAsset): Dictionary {
  const assets = createAssetReader(readAsset);
  const getTable = createPromiseCache<PronunciationTable>(MAX_CACHED_PRONUNCIATION_TABLES);

  const loadPronunciations: Dictionary['loadPronunciations'] = (language) =>
    getTable(language, () => LANGUAGE_DICTIONARIES[language].loadPronunciations(assets));

  /** A number in words is rarely a Chinese or Japanese headword, so its reading is derived. */
  async function lookUpNumberWord(
    word: string,
    language: Language,
    accent: Accent,
  ): Promise<WordLookup> {
    const segments = isCharacterLanguage(language)
      ? (await loadPronunciations(language)).segmentWords(word)
      : [];
    const annotations = segments.flatMap((segment) => segment.annotations);
    return LANGUAGE_DICTIONARIES[language].lookUpWord(word, assets, {
      accent,
      annotations,
      wordClass: null,
    });
  }

  const lookUpWord: Dictionary['lookUpWord'] = async (printedWord, language, accent, context) => {
    const word = normalizeSpelling(printedWord);
    const phrase = spellOutInteger(word, language, accent);
    if (phrase) {
      return lookUpInteger(word, phrase, (part) => lookUpNumberWord(part, language, accent));
    }
    const annotations =
      context && isCharacterLanguage(language)
        ? findWordAnnotations(word, context, await loadPronunciations(language))
        : [];
    const wordClass = context ? predictWordClass(context, language) : null;
    return LANGUAGE_DICTIONARIES[language].lookUpWord(word, assets, {
      accent,
      annotations,
      wordClass,
      context,
    });
  };

  return { lookUpWord, loadPronunciations };
}
