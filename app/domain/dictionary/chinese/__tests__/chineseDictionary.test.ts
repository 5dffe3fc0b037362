import { createNodeDictionary } from '../../../../../scripts/dictionary/createNodeDictionary';

const dictionary = createNodeDictionary();
const lookUpWord = (word) => dictionary.lookUpWord(word, 'zh', 'uk');
let table;

beforeAll(async () => {
  table = await dictionary.loadPronunciations('zh');
});

test.each([
  ['我们去图书馆。', '我们 去 图书馆'],
  ['我們去圖書館。', '我們 去 圖書館'],
  ['他会长大', '他 会 长大'],
  ['长出了四条腿', '长出 了 四 条 腿'],
  ['他有3个iPad', '他 有 3 个 iPad'],
])('segments %s', (text, expected) => {
  const words = table.segmentWords(text).map((word) => text.slice(word.charStart, word.charEnd));

  expect(words.join(' ')).toBe(expected);
});

test.each([
  ['银行', 'yín háng'],
  ['旅行', 'lǚ xíng'],
  ['小树长得快', 'xiǎo shù zhǎng de kuài'],
  ['这条路很长', 'zhè tiáo lù hěn cháng'],
  ['我得走了', 'wǒ děi zǒu le'],
  ['她高兴地说', 'tā gāo xìng de shuō'],
  ['我只有3只猫', 'wǒ zhǐ yǒu zhī māo'],
  ['他累了', 'tā lèi le'],
  ['走不了', 'zǒu bù liǎo'],
  ['一天', 'yì tiān'],
  ['一样', 'yí yàng'],
  ['第一天', 'dì yī tiān'],
  ['不去', 'bú qù'],
  ['不来', 'bù lái'],
])('annotates %s as %s', (text, expected) => {
  const annotations = table.segmentWords(text).flatMap((word) => word.annotations);

  expect(annotations.map((annotation) => annotation.text).join(' ')).toBe(expected);
});

test.each([
  ['学校', ['xue2xiao4']],
  ['學校', ['xue2xiao4']],
  ['他', ['ta1']],
  ['她', ['ta1']],
  ['买', ['mai3']],
  ['卖', ['mai4']],
  ['行', ['xing2', 'hang2']],
  ['我去学校', ['wo3qu4xue2xiao4']],
])('the sound keys of %s are %j', (word, expected) => {
  expect(table.getSoundKeys(word)).toEqual(expected);
});

test.each([
  ['跑', '跑', 'pǎo', 'to run'],
  ['行', '行', 'xíng', 'all right'],
  ['东西', '东西', 'dōng xi', 'thing'],
  ['學校', '学校', 'xué xiào', 'school'],
  ['髮', '发', 'fà', 'hair'],
  ['這裏', '这里', 'zhè lǐ', 'here'],
])('%s is first %s, read %s', async (word, headword, reading, definition) => {
  const { entries } = await lookUpWord(word);

  expect(entries[0]).toMatchObject({ headword, reading });
  expect(entries[0].definitions[0]).toContain(definition);
});

test('a polyphone lists each reading', async () => {
  const { entries } = await lookUpWord('行');

  expect([...new Set(entries.map((entry) => entry.reading))]).toEqual(['xíng', 'háng']);
});

test('an erhua variant has the definitions of its base word', async () => {
  const [variant, standard] = await Promise.all([lookUpWord('小孩儿'), lookUpWord('小孩')]);

  expect(variant.entries[0].definitions).toEqual(standard.entries[0].definitions);
});

test.each([
  ['学校', 'ɕɥɛ˧˥ ɕjau˥˩'],
  ['爸爸', 'pa˥˩ pa'],
  ['怕', 'pʰa˥˩'],
  ['吃', 'ʈʂʰɨ˥'],
  ['女', 'ny˨˩˦'],
  ['有', 'jou˨˩˦'],
  ['五', 'u˨˩˦'],
  ['远', 'ɥɛn˨˩˦'],
])('the IPA of %s is %s', async (word, expected) => {
  expect((await lookUpWord(word)).ipa).toBe(expected);
});

test.each(['他妈的', 'cat'])('%s has no entry', async (word) => {
  expect((await lookUpWord(word)).entries).toEqual([]);
});
