import { createNodeDictionary } from '../createNodeDictionary';

const dictionary = createNodeDictionary();

async function getSharedKeys(language, firstWord, secondWord) {
  const { getSoundKeys } = await dictionary.loadPronunciations(language);
  const [firstKeys, secondKeys] = [firstWord, secondWord].map(getSoundKeys);
  if (firstKeys.length === 0 || secondKeys.length === 0) {
    throw new Error(`"${firstWord}" or "${secondWord}" has no sound key.`);
  }
  return firstKeys.filter((soundKey) => secondKeys.includes(soundKey));
}

test.each([
  ['en', 'their', 'There'],
  ['en', 'colour', 'color'],
  ['en', 'realised', 'realized'],
  ['en', 'read', 'red'],
  ['en', 'read', 'reed'],
  ['en', 'knight’s', 'nights'],
  ['en', 'Stephen', 'Steven'],
  ['es', 'vaca', 'baca'],
  ['es', 'hola', 'ola'],
  ['es', 'cayó', 'calló'],
  ['es', 'hierba', 'yerba'],
  ['es', 'hay', 'ay'],
  ['es', 'gira', 'jira'],
  ['fr', 'parle', 'parlent'],
  ['fr', 'vert', 'verre'],
  ['fr', 'et', 'est'],
  ['fr', "c'est", 'ses'],
  ['fr', "l'a", 'là'],
  ['fr', 'cœur', 'chœur'],
  ['fr', 'parlé', 'parler'],
  ['ko', '같이', '가치'],
  ['ko', '반드시', '반듯이'],
  ['ko', '낫', '낮'],
  ['ko', '입', '잎'],
  ['ko', '거름', '걸음'],
  ['ko', '국물', '궁물'],
])('gives the %s homophones %s and %s a shared key', async (language, firstWord, secondWord) => {
  expect(await getSharedKeys(language, firstWord, secondWord)).not.toEqual([]);
});

test.each([
  ['en', 'ship', 'sheep'],
  ['en', 'walk', 'walked'],
  ['en', 'cat', 'cats'],
  ['en', 'think', 'sink'],
  ['en', 'light', 'right'],
  ['es', 'pero', 'perro'],
  ['es', 'año', 'ano'],
  ['es', 'casa', 'caza'],
  ['es', 'gato', 'gata'],
  ['fr', 'poisson', 'poison'],
  ['fr', 'dessus', 'dessous'],
  ['fr', 'le', 'les'],
  ['fr', 'vin', 'vent'],
  ['fr', 'petit', 'petite'],
  ['ko', '달', '딸'],
  ['ko', '불', '풀'],
  ['ko', '살', '쌀'],
  ['ko', '거기', '고기'],
])('keeps the %s words %s and %s apart', async (language, firstWord, secondWord) => {
  expect(await getSharedKeys(language, firstWord, secondWord)).toEqual([]);
});

test.each([
  ['en', 'some', 'times', 'sometimes'],
  ['es', 'a', 'ver', 'haber'],
  ['fr', 'la', 'voir', "l'avoir"],
  ['ko', '책', '이', '책이'],
])(
  'joins the %s keys of %s and %s into that of %s',
  async (language, firstWord, secondWord, phrase) => {
    const { getSoundKeys } = await dictionary.loadPronunciations(language);

    const joinedKey = getSoundKeys(firstWord)[0] + getSoundKeys(secondWord)[0];

    expect(getSoundKeys(phrase)).toContain(joinedKey);
  },
);

test.each([
  ['en', 'choice', 3],
  ['es', 'chica', 4],
  ['fr', 'chanson', 4],
  ['ko', '아침', 4],
])(
  'writes one character for each phoneme of the %s word %s',
  async (language, word, phonemeCount) => {
    const { getSoundKeys } = await dictionary.loadPronunciations(language);

    expect(getSoundKeys(word)[0]).toHaveLength(phonemeCount);
  },
);

test.each(['en', 'es', 'fr', 'ko'])(
  'has no %s key for digits or an empty word',
  async (language) => {
    const { getSoundKeys } = await dictionary.loadPronunciations(language);

    expect(['42', ''].flatMap(getSoundKeys)).toEqual([]);
  },
);
