import {
  JAPANESE_ENTRIES,
  JAPANESE_LEXICON_ASSET,
} from '../../../app/domain/dictionary/japanese/japaneseAssets';
import { createShards } from '../createShards';
import { readGlossary } from '../readGlossary';
import type { AssetContents } from '../writeAssets';
import { buildJapaneseLexicon } from './buildJapaneseLexicon';
import { buildJapaneseRecords } from './buildJapaneseRecords';
import { readIpadic } from './readIpadic';
import { readJmdict } from './readJmdict';

export function buildJapaneseAssets(): AssetContents {
  const glossary = readGlossary('ja');
  const ipadic = readIpadic();
  const jmdict = readJmdict();
  return {
    [JAPANESE_LEXICON_ASSET]: buildJapaneseLexicon(ipadic, glossary, jmdict),
    ...createShards(JAPANESE_ENTRIES, buildJapaneseRecords(ipadic, glossary, jmdict)),
  };
}
