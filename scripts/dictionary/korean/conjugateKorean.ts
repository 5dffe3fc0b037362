import {
  composeSyllable,
  decomposeSyllable,
  type Syllable,
} from '../../../app/domain/dictionary/korean/hangul';
import type { StemKind } from '../../../app/domain/dictionary/korean/koreanTables';

const REGULAR_B_PATTERN = /[입잡씹좁뽑접업집꼽줍]$/;
const IRREGULAR_B_PATTERN = /^줍$/;
const IRREGULAR_D_PATTERN = /(?:듣|걷|묻|싣|깨닫|붇|일컫)$/;
const IRREGULAR_S_PATTERN = /[짓낫잇붓젓긋]$/;
const IRREGULAR_H_PATTERN = /[렇랗떻맣얗갛옇멓겋]$/;
const REGULAR_REU_PATTERN = /(?:따르|치르|들르|다다르)$/;
/** Stems that belong to both a regular and an irregular verb: 묻다 is "bury" and "ask". */
const AMBIGUOUS_STEM_PATTERN = /^[묻걷굽]$/;
const CONTRACTING_PRONOUN_PATTERN = /^(?:뭐|누구|어디|언제|우리|저희|너희|[여거저]기|[이그저]거)$/;

const CONTRACTED_VOWELS: Partial<Record<string, string>> = {
  ㅗ: 'ㅘ',
  ㅜ: 'ㅝ',
  ㅣ: 'ㅕ',
  ㅚ: 'ㅙ',
};
const IRREGULAR_INFINITIVES: Partial<Record<string, string[]>> = {
  푸: ['퍼'],
  푸르: ['푸르러'],
  이르: ['일러', '이르러'],
  돕: ['도와'],
  곱: ['고와'],
  그러: ['그래'],
  이러: ['이래'],
  저러: ['저래'],
  어쩌: ['어째'],
  말: ['말아', '마'],
  놓: ['놓아', '놔'],
  아니: ['아니어', '아니에', '아니라', '아니야', '아녀'],
};

function getLastSyllable(stem: string): Syllable {
  return decomposeSyllable(stem.slice(-1));
}

function changeLastSyllable(stem: string, change: Partial<Syllable>): string {
  return stem.slice(0, -1) + composeSyllable({ ...getLastSyllable(stem), ...change });
}

/** Vowel harmony: ㅏ follows a last vowel ㅏ, ㅑ or ㅗ, and ㅓ follows any other. */
function getHarmonicVowel(stem: string): string {
  return stem !== '' && 'ㅏㅑㅗ'.includes(getLastSyllable(stem).vowel) ? 'ㅏ' : 'ㅓ';
}

function appendHarmonicVowel(stem: string): string {
  return stem + composeSyllable({ onset: 'ㅇ', vowel: getHarmonicVowel(stem), coda: '' });
}

/** Returns the stem before 면: 먹으, 살, 들으, 도우, 그러. */
function getLinkingStem(stem: string): string {
  const { coda } = getLastSyllable(stem);
  const openStem = changeLastSyllable(stem, { coda: '' });
  if (coda === '' || coda === 'ㄹ') return stem;
  if (coda === 'ㅂ' && (IRREGULAR_B_PATTERN.test(stem) || !REGULAR_B_PATTERN.test(stem))) {
    return `${openStem}우`;
  }
  if (IRREGULAR_D_PATTERN.test(stem)) return `${changeLastSyllable(stem, { coda: 'ㄹ' })}으`;
  if (IRREGULAR_S_PATTERN.test(stem)) return `${openStem}으`;
  return IRREGULAR_H_PATTERN.test(stem) ? openStem : `${stem}으`;
}

