export interface Elision {
  /** The full forms of the elided word. */
  fullForms: string[];
  /** The elided word's IPA, and its sound key. */
  ipa: string;
  soundKey: string;
  /** The text after the apostrophe. */
  host: string;
}

const ELIDED_WORDS = new Map<string, [fullForms: string[], ipa: string, soundKey?: string]>([
  ['l', [['le', 'la'], 'l']],
  ['d', [['de'], 'd']],
  ['j', [['je'], 'ʒ']],
  ['m', [['me'], 'm']],
  ['t', [['te'], 't']],
  ['s', [['se'], 's']],
  ['n', [['ne'], 'n']],
  ['c', [['ce'], 's']],
  ['ç', [['ça'], 's']],
  ['qu', [['que'], 'k']],
  ['jusqu', [['jusque'], 'ʒysk']],
  ['lorsqu', [['lorsque'], 'lɔʁsk', 'loʁsk']],
  ['puisqu', [['puisque'], 'pɥisk', 'pyisk']],
  ['quoiqu', [['quoique'], 'kwak', 'kuak']],
  ['quelqu', [['quelque'], 'kɛlk', 'kelk']],
]);

/** Splits "l'ours" at its first apostrophe. Returns null if `key` starts with no elided word. */
export function splitElision(key: string): Elision | null {
  const apostropheIndex = key.indexOf("'");
  const elidedWord = apostropheIndex > 0 && ELIDED_WORDS.get(key.slice(0, apostropheIndex));
  if (!elidedWord) return null;
  const [fullForms, ipa, soundKey = ipa] = elidedWord;
  const host = key.slice(apostropheIndex + 1);
  const isConditional = key.startsWith("s'") && /^ils?$/.test(host);
  return { fullForms: isConditional ? ['si'] : fullForms, ipa, soundKey, host };
}
