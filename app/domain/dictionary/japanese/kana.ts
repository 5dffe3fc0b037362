const KATAKANA_OFFSET = 0x60;
const VOWEL_ROWS = {
  あ: 'あかがさざただなはばぱまやらわぁゃ',
  い: 'いきぎしじちぢにひびぴみりぃ',
  う: 'うくぐすずつづぬふぶぷむゆるゔぅゅ',
  え: 'えけげせぜてでねへべぺめれぇ',
  お: 'おこごそぞとどのほぼぽもよろをぉょ',
};
const IRREGULAR_KANA_PATTERN = /[ーぢづをゐゑゝゞ]/;
const HOMOPHONOUS_KANA: Record<string, string> = {
  ぢ: 'じ',
  づ: 'ず',
  を: 'お',
  ゐ: 'い',
  ゑ: 'え',
};
/** Standard spelling lengthens e with い and o with う: せんせい, がっこう. */
const LENGTHENING_KANA: Record<string, string> = {
  あ: 'あ',
  い: 'い',
  う: 'う',
  え: 'い',
  お: 'う',
};
const DOUBLED_VOWEL_PATTERN = new RegExp(`([${VOWEL_ROWS.え}])え|([${VOWEL_ROWS.お}])お`, 'g');

/** Returns whether a code unit is a kana that furigana are not printed above. ヶ in 一ヶ月 is not. */
export function isKanaCode(code: number): boolean {
  return code >= 0x3041 && code <= 0x30fe ? code !== 0x30f5 && code !== 0x30f6 : code >= 0xff66;
}

export function isKanaText(text: string): boolean {
  return /^[\u3041-\u3096ゝゞ\u30a1-\u30f4ーヽヾ]+$/.test(text);
}

export function convertToHiragana(text: string): string {
  return text.replace(/[\u30a1-\u30f6ヽヾ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

function normalizeKana(kana: string, previousKana: string): string {
  if (kana === 'ゝ') return previousKana;
  if (kana === 'ゞ') return `${previousKana}\u3099`.normalize('NFC');
  if (kana !== 'ー') return HOMOPHONOUS_KANA[kana] ?? kana;
  if (previousKana === '') return kana;
  const row = Object.entries(VOWEL_ROWS).find(([, members]) => members.includes(previousKana));
  return LENGTHENING_KANA[row?.[0] ?? ''] ?? '';
}

/** Returns hiragana with one spelling for each sound: ケーキ becomes けいき, つづく becomes つずく. */
export function createSoundKey(reading: string): string {
  const hiragana = convertToHiragana(reading);
  if (!IRREGULAR_KANA_PATTERN.test(hiragana)) return hiragana;
  let key = '';
  for (const kana of hiragana) key += normalizeKana(kana, key.slice(-1));
  return key;
}

/** Respells the long vowels of こおり and ねえさん as こうり and ねいさん. */
export function foldDoubledVowels(soundKey: string): string {
  return soundKey.replace(DOUBLED_VOWEL_PATTERN, (_, eKana?: string, oKana?: string) =>
    eKana ? `${eKana}い` : `${oKana}う`,
  );
}
