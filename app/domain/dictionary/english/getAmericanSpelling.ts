import { applyReplacements, type Replacement } from '../applyReplacements';

/** Stems are listed where a bare suffix rule would merge different words: four and for. */
const REPLACEMENTS: readonly Replacement[] = [
  [
    /(arb|arm|behavi|cand|clam|col|endeav|fav|flav|harb|hon|hum|lab|neighb|od|parl|rig|rum|sav|savi|splend|tum|val|vap|vig)our/,
    '$1or',
  ],
  [/(calib|cent|fib|lit|lust|meag|met|sab|somb|spect|theat)re(s?)$/, '$1er$2'],
  [/^centred$/, 'centered'],
  [/^(.{3,}[^aeiouvw][iy])s(e|es|ed|er|ers|ing|ation|ations)$/, '$1z$2'],
  [
    /(cancel|channel|counsel|dial|duel|equal|fuel|jewel|label|level|marvel|model|pedal|quarrel|shovel|signal|snorkel|total|travel|tunnel|wool)l(?=[eio])/,
    '$1',
  ],
  [/(defen|licen|offen|preten)ce/, '$1se'],
  [/(anal|catal|dial)ogue(s?)$/, '$1og$2'],
  [/(an|arch|encyclop|h|leuk|medi|p|pal)ae(?=[dmosv])/, '$1e'],
  [/^(enrol|fulfil)l(?=ment|s?$)/, '$1'],
  [/^(skil|wil)lful/, '$1ful'],
  [/^(m|sm)ould/, '$1old'],
  [/^practis/, 'practic'],
  [/^grey/, 'gray'],
  [/^plough/, 'plow'],
  [/^sceptic/, 'skeptic'],
  [/^pyjama/, 'pajama'],
  [/^moustache/, 'mustache'],
  [/^doughnut/, 'donut'],
  [/^programme(s?)$/, 'program$1'],
  [/^tyre(s?)$/, 'tire$1'],
  [/^cheque(s?)$/, 'check$1'],
  [/^kerb(s?)$/, 'curb$1'],
  [/^cos(y|ier|iest)$/, 'coz$1'],
  [/^storey$/, 'story'],
  [/^jewelery$/, 'jewelry'],
  [/^ageing$/, 'aging'],
  [/^judgement/, 'judgment'],
];
const ANY_REPLACEMENT_PATTERN = new RegExp(REPLACEMENTS.map(([{ source }]) => source).join('|'));

/** Returns a key that the British and American spellings of `word` share. */
export function getAmericanSpelling(word: string): string {
  return ANY_REPLACEMENT_PATTERN.test(word) ? applyReplacements(word, REPLACEMENTS) : word;
}
