import { applyToneSandhi } from '../../dictionary/chinese/applyToneSandhi';
import { CHINESE_NUMBERS } from '../numbers/chineseNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { CoveringWord, LanguageRules, Sound, SoundLookup, TokenContext } from './types';

const SYLLABLE_PATTERN = /\D+\d/g;
/** The 儿 of 一点儿 is no syllable, and recognisers often omit it. In 这儿, 那儿 and 哪儿 it has a meaning. */
const ERHUA_KEY_PATTERN = /^(?!(?:zhe4|na[34])r5).*\dr5$/;

const expandAbbreviation = createExpansionTable({
  km: '公里|千米',
  m: '米',
  cm: '厘米',
  mm: '毫米',
  kg: '公斤|千克',
  g: '克',
  ml: '毫升',
  mg: '毫克',
  km2: '平方公里|平方千米',
  m2: '平方米',
  mph: '英里每小时',
  ghz: '吉赫|吉赫兹|千兆赫',
  mhz: '兆赫|兆赫兹',
  〇: '零',
});

/** Adds the tone that is pronounced before `nextSyllable`: 你好 is ní hǎo, and 一样 is yí yàng. */
function addToneSandhi(
  { before, text, after }: TokenContext,
  syllable: string,
  nextSyllable: string | undefined,
): string[] {
  if (syllable.endsWith('3') && nextSyllable?.endsWith('3')) {
    return [syllable, syllable.replace('3', '2')];
  }
  const spoken = applyToneSandhi(before + text + after, before.length, syllable, nextSyllable);
  return spoken === syllable ? [syllable] : [syllable, spoken];
}

function getSoundsWithoutWord(context: TokenContext, lookUpSound: SoundLookup): Sound[] {
  const nextSyllable = lookUpSound(context.after.charAt(0))[0];
  return lookUpSound(context.text)
    .flatMap((syllable) => addToneSandhi(context, syllable, nextSyllable))
    .map((key) => ({ key, extraLength: 0 }));
}

/** Selects a character's reading by its word: 行 is hang2 in 银行, and xing2 in 行走. */
function getSoundsInWord(
  context: TokenContext,
  word: CoveringWord,
  lookUpSound: SoundLookup,
): Sound[] {
  const wordKeys = lookUpSound(word.text);
  const keys = wordKeys.flatMap((wordKey) => {
    const [syllable, nextSyllable = lookUpSound(context.after.charAt(0))[0]] =
      wordKey.match(SYLLABLE_PATTERN)?.slice(word.offset) ?? [];
    if (!syllable) return [];
    if (!syllable.endsWith('5')) return addToneSandhi(context, syllable, nextSyllable);
    // Alone, a neutral-tone character is listed with its full tone: the second 妈 of 妈妈.
    const fullTones = lookUpSound(context.text).filter(
      (key) => key.slice(0, -1) === syllable.slice(0, -1),
    );
    return [syllable, ...fullTones];
  });
  const isBeforeErhua =
    word.offset === word.text.length - 2 && ERHUA_KEY_PATTERN.test(wordKeys[0] ?? '');
  const extraLengths = isBeforeErhua ? [0, 1] : [0];
  return keys.flatMap((key) => extraLengths.map((extraLength) => ({ key, extraLength })));
}

export const CHINESE_RULES: LanguageRules = {
  jumpWeight: 4,
  numbers: CHINESE_NUMBERS,
  getSpellingKey: (word) => word,
  expandWord: ({ text }) => expandAbbreviation(text),
  contextRules: [
    // 他/她 and 他（她） are read as a single tā.
    { text: /[他她它]/, after: /^[/(][他她它]/, templates: ['#'] },
    { after: /^\/h\b/, templates: ['#每小时'] },
    { text: /[里米]/, after: /^\/(小?[时時]|秒)/, templates: ['#每$1'] },
    { after: /^ ?& ?/, templates: ['#和'] },
  ],
  getSoundsWithoutWord,
  getSoundsInWord,
};
