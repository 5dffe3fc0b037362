import { type DictionaryEntry, PARTS_OF_SPEECH } from '../../app/domain/dictionary/types';
import type { Language } from '../../app/domain/text/language';

export interface GlossaryFile {
  filePath: string;
  text: string;
}

const MAX_SENSE_COUNT = 3;
const READING_PATTERNS: Partial<Record<Language, RegExp>> = {
  zh: /^[a-zü:]+[1-5](?: [a-zü:]+[1-5])*$/i,
  ja: /^[\u3041-\u3096\u30a1-\u30fe]+$/,
};

function isTrimmedText(text: string): boolean {
  return text !== '' && text === text.trim();
}

/** Returns the entry on `line`, or a description of its fault. */
function parseLine(line: string, language: Language): DictionaryEntry | string {
  const readingPattern = READING_PATTERNS[language];
  const columns = line.split('\t');
  const columnCount = readingPattern ? 4 : 3;
  if (columns.length !== columnCount) {
    return `expected ${columnCount} tab-separated columns, found ${columns.length}`;
  }
  if (!columns.every(isTrimmedText)) return 'a column is empty or has surrounding whitespace';
  if (line !== line.normalize('NFC')) return 'the line is not in Unicode NFC';

  const [headword = '', reading = ''] = columns;
  const [label, senses = ''] = columns.slice(-2);
  if (readingPattern?.test(reading) === false) return `invalid reading "${reading}"`;
  const partOfSpeech = PARTS_OF_SPEECH.find((candidate) => candidate === label);
  if (!partOfSpeech) return `unknown part of speech "${label}"`;
  const definitions = senses.split('|').map((sense) => sense.trim());
  if (definitions.length > MAX_SENSE_COUNT || definitions.includes('')) {
    return `expected 1 to ${MAX_SENSE_COUNT} non-empty senses`;
  }
  return { headword, reading: readingPattern ? reading : null, partOfSpeech, definitions };
}

/**
 * Returns the entries of `files` in order, which is their frequency rank. A Chinese reading keeps
 * its tone numbers. Throws, naming the file and line, on a malformed or duplicate entry.
 */
export function parseGlossary(
  files: readonly GlossaryFile[],
  language: Language,
): DictionaryEntry[] {
  const locations = new Map<string, string>();
  return files.flatMap(({ filePath, text }) =>
    text
      .replace(/\r?\n$/, '')
      .split(/\r?\n/)
      .map((line, lineIndex) => {
        const location = `${filePath}:${lineIndex + 1}`;
        const entry = parseLine(line, language);
        if (typeof entry === 'string') throw new Error(`${location}: ${entry}`);

        const key = [entry.headword, entry.reading, entry.partOfSpeech].join('\t');
        const firstLocation = locations.get(key);
        if (firstLocation) throw new Error(`${location}: duplicate of ${firstLocation}`);
        locations.set(key, location);
        return entry;
      }),
  );
}
