import { createNodeDictionary } from '../../../../../scripts/dictionary/createNodeDictionary';

let table;

beforeAll(async () => {
  table = await createNodeDictionary().loadPronunciations('ja');
});

test.each([
  ['水を飲みました。', '水 を 飲みました'],
  ['時々 ice cream を食べる', '時々 ice cream を 食べる'],
  ['本を読んでいる', '本 を 読んで いる'],
  ['寒くなかった', '寒くなかった'],
  ['きょうはがっこうでともだちとあそびました', 'きょう は がっこう で ともだち と あそびました'],
  ['ポルカドッティさんが来た', 'ポルカドッティ さん が 来た'],
  ['3本の木', '3 本 の 木'],
  ['2人の子', '2人 の 子'],
])('segments %s', (text, expected) => {
  const words = table.segmentWords(text).map((word) => text.slice(word.charStart, word.charEnd));

  expect(words.join(' ')).toBe(expected);
});

test.each([
  ['食べ物', '食:た 物:もの'],
  ['時々', '時々:ときどき'],
  ['日本に行った', '日本:にほん 行:い'],
  ['会議を行った', '会議:かいぎ 行:おこな'],
  ['来ない', '来:こ'],
  ['何を', '何:なに'],
  ['何ですか', '何:なん'],
  ['家と家の間', '家:いえ 家:いえ 間:あいだ'],
  ['授業の後は', '授業:じゅぎょう 後:あと'],
  ['三日後', '三日:みっか 後:ご'],
  ['大統領', '大統領:だいとうりょう'],
  ['田中さん', '田中:たなか'],
  ['一匹', '一匹:いっぴき'],
  ['三百六十五日', '三百六十五日:さんびゃくろくじゅうごにち'],
  ['一人と十一人', '一人:ひとり 十一人:じゅういちにん'],
  ['四月一日', '四月:しがつ 一日:ついたち'],
  ['四時三十分', '四時:よじ 三十分:さんじゅっぷん'],
  ['3本と10本', '本:ぼん 本:ぽん'],
  ['5月3日', '月:がつ 3日:みっか'],
  ['4月1日', '月:がつ 1日:ついたち'],
  ['1人と２人と11人', '1人:ひとり ２人:ふたり 人:にん'],
  ['5日と8日と20日', '5日:いつか 8日:ようか 20日:はつか'],
  ['20歳と21歳', '20歳:はたち 歳:さい'],
  ['2日間', '2日間:ふつかかん'],
  ['2人組', '2人組:ふたりぐみ'],
  ['3つ', '3:みっ'],
  ['1.5日と1,002人', '日:にち 人:にん'],
])('annotates %s as %s', (text, expected) => {
  const annotations = table.segmentWords(text).flatMap((word) => word.annotations);

  const pairs = annotations.map(
    (ruby) => `${text.slice(ruby.charStart, ruby.charEnd)}:${ruby.text}`,
  );
  expect(pairs.join(' ')).toBe(expected);
});

test.each([
  ['全て', 'すべて'],
  ['飲みました', 'のみました'],
  ['ネコ', '猫'],
  ['ケーキ', 'けいき'],
  ['ｹｰｷ', 'ケーキ'],
  ['氷', 'コーリ'],
  ['続く', 'つずく'],
])('%s and %s share a sound key', (first, second) => {
  const secondKeys = table.getSoundKeys(second);

  expect(table.getSoundKeys(first).filter((key) => secondKeys.includes(key))).not.toEqual([]);
});

test.each([
  ['かき', 'かぎ'],
  ['おばさん', 'おばあさん'],
  ['来て', '切手'],
  ['ー', 'あ'],
])('%s and %s share no sound key', (first, second) => {
  const secondKeys = table.getSoundKeys(second);

  expect(table.getSoundKeys(first).filter((key) => secondKeys.includes(key))).toEqual([]);
});

test('an ambiguous inflection has each reading, the likeliest first', () => {
  expect(table.getSoundKeys('行った')).toEqual(['いった', 'おこなった']);
});

test('a single kanji has its on and kun readings', () => {
  expect(table.getSoundKeys('山')).toEqual(expect.arrayContaining(['やま', 'さん']));
});
