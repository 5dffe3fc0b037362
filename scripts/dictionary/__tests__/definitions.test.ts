import { createNodeDictionary } from '../createNodeDictionary';

const dictionary = createNodeDictionary();

test.each([
  ['en', 'I', 'pronoun', /person who is speaking/],
  ['en', 'are', 'verb', /to have a certain quality/],
  ['en', 'he', 'pronoun', /man|boy/],
  ['en', 'pain', 'noun', /hurt/],
  ['en', 'ass', 'noun', /donkey/],
  ['en', 'screw', 'noun', /metal pin/],
  ['en', 'color', 'noun', /^red, blue/],
  ['en', 'scanner', 'noun', /device/],
  ['en', 'carriage', 'noun', /vehicle/],
  ['en', 'founder', 'noun', /person who founds/],
  ['fr', 'la', 'determiner', /feminine/],
  ['fr', 'élèves', 'noun', /pupil/],
  ['fr', 'reine', 'noun', /^queen/],
  ['ko', '물을', 'noun', /^water/],
  ['ja', 'おたまじゃくし', 'noun', /^tadpole/],
  ['zh', '游', 'verb', /^to swim/],
  ['fr', 'pain', 'noun', /^bread/],
  ['es', 'fue', 'verb', /^to be/],
  ['ja', '行く', 'verb', /^to go/],
  ['ja', 'する', 'verb', /^to do/],
  ['zh', '跑', 'verb', /^to run/],
])(
  'gives the everyday sense of the %s word %s first',
  async (language, word, partOfSpeech, pattern) => {
    const { entries } = await dictionary.lookUpWord(word, language, 'uk');

    expect(entries[0].partOfSpeech).toBe(partOfSpeech);
    expect(entries[0].definitions[0]).toMatch(pattern);
  },
);

test('gives IPA, a part of speech and a definition for a word beyond the glossary', async () => {
  const lookup = await dictionary.lookUpWord('airworthiness', 'en', 'us');

  expect(lookup).toEqual({
    ipa: 'ˈerwɜːrðinəs',
    reading: null,
    entries: [
      {
        headword: 'airworthiness',
        reading: null,
        partOfSpeech: 'noun',
        definitions: ['fitness to fly'],
      },
    ],
  });
});

test('omits a name for a word that is printed in lower case', async () => {
  const { entries } = await dictionary.lookUpWord('turkey', 'en', 'uk');

  expect(entries.map(({ headword }) => headword)).toEqual(['turkey']);
});

test('omits obscene senses of an ordinary word', async () => {
  const { entries } = await dictionary.lookUpWord('prick', 'en', 'uk');

  expect(entries.length).toBeGreaterThan(0);
  expect(JSON.stringify(entries)).not.toMatch(/obscene|insulting|penis/);
});

test.each(
  ['en', 'es', 'fr', 'ko'].flatMap((language) =>
    ['zzqx', '', '-', '__proto__', '4.2'].map((word) => [language, word]),
  ),
)('has no %s entry for %j', async (language, word) => {
  const { entries } = await dictionary.lookUpWord(word, language, 'uk');

  expect(entries).toEqual([]);
});

test.each([
  ['en', 'pimp'],
  ['en', 'condom'],
  ['zh', '色情'],
  ['ja', '売春'],
])('has no entry for the adult %s word %s', async (language, word) => {
  const { entries } = await dictionary.lookUpWord(word, language, 'uk');

  expect(entries).toEqual([]);
});
