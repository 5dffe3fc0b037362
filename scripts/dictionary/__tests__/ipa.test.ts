import { createNodeDictionary } from '../createNodeDictionary';

const dictionary = createNodeDictionary();

test.each([
  ['water', 'ˈwɔːtə', 'ˈwɔːtər'],
  ['bath', 'bɑːθ', 'bæθ'],
  ['go', 'ɡəʊ', 'ɡoʊ'],
  ['mice', 'maɪs', 'maɪs'],
  ['live', 'lɪv', 'lɪv'],
  ['understand', 'ˌʌndəˈstænd', 'ˌʌndərˈstænd'],
  ['thirteen', 'ˌθɜːˈtiːn', 'ˌθɜːrˈtiːn'],
  ['seventeenth', 'ˌsevənˈtiːnθ', 'ˌsevənˈtiːnθ'],
  ['forty-one', 'ˌfɔːtiˈwʌn', 'ˌfɔːrtiˈwʌn'],
  ['kangaroo', 'ˌkæŋɡəˈruː', 'ˌkæŋɡəˈruː'],
  ['downstairs', 'ˌdaʊnˈsteəz', 'ˌdaʊnˈsterz'],
  ['interrupted', 'ˌɪntəˈrʌptɪd', 'ˌɪntəˈrʌptɪd'],
  ['email', 'ˈiːmeɪl', 'ˈiːmeɪl'],
  ['garage', 'ˈɡærɪdʒ', 'ɡəˈrɑːʒ'],
  ['cities', 'ˈsɪtiz', 'ˈsɪtiz'],
  ["fox's", 'fɒksɪz', 'fɑːksɪz'],
])('transcribes %s as %s in the UK and %s in the US', async (word, ukIpa, usIpa) => {
  const ukLookup = await dictionary.lookUpWord(word, 'en', 'uk');
  const usLookup = await dictionary.lookUpWord(word, 'en', 'us');

  expect([ukLookup.ipa, usLookup.ipa]).toEqual([ukIpa, usIpa]);
});

test.each([
  ['es', 'tuvieron', 'tuˈbjeɾon'],
  ['es', 'dámelo', 'ˈdamelo'],
  ['es', 'ciudad', 'θjuˈdad'],
  ['es', 'guerra', 'ˈɡera'],
  ['es', 'pingüino', 'pinˈɡwino'],
  ['es', 'país', 'paˈis'],
  ['es', 'México', 'ˈmexiko'],
  ['es', 'examen', 'ekˈsamen'],
  ['es', 'hablar', 'aˈblaɾ'],
  ['fr', 'mangeaient', 'mɑ̃ʒɛ'],
  ['fr', 'parlent', 'paʁl'],
  ['fr', "l'ours", 'luʁs'],
  ['fr', 'nuit', 'nɥi'],
  ['fr', 'rythme', 'ʁitm'],
  ['fr', 'football', 'futbɔl'],
  ['fr', 'est-il', 'ɛtil'],
  ['fr', 'vas-y', 'vazi'],
  ['ko', '같이', 'katɕʰi'],
  ['ko', '한국어', 'hanɡuɡʌ'],
  ['ko', '국물', 'kuŋmul'],
  ['ko', '좋아요', 'tɕoajo'],
  ['ko', '읽고', 'ilk͈o'],
  ['ko', '신라', 'ɕilla'],
  ['ko', '꽃잎', 'k͈onnip'],
  ['ko', '월요일', 'wʌɾjoil'],
])('transcribes the printed %s form %s as %s', async (language, word, expectedIpa) => {
  const { ipa } = await dictionary.lookUpWord(word, language, 'uk');

  expect(ipa).toBe(expectedIpa);
});

test.each([
  ['en', 'us', 'new', 'nuː'],
  ['en', 'us', 'knew', 'nuː'],
  ['en', 'us', 'news', 'nuːz'],
  ['en', 'us', 'menu', 'ˈmenjuː'],
  ['en', 'uk', 'during', 'ˈdjʊərɪŋ'],
  ['fr', 'uk', 'votre', 'vɔtʁ'],
  ['fr', 'uk', 'vôtre', 'votʁ'],
  ['fr', 'uk', 'client', 'klijɑ̃'],
])('gives the usual %s (%s) pronunciation of %s', async (language, accent, word, expectedIpa) => {
  expect((await dictionary.lookUpWord(word, language, accent)).ipa).toBe(expectedIpa);
});
