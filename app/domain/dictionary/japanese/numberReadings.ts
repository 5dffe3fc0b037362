import { parsePairs } from '../parsePairs';

const NUMERAL_READINGS = parsePairs(
  '〇:ぜろ 零:れい 一:いち 二:に 三:さん 四:よん 五:ご 六:ろく 七:なな 八:はち 九:きゅう 十:じゅう ' +
    '百:ひゃく 千:せん 万:まん 億:おく 兆:ちょう 何:なん 数:すう 幾:いく',
);
const NUMERAL_PATTERN = new RegExp(`^[${[...NUMERAL_READINGS.keys()].join('')}]+`);
const KANJI_DIGITS = '〇一二三四五六七八九';
const MULTIPLIERS = '百千万億兆';
/** Native Japanese numbers. They apply only to the whole number: 一人, but not 十一人. */
const NATIVE_READINGS = parsePairs(
  '一人:ひとり 二人:ふたり 一つ:ひとつ 二つ:ふたつ 三つ:みっつ 四つ:よっつ 五つ:いつつ 六つ:むっつ ' +
    '七つ:ななつ 八つ:やっつ 九つ:ここのつ 二日:ふつか 三日:みっか 四日:よっか 五日:いつか ' +
    '六日:むいか 七日:なのか 八日:ようか 九日:ここのか 十日:とおか 二十日:はつか ' +
    '十四日:じゅうよっか 二十四日:にじゅうよっか 二十歳:はたち 二十才:はたち',
);
/** Counters that take ひと and ふた for one and two. */
const NATIVE_COUNTER_PATTERN = /^(?:[晩粒口皿箱袋組束房株桁]|通り|切れ|回り)$/;
const NATIVE_NUMERALS = parsePairs('一:ひと 二:ふた');
/** The reading of a number's last numeral before particular counters. */
const IRREGULAR_NUMERALS: readonly [RegExp, string][] = [
  [/^四[人時年円]/, 'よ'],
  [/^四月/, 'し'],
  [/^七[月時日]/, 'しち'],
  [/^九[月時日]/, 'く'],
];
/** These counters have other readings, but after a number these are far commoner. */
const COUNTER_READINGS = parsePairs(
  '分:ふん 月:がつ 日:にち 人:にん 時:じ 年:ねん 羽:わ 本:ほん 歩:ほ',
);
const VOICED_AFTER_N_PATTERN = /^[三千万何][本匹杯百千軒]|^三階/;
const DAKUTEN = '\u3099';
const HANDAKUTEN = '\u309a';

type ReadingPair = [numberReading: string, counterReading: string];

function addSoundMark(reading: string, mark: string): string {
  return (reading.charAt(0) + mark).normalize('NFC') + reading.slice(1);
}

/** `junction` is the last numeral followed by the counter's spelling. */
function joinReadings(junction: string, numeral: string, counter: string): ReadingPair {
  const irregularNumeral = IRREGULAR_NUMERALS.find(([pattern]) => pattern.test(junction));
  if (irregularNumeral) return [irregularNumeral[1], counter];
  if (VOICED_AFTER_N_PATTERN.test(junction)) return [numeral, addSoundMark(counter, DAKUTEN)];

  const startsWithH = /^[はひふへほ]/.test(counter);
  const plosiveCounter = startsWithH ? addSoundMark(counter, HANDAKUTEN) : counter;
  const isGeminated =
    (/^[一八十]/.test(junction) &&
      /^[かきくけこさしすせそたちつてとぱぴぷぺぽ]/.test(plosiveCounter)) ||
    (/^[六百]/.test(junction) && /^[かきくけこぱぴぷぺぽ]/.test(plosiveCounter));
  if (isGeminated) return [`${numeral.slice(0, -1)}っ`, plosiveCounter];
  const isPlosiveAfterN = /^[三四千万何][分歩泊発品]/.test(junction);
  return [numeral, isPlosiveAfterN ? plosiveCounter : counter];
}

/** Returns the kanji numerals that `text` starts with, or an empty string. */
export function findLeadingNumber(text: string): string {
  return NUMERAL_PATTERN.exec(text)?.[0] ?? '';
}

/** Returns the reading of kanji numerals, with their sound changes: 六百 is ろっぴゃく. */
export function getNumberReading(number: string): string {
  const readings = [...number].map((numeral) => NUMERAL_READINGS.get(numeral) ?? '');
  for (let index = 1; index < number.length; index += 1) {
    const junction = number.slice(index - 1, index + 1);
    if (MULTIPLIERS.indexOf(junction.charAt(1)) <= MULTIPLIERS.indexOf(junction.charAt(0)))
      continue;
    const [numeral = '', multiplier = ''] = readings.slice(index - 1);
    readings.splice(index - 1, 2, ...joinReadings(junction, numeral, multiplier));
  }
  return readings.join('');
}

/** Returns the reading of `number` with `counter` if it is a native one, such as ひとり. */
export function findNativeReading(number: string, counter: string, reading: string): string | null {
  const nativeNumeral = NATIVE_NUMERALS.get(number);
  if (nativeNumeral && NATIVE_COUNTER_PATTERN.test(counter)) return nativeNumeral + reading;

  const nativeReading = NATIVE_READINGS.get(number + counter.charAt(0));
  const tail = /^(?:日間|日目|人目|人組|つ目)$/.test(counter)
    ? reading.replace(/^(?:にち|にん|つ)/, '')
    : '';
  return nativeReading && (counter.length === 1 || tail) ? nativeReading + tail : null;
}

/**
 * Returns the readings of `number` and `counter` when spoken together: いっ and ぴき for 一匹. A
 * native reading is indivisible, so all of it is the number's.
 */
export function getCountedNumberReadings(
  number: string,
  counter: string,
  reading: string,
): ReadingPair {
  const nativeReading = findNativeReading(number, counter, reading);
  if (nativeReading) return [nativeReading, ''];

  const numberReading = getNumberReading(number);
  const lastNumeral = number.slice(-1);
  const lastReading = NUMERAL_READINGS.get(lastNumeral) ?? '';
  const [joinedNumeral, joinedCounter] = joinReadings(
    lastNumeral + counter,
    numberReading.slice(-lastReading.length),
    COUNTER_READINGS.get(counter) ?? reading,
  );
  return [numberReading.slice(0, -lastReading.length) + joinedNumeral, joinedCounter];
}

/** Returns kanji numerals that affect a counter as `digits` do: only the last two must be exact. */
export function convertDigitsToKanji(digits: string): string {
  // The digits after a separator end a longer number: 1.5日 and 1,002人 have no native reading.
  const value = Number(digits.normalize('NFKC').replace(/^.*[.,]/, '1000'));
  if (value === 0) return '零';
  const tensDigit = Math.floor(value / 10) % 10;
  const multiplier = value % 1000 === 0 ? '千' : '百';
  return [
    value >= 100 ? multiplier : '',
    tensDigit > 1 ? KANJI_DIGITS[tensDigit] : '',
    tensDigit > 0 ? '十' : '',
    value % 10 > 0 ? KANJI_DIGITS[value % 10] : '',
  ].join('');
}
