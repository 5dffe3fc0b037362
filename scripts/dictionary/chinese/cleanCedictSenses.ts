import { selectSuitableSenses } from '../selectSuitableSenses';

const MAX_SENSE_COUNT = 3;
const MAX_SYNONYM_COUNT = 3;
const MAX_SENSE_LENGTH = 90;
const NOTE_PATTERN =
  /^(?:\([^)]*\) )*(?:CL:|(?:[\w-]+ ){0,2}(?:variant of|pr\.)|see |also written|same as|used in (?:\S+\[|(?:\w+ )?names)|abbr\. (?:for|of|to) \S+$|Kangxi radical)/i;
const MINOR_LABEL_PATTERN =
  /\((?:[^)]*[ ,])?(?:literary|old|archaic|classical|dialect|slang|Cantonese|Buddhism|TCM|neologism|poker|mahjong)\b[^)]*\)/;
const LABEL_PATTERN =
  /\((?:bound form|idiom|coll\.|fig\.|lit\.|loanword|literary|pronoun|adjective|verb|noun|adverb|Tw|PRC|onom\.)\)/g;
/** A parenthesis that cites Chinese characters, pinyin or a classifier. */
const CITATION_PATTERN = /\([^()]*(?:\p{Script=Han}|\[|CL:)[^()]*\)/gu;
const REFERENCE_PATTERN =
  /(?:,? ?(?:abbr\. (?:for|of|to)|also written|also called|same as) )?[^\s[(]*\p{Script=Han}[^\s[,;)]*(?:\[[^\]]*\])?|\[[^\]]*\]/gu;

function shortenSense(sense: string): string {
  const synonyms = sense.split('; ').slice(0, MAX_SYNONYM_COUNT).join(', ');
  if (synonyms.length <= MAX_SENSE_LENGTH) return synonyms;
  const shortened = synonyms.replace(/ ?\([^()]*\)/g, '').trim() || synonyms;
  const clauseEnd = shortened.lastIndexOf(', ', MAX_SENSE_LENGTH);
  return shortened.length > MAX_SENSE_LENGTH && clauseEnd > 0
    ? shortened.slice(0, clauseEnd)
    : shortened;
}

function cleanSense(sense: string): string {
  return shortenSense(
    sense
      .replace(CITATION_PATTERN, '')
      .replace(REFERENCE_PATTERN, '')
      .replace(LABEL_PATTERN, '')
      .replace(/\(lit\. and fig\.\)/g, '')
      .replace(/\blit\. /g, 'literally, ')
      .replace(/\bfig\. /g, '')
      .replace(/\bsb\b/g, 'someone')
      .replace(/\bsth\b/g, 'something')
      .replace(/\besp\./g, 'especially')
      .replace(/\s+/g, ' ')
      .replace(/ (?=[,;)])|^[ ,;:]+|[ ,;:]+$/g, ''),
  );
}

/** Returns whether `sense` is a note, a surname, or outside the everyday standard language. */
export function isMinorSense(sense: string): boolean {
  return NOTE_PATTERN.test(sense) || MINOR_LABEL_PATTERN.test(sense) || /^surname /.test(sense);
}

/** Returns up to three definitions without CC-CEDICT's notation, preferring everyday senses. */
export function cleanCedictSenses(senses: readonly string[]): string[] {
  const usableSenses = selectSuitableSenses(
    senses.filter((sense) => !NOTE_PATTERN.test(sense)),
    (sense) => sense,
  );
  const everydaySenses = usableSenses.filter((sense) => !isMinorSense(sense));
  return (everydaySenses.length > 0 ? everydaySenses : usableSenses)
    .map(cleanSense)
    .filter((definition) => /[a-z\d]/i.test(definition))
    .slice(0, MAX_SENSE_COUNT);
}
