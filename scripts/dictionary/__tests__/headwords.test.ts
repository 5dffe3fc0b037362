import { createNodeDictionary } from '../createNodeDictionary';

const dictionary = createNodeDictionary();

async function getHeadwords(word, language) {
  const { entries } = await dictionary.lookUpWord(word, language, 'uk');
  return [...new Set(entries.map(({ headword }) => headword))];
}

test.each([
  ['en', 'went', 'go'],
  ['en', 'mice', 'mouse'],
  ['en', 'hoped', 'hope'],
  ['en', 'hopping', 'hop'],
  ['en', 'cities', 'city'],
  ['en', 'happiest', 'happy'],
  ['en', 'gentlemen', 'gentleman'],
  ['en', 'watching', 'watch'],
  ['en', 'Children’s', 'child'],
  ['en', 'don’t', "don't"],
  ['en', 'others', 'other'],
  ['en', 'constructor', 'constructor'],
  ['en', 'cliché', 'cliche'],
  ['es', 'tuvieron', 'tener'],
  ['es', 'dámelo', 'dar'],
  ['es', 'hizo', 'hacer'],
  ['es', 'vio', 'ver'],
  ['es', 'dicho', 'decir'],
  ['es', 'detente', 'detener'],
  ['es', 'vámonos', 'ir'],
  ['es', 'dándoselo', 'dar'],
  ['es', 'jóvenes', 'joven'],
  ['es', 'países', 'país'],
  ['es', 'buena', 'bueno'],
  ['es', 'gatito', 'gato'],
  ['es', 'grandísimo', 'grande'],
  ['es', 'sé', 'saber'],
  ['fr', 'mangeaient', 'manger'],
  ['fr', "l'ours", 'ours'],
  ['fr', 'l’été', 'été'],
  ['fr', 'Aujourd’hui', "aujourd'hui"],
  ['fr', "aujourd'hui", "aujourd'hui"],
  ['fr', 'belles', 'beau'],
  ['fr', 'coeur', 'cœur'],
  ['fr', 'Etat', 'état'],
  ['fr', 'connait', 'connaître'],
  ['fr', 'porte', 'porte'],
  ['fr', "c'est", 'être'],
  ['ko', '봐요', '보다'],
  ['ko', '학교에서', '학교'],
  ['ko', '학생입니다', '학생'],
  ['ko', '추워요', '춥다'],
  ['ko', '몰랐습니다', '모르다'],
  ['ko', '들으면', '듣다'],
  ['ko', '지어서', '짓다'],
  ['ko', '파란', '파랗다'],
  ['ko', '만드세요', '만들다'],
  ['ko', '사과', '사과'],
  ['ko', '마셔', '마시다'],
  ['ko', '뭡니까', '뭐'],
  ['ko', '친구들에게도', '친구'],
  ['ko', '가셨겠지만', '가다'],
  ['ko', '먹는다고요', '먹다'],
  ['ko', '의사였어요', '의사'],
  ['ko', '읽을거예요', '읽다'],
  ['ko', '갑시다', '가다'],
  ['ko', '공부하기는', '공부하다'],
  ['ko', '본떴다', '본뜨다'],
  ['ja', '飲みました', '飲む'],
])('resolves the %s form %s to %s', async (language, word, expectedHeadword) => {
  const headwords = await getHeadwords(word, language);

  expect(headwords[0]).toBe(expectedHeadword);
});

test.each([
  ['en', 'saw', 'see', 'saw'],
  ['es', 'fue', 'ser', 'ir'],
  ['fr', 'est', 'être', 'est'],
  ['fr', 'a-t-il', 'avoir', 'il'],
  ['fr', 'vingt-deux', 'vingt', 'deux'],
  ['fr', "s'il", 'il', 'si'],
  ['ko', '들었다', '듣다', '들다'],
  ['ko', '먹어봤어요', '먹다', '보다'],
  ['en', 'sun-baked', 'sun', 'bake'],
])('lists for the %s word %s first %s, then %s', async (language, word, first, second) => {
  const headwords = await getHeadwords(word, language);

  expect(headwords.slice(0, 2)).toEqual([first, second]);
});

test.each([
  ['en', 'are', 'are'],
  ['en', 'does', 'doe'],
  ['en', 'number', 'numb'],
  ['en', 'seed', 'see'],
  ['es', 'solo', 'soler'],
  ['es', 'sala', 'sal'],
  ['fr', 'es-tu', 'taire'],
  ['ko', '나이', '나'],
])('does not take the %s word %s for a form of %s', async (language, word, falseHeadword) => {
  const headwords = await getHeadwords(word, language);

  expect(headwords).not.toContain(falseHeadword);
});
