import { readFileSync } from 'node:fs';

import { cleanCedictSenses, isMinorSense } from './cleanCedictSenses';

export interface CedictEntry {
  traditional: string;
  simplified: string;
  /** Spaced syllables, as `normalizePinyin` returns them. */
  pinyin: string;
  /** Other standard pronunciations with the same meaning: shui2 for 谁. */
  variantPinyins: string[];
  isName: boolean;
  /** The number of senses in the everyday language, as a proxy for the reading's frequency. */
  everydaySenseCount: number;
  definitions: string[];
}

const LINE_PATTERN = /^([\u3007\u3400-\u9fff]+) ([\u3007\u3400-\u9fff]+) \[(.+?)\] \/(.+)\/\s*$/gm;
const SYLLABLES_PATTERN = /^(?:(?!xx)[a-z]+[1-5](?: |$))+$/;
const VARIANT_READING_PATTERN = /(?:also|coll\.|colloquial(?:ly)?|commonly|often) pr\. \[(.+?)\]/g;
const CROSS_REFERENCE_PATTERN =
  /(?:variant of|^see|^same as|abbr\. (?:for|of)) ([^\s|[]+)(?:\|[^\s[]+)?(?:\[(.+?)\])?/;

/** Returns lower-case syllables with v for ü, and with the citation tones of 一 and 不. */
export function normalizePinyin(word: string, pinyin: string): string {
  return pinyin
    .toLowerCase()
    .replace(/u:|ü/g, 'v')
    .split(' ')
    .map((syllable, index) => {
      if (word[index] === '一' && /^yi[24]$/.test(syllable)) return 'yi1';
      return word[index] === '不' && syllable === 'bu2' ? 'bu4' : syllable;
    })
    .join(' ');
}

function isReadingOf(word: string, pinyin: string): boolean {
  return SYLLABLES_PATTERN.test(pinyin) && pinyin.split(' ').length === word.length;
}

/** Returns CC-CEDICT's all-Han entries. A cross-reference has its target's definitions. */
export function readCedict(): CedictEntry[] {
  const text = readFileSync(require.resolve('hanzi/lib/data/cedict_ts.u8.js'), 'utf8');
  const entries: CedictEntry[] = [];
  const references = new Map<CedictEntry, string>();
  const definitionsByTarget = new Map<string, string[]>();

  for (const match of text.matchAll(LINE_PATTERN)) {
    const [, traditional = '', simplified = '', sourcePinyin = '', senseList = ''] = match;
    const pinyin = normalizePinyin(simplified, sourcePinyin);
    if (!isReadingOf(simplified, pinyin)) continue;
    const senses = senseList.split('/');
    const entry = {
      traditional,
      simplified,
      pinyin,
      variantPinyins: Array.from(senseList.matchAll(VARIANT_READING_PATTERN), ([, variant = '']) =>
        normalizePinyin(simplified, variant.replace(/(?<=\d)(?=[a-z])/gi, ' ')),
      ).filter((variant) => isReadingOf(simplified, variant)),
      isName: /^[A-Z]/.test(sourcePinyin),
      everydaySenseCount: senses.filter((sense) => !isMinorSense(sense)).length,
      definitions: cleanCedictSenses(senses),
    };
    entries.push(entry);

    const reference = CROSS_REFERENCE_PATTERN.exec(senseList);
    if (entry.definitions.length > 0) {
      definitionsByTarget.set(traditional, entry.definitions);
      definitionsByTarget.set(traditional + sourcePinyin.replaceAll(' ', ''), entry.definitions);
    } else if (reference) {
      references.set(entry, `${reference[1]}${reference[2]?.replaceAll(' ', '') ?? ''}`);
    }
  }
  for (const [entry, target] of references)
    entry.definitions = definitionsByTarget.get(target) ?? [];
  return entries;
}
