import { createNodeDictionary } from '../../../../../scripts/dictionary/createNodeDictionary';

const dictionary = createNodeDictionary();
const lookUpWord = (word) => dictionary.lookUpWord(word, 'ja', 'uk');

test.each([
  ['飲みました', '飲む', 'のみました'],
  ['食べさせられませんでした', '食べる', 'たべさせられませんでした'],
  ['行って', '行く', 'いって'],
  ['読める', '読む', 'よめる'],
  ['寒くなかった', '寒い', 'さむくなかった'],
  ['来ない', '来る', 'こない'],
  ['来ます', '来る', 'きます'],
  ['した', 'する', 'した'],
  ['ねます', '寝る', 'ねます'],
  ['冷え切った', '冷え切る', 'ひえきった'],
  ['勉強しました', '勉強', 'べんきょうしました'],
  ['時々', '時々', 'ときどき'],
  ['六匹', '匹', 'ろっぴき'],
])('%s is first a form of %s, read %s', async (word, headword, reading) => {
  const lookup = await lookUpWord(word);

  expect([lookup.entries[0].headword, lookup.reading]).toEqual([headword, reading]);
});

test.each([
  ['行く', 'to go'],
  ['する', 'to do'],
  ['は', 'marks the topic'],
  ['可愛い', 'cute'],
  ['ツクエ', 'desk'],
  ['愚痴', 'complaint'],
])('the first sense of %s is "%s"', async (word, expected) => {
  const { entries } = await lookUpWord(word);

  expect(entries[0].definitions[0]).toContain(expected);
});

test('an ambiguous form lists each headword, the likeliest first', async () => {
  const { entries } = await lookUpWord('行った');

  expect(entries.map((entry) => entry.headword)).toEqual(['行く', '行う']);
});

test('an inflection of another conjugation is not listed', async () => {
  const { entries } = await lookUpWord('きって');

  expect(entries.map((entry) => entry.headword)).not.toContain('着る');
});

test('a particle is not listed as the stem of a verb', async () => {
  const { entries } = await lookUpWord('に');

  expect(entries.map((entry) => entry.headword)).not.toContain('似る');
});

test.each(['息子', '玉', '逝く'])('%s has no obscene sense', async (word) => {
  const { entries } = await lookUpWord(word);

  expect(entries).not.toEqual([]);
  expect(JSON.stringify(entries)).not.toMatch(/penis|testicle|orgasm/);
});

test.each([
  ['学校', 'ɡakkoː'],
  ['おばあさん', 'obaːsaɴ'],
  ['おばさん', 'obasaɴ'],
  ['新聞', 'ɕimbɯɴ'],
  ['今日', 'kjoː'],
  ['思う', 'omoɯ'],
  ['でしょう', 'deɕoː'],
  ['パーティー', 'paːtiː'],
  ['は', 'wa'],
  ['母', 'haha'],
])('the IPA of %s is %s', async (word, expected) => {
  expect((await lookUpWord(word)).ipa).toBe(expected);
});

test('an unlisted kana word has IPA but no entry', async () => {
  expect(await lookUpWord('ポルカドッティ')).toMatchObject({ ipa: 'poɾɯkadotti', entries: [] });
});
