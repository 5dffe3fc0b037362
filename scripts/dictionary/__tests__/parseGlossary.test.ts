import { parseGlossary } from '../parseGlossary';

function parseText(text, language = 'es') {
  return parseGlossary([{ filePath: 'core.tsv', text }], language);
}

test('splits a line into headword, part of speech and senses', () => {
  const entries = parseText('banco\tnoun\tbank (for money) | bench\n');

  expect(entries).toEqual([
    {
      headword: 'banco',
      reading: null,
      partOfSpeech: 'noun',
      definitions: ['bank (for money)', 'bench'],
    },
  ]);
});

test.each([
  ['zh', '行\txing2\tverb\tto walk\n行\thang2\tverb\tto line up\n', ['xing2', 'hang2']],
  ['ja', '方\tかた\tnoun\tperson\n方\tほう\tnoun\tdirection\n', ['かた', 'ほう']],
])('keeps two readings of one %s headword apart', (language, text, expectedReadings) => {
  const entries = parseText(text, language);

  expect(entries.map(({ reading }) => reading)).toEqual(expectedReadings);
});

test.each([
  ['gato\tnoun', 'expected 3 tab-separated columns, found 2'],
  ['gato \tnoun\tcat', 'a column is empty or has surrounding whitespace'],
  ['gato\tanimal\tcat', 'unknown part of speech "animal"'],
  ['gato\tnoun\tcat | | jack', 'expected 1 to 3 non-empty senses'],
  ['gato\tnoun\ta | b | c | d', 'expected 1 to 3 non-empty senses'],
  ['an\u0303o\tnoun\tyear', 'the line is not in Unicode NFC'],
])('rejects %j with its file and line', (line, expectedMessage) => {
  expect(() => parseText(`sol\tnoun\tsun\n${line}\n`)).toThrow(`core.tsv:2: ${expectedMessage}`);
});

test.each([
  ['zh', '猫\tmāo\tnoun\tcat'],
  ['ja', '猫\tneko\tnoun\tcat'],
])('rejects a malformed %s reading', (language, line) => {
  expect(() => parseText(line, language)).toThrow('core.tsv:1: invalid reading');
});

test('names both locations of an entry that two files contain', () => {
  const files = [
    { filePath: 'core.tsv', text: 'sol\tnoun\tsun\n' },
    { filePath: 'nature.tsv', text: 'luna\tnoun\tmoon\nsol\tnoun\tsunshine\n' },
  ];

  expect(() => parseGlossary(files, 'es')).toThrow('nature.tsv:2: duplicate of core.tsv:1');
});
