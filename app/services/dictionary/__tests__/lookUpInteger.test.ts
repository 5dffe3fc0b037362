import { createNodeDictionary } from '../../../../scripts/dictionary/createNodeDictionary';

const dictionary = createNodeDictionary();

test.each([
  ['en', 'uk', '21', 'twenty-one', 'ˌtwentiˈwʌn'],
  ['en', 'uk', '105', 'one hundred and five', 'wʌn ˈhʌndrɪd ænd faɪv'],
  ['en', 'us', '2,000', 'two thousand', 'tuː ˈθaʊzənd'],
  ['es', 'uk', '2.000', 'dos mil', 'dos mil'],
  ['fr', 'uk', '18', 'dix-huit', 'dizɥit'],
  ['fr', 'uk', '21', 'vingt et un', 'vɛ̃t e œ̃'],
  ['fr', 'uk', '22', 'vingt-deux', 'vɛ̃t dø'],
  ['ko', 'uk', '21', '이십일', 'iɕibil'],
  ['zh', 'uk', '300', '三百', 'san˥ pai˨˩˦'],
  ['ja', 'uk', '３００', '三百', 'sambjakɯ'],
])('in %s (%s), %s is the number %s', async (language, accent, numeral, phrase, ipa) => {
  const lookup = await dictionary.lookUpWord(numeral, language, accent);

  expect(lookup).toMatchObject({
    ipa,
    entries: [{ headword: numeral, partOfSpeech: 'number', definitions: [phrase] }],
  });
});

test.each([
  ['en', '3.142'],
  ['fr', '3,142'],
  ['en', '007'],
  ['en', '1234567890123456'],
])('in %s, %s is not looked up as an integer', async (language, numeral) => {
  expect((await dictionary.lookUpWord(numeral, language, 'uk')).entries).toEqual([]);
});
