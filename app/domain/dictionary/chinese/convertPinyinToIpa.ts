import { parsePairs } from '../parsePairs';

const INITIALS = parsePairs(
  'b:p p:pʰ d:t t:tʰ g:k k:kʰ h:x j:tɕ q:tɕʰ x:ɕ zh:ʈʂ ch:ʈʂʰ sh:ʂ r:ʐ z:ts c:tsʰ',
);
const FINALS = parsePairs(
  'e:ɤ ao:au en:ən ang:aŋ eng:əŋ ong:ʊŋ er:aɚ ia:ja ie:jɛ iao:jau iu:jou iou:jou ian:jɛn io:jo ' +
    'iang:jaŋ ing:iŋ iong:jʊŋ ua:wa uo:wo uai:wai ui:wei uei:wei uan:wan un:wən uen:wən ' +
    'uang:waŋ ueng:wəŋ v:y ve:ɥɛ van:ɥɛn vn:yn ng:ŋ r:ɚ',
);
const TONE_LETTERS = parsePairs('1:˥ 2:˧˥ 3:˨˩˦ 4:˥˩');
const INITIAL_PATTERN = /^(?:[zcs]h|[^aeiouv])(?=[aeiouv])/;

/** Undoes pinyin's spelling conventions, so that each final has one spelling. */
function normalizeFinal(letters: string): string {
  return letters
    .replace(/^yu/, 'v')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([jqx])u/, '$1v')
    .replace(/^([bpmf])o$/, '$1uo');
}

function convertSyllable(syllable: string): string {
  const letters = normalizeFinal(syllable.slice(0, -1));
  const initial = INITIAL_PATTERN.exec(letters)?.[0] ?? '';
  const final = letters.slice(initial.length);
  const tone = TONE_LETTERS.get(syllable.slice(-1)) ?? '';
  let finalIpa = FINALS.get(final) ?? final;
  if (final === 'i' && /^[zcsr]/.test(initial)) finalIpa = 'ɨ';
  if (final === 'e' && tone === '') finalIpa = 'ə';
  return (INITIALS.get(initial) ?? initial) + finalIpa + tone;
}

/** Returns spaced IPA syllables with tone letters, from pinyin syllables with tone digits. */
export function convertPinyinToIpa(syllables: readonly string[]): string {
  return syllables.map(convertSyllable).join(' ');
}