function getOpenInfinitives(stem: string): string[] {
  const { vowel } = getLastSyllable(stem);
  const head = stem.slice(0, -1);
  if (stem.endsWith('하')) return [`${head}해`, `${stem}여`];
  if (stem.endsWith('르') && !REGULAR_REU_PATTERN.test(stem)) {
    return [
      changeLastSyllable(head, { coda: 'ㄹ' }) + (getHarmonicVowel(head) === 'ㅏ' ? '라' : '러'),
    ];
  }
  // In a compound such as 본뜨다, harmony ignores the first element.
  if (/[뜨쓰]$/.test(stem)) return [changeLastSyllable(stem, { vowel: 'ㅓ' })];
  if (vowel === 'ㅡ') return [changeLastSyllable(stem, { vowel: getHarmonicVowel(head) })];
  if ('ㅏㅓㅕ'.includes(vowel)) return [stem];
  if ('ㅐㅔ'.includes(vowel)) return [stem, appendHarmonicVowel(stem)];
  const contractedVowel = CONTRACTED_VOWELS[vowel];
  const contractions = contractedVowel
    ? [changeLastSyllable(stem, { vowel: contractedVowel })]
    : [];
  // Contraction is the rule after 오, 지 and 치, so 지어 is a form of 짓다.
  return /[오지치]$/.test(stem) ? contractions : [...contractions, appendHarmonicVowel(stem)];
}

function getInfinitives(stem: string, linkingStem: string): string[] {
  const irregularInfinitives = IRREGULAR_INFINITIVES[stem];
  if (irregularInfinitives) return irregularInfinitives;
  const { vowel, coda } = getLastSyllable(stem);
  if (coda === '') return getOpenInfinitives(stem);
  if (IRREGULAR_H_PATTERN.test(stem)) {
    return [changeLastSyllable(linkingStem, { vowel: vowel === 'ㅑ' ? 'ㅒ' : 'ㅐ' })];
  }
  if (linkingStem.endsWith('우')) return [`${linkingStem.slice(0, -1)}워`];
  return [appendHarmonicVowel(linkingStem.replace(/으$/, ''))];
}

function getStems(stem: string, linkingStem: string): [StemKind, string][] {
  const { coda } = getLastSyllable(stem);
  const isLiquid = coda === 'ㄹ';
  const addCoda = (newCoda: string): string => changeLastSyllable(linkingStem, { coda: newCoda });
  const stems: [StemKind, string][] = [
    ['plain', stem],
    ['reduced', isLiquid ? addCoda('') : stem],
    ['linking', linkingStem],
    ['honorific', addCoda('')],
    ['formal', addCoda('ㅂ')],
    ['adnominal', addCoda('ㄴ')],
    ['prospective', addCoda('ㄹ')],
    ['nominal', addCoda(isLiquid ? 'ㄻ' : 'ㅁ')],
  ];
  if (coda !== '' && !isLiquid) stems.push(['formal', `${stem}습`]);
  for (const infinitive of getInfinitives(stem, linkingStem)) {
    stems.push(
      ['infinitive', infinitive],
      ['past', changeLastSyllable(infinitive, { coda: 'ㅆ' })],
    );
  }
  return stems;
}

/** Some pronouns contract with a particle or the copula: 뭘, 누군지, 어딥니까. */
export function contractPronoun(headword: string): [StemKind, string][] {
  if (!CONTRACTING_PRONOUN_PATTERN.test(headword)) return [];
  return [
    ['adnominal', changeLastSyllable(headword, { coda: 'ㄴ' })],
    ['prospective', changeLastSyllable(headword, { coda: 'ㄹ' })],
    ['formal', changeLastSyllable(headword, { coda: 'ㅂ' })],
  ];
}

/** Returns every stem of a verb or adjective `headword`, which ends in 다. */
export function conjugateKorean(headword: string): [StemKind, string][] {
  const stem = headword.slice(0, -1);
  const stems = getStems(stem, getLinkingStem(stem));
  return AMBIGUOUS_STEM_PATTERN.test(stem) ? [...stems, ...getStems(stem, `${stem}으`)] : stems;
}
