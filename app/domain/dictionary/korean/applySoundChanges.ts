import { decomposeSyllable, type Syllable } from './hangul';

type JamoMap = Partial<Record<string, string>>;
type Boundary = [coda: string, onset: string];

/** `pairs` holds space-separated groups of a key jamo followed by its value. */
function createJamoMap(pairs: string): JamoMap {
  return Object.fromEntries(pairs.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]));
}

const CLUSTERS = createJamoMap(
  'ㄳㄱㅆ ㄵㄴㅈ ㄶㄴㅎ ㄺㄹㄱ ㄻㄹㅁ ㄼㄹㅂ ㄽㄹㅆ ㄾㄹㅌ ㄿㄹㅍ ㅀㄹㅎ ㅄㅂㅆ',
);
const NEUTRAL_CODAS = createJamoMap(
  'ㄲㄱ ㅋㄱ ㄳㄱ ㄺㄱ ㅅㄷ ㅆㄷ ㅈㄷ ㅊㄷ ㅌㄷ ㅎㄷ ㅍㅂ ㅄㅂ ㄿㅂ ㄵㄴ ㄶㄴ ㄻㅁ ㄼㄹ ㄽㄹ ㄾㄹ ㅀㄹ',
);
const ASPIRATED = createJamoMap('ㄱㅋ ㄷㅌ ㅂㅍ ㅈㅊ');
const TENSE = createJamoMap('ㄱㄲ ㄷㄸ ㅂㅃ ㅅㅆ ㅈㅉ');
const NASAL = createJamoMap('ㄱㅇ ㄷㄴ ㅂㅁ');
const PALATAL = createJamoMap('ㄷㅈ ㅌㅊ');
/** Clusters that end verb stems, and make the next consonant tense: 앉다, 젊다, 넓다. */
const TENSING_CLUSTERS = new Set('ㄵㄻㄼㄾ');

function neutralizeCoda(coda: string): string {
  return NEUTRAL_CODAS[coda] ?? coda;
}

/** Returns the part of `coda` that stays in its syllable, and the consonant that can leave it. */
function splitCoda(coda: string): Boundary {
  const cluster = CLUSTERS[coda];
  return cluster ? [cluster.charAt(0), cluster.charAt(1)] : ['', coda];
}

/** A coda moves to a following vowel, where ㅎ is silent: 책이, 좋아, 싫어. */
function linkCoda(coda: string): Boundary {
  if (coda === 'ㅇ') return [coda, 'ㅇ'];
  const [remainder, consonant] = splitCoda(coda);
  return consonant === 'ㅎ' ? ['', remainder || 'ㅇ'] : [remainder, consonant];
}

/** ㅎ merges with an adjacent plain consonant: 놓고, 입학. Returns null if nothing merges. */
function mergeAspirate(coda: string, onset: string): Boundary | null {
  const [remainder, consonant] = splitCoda(coda);
  if (consonant === 'ㅎ') {
    const mergedOnset = ASPIRATED[onset] ?? TENSE[onset];
    return mergedOnset ? [remainder, mergedOnset] : null;
  }
  if (onset !== 'ㅎ') return null;
  const aspirate = ASPIRATED[consonant];
  if (aspirate) return [remainder, aspirate];
  const neutralAspirate = ASPIRATED[neutralizeCoda(coda)];
  return neutralAspirate ? ['', neutralAspirate] : null;
}

function assimilateConsonants(writtenCoda: string, onset: string): Boundary {
  if (writtenCoda === 'ㄺ' && onset === 'ㄱ') return ['ㄹ', 'ㄲ'];
  const coda = neutralizeCoda(writtenCoda);
  if (coda + onset === 'ㄴㄹ' || coda + onset === 'ㄹㄴ') return ['ㄹ', 'ㄹ'];
  if (onset === 'ㄹ' && coda !== 'ㄹ') return [NASAL[coda] ?? coda, 'ㄴ'];
  if (onset === 'ㄴ' || onset === 'ㅁ') return [NASAL[coda] ?? coda, onset];
  const isTensing = coda in NASAL || TENSING_CLUSTERS.has(writtenCoda);
  return [coda, isTensing ? (TENSE[onset] ?? onset) : onset];
}

function resolveBoundary(coda: string, next: Syllable): Boundary {
  const [newCoda, onset] =
    next.onset === 'ㅇ'
      ? linkCoda(coda)
      : (mergeAspirate(coda, next.onset) ?? assimilateConsonants(coda, next.onset));
  // 같이 and 닫혀 have palatal consonants.
  const isPalatal = 'ㅇㅎ'.includes(next.onset) && 'ㅣㅕ'.includes(next.vowel);
  return [newCoda, isPalatal ? (PALATAL[onset] ?? onset) : onset];
}

/** 희 is pronounced 히, and 져 is pronounced 저. */
function simplifyVowel({ onset, vowel }: Syllable): string {
  if (vowel === 'ㅢ' && onset !== 'ㅇ') return 'ㅣ';
  return vowel === 'ㅕ' && 'ㅈㅉㅊ'.includes(onset) ? 'ㅓ' : vowel;
}

/** Returns the syllables of a Hangul `word` after the regular rules of standard pronunciation. */
export function applySoundChanges(word: string): Syllable[] {
  const syllables = [...word].map(decomposeSyllable);
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    syllable.vowel = simplifyVowel(syllable);
    if (!next) syllable.coda = neutralizeCoda(syllable.coda);
    else if (syllable.coda !== '')
      [syllable.coda, next.onset] = resolveBoundary(syllable.coda, next);
  });
  return syllables;
}
