import { createNodeDictionary } from '../../../../scripts/dictionary/createNodeDictionary';

const dictionary = createNodeDictionary();

function lookUpInContext(language, text, word) {
  return dictionary.lookUpWord(word, language, 'uk', { text, charStart: text.indexOf(word) });
}

test.each([
  ['zh', '天黑了。我得走了。', '得', 'děi', 'tei˨˩˦', 'děi'],
  ['zh', '小树长得快', '得', 'de', 'tə', 'de'],
  ['zh', '小树长得快', '长', 'zhǎng', 'ʈʂaŋ˨˩˦', 'zhǎng'],
  ['zh', '這條路很長', '長', 'cháng', 'ʈʂʰaŋ˧˥', 'cháng'],
  ['zh', '我不饿', '不', 'bú', 'pu˧˥', 'bù'],
  ['zh', '树叶绿了', '绿', 'lǜ', 'ly˥˩', 'lǜ'],
  ['ja', '学校へ行った。', '行った', 'いった', 'itta', 'いく'],
  ['ja', '実験を行った。', '行った', 'おこなった', 'okonatta', 'おこなう'],
  ['ja', '4月になった。', '月', 'がつ', 'ɡatsɯ', 'がつ'],
  ['ja', '4月1日です。', '1日', 'ついたち', 'tsɯitatɕi', 'ついたち'],
  ['ja', '2人で行く。', '2人', 'ふたり', 'ɸɯtaɾi', 'ふたり'],
  ['ja', '月が出た。', '月', 'つき', 'tsɯki', 'つき'],
])('%s: in "%s", %s is read %s', async (language, text, word, reading, ipa, headwordReading) => {
  const lookup = await lookUpInContext(language, text, word);

  expect(lookup).toMatchObject({ reading, ipa });
  expect(lookup.entries[0].reading).toBe(headwordReading);
});

test('a counter has the sound that its number gives it, and the counter entry first', async () => {
  const { reading, entries } = await lookUpInContext('ja', '鉛筆が3本ある。', '本');

  expect(reading).toBe('ぼん');
  expect(entries[0].partOfSpeech).toBe('counter');
});

test('a context that does not contain the word at its offset is ignored', async () => {
  const lookup = await dictionary.lookUpWord('长', 'zh', 'uk', { text: '你好', charStart: 0 });

  expect(lookup).toEqual(await dictionary.lookUpWord('长', 'zh', 'uk'));
});

test.each([
  ['en', 'The leaves fell.', 'leaves', 'leaf'],
  ['en', 'She leaves at noon.', 'leaves', 'leave'],
  ['en', 'Then we left.', 'left', 'leave'],
  ['es', 'Nos cuenta un cuento.', 'cuenta', 'contar'],
  ['es', 'Paga la cuenta.', 'cuenta', 'cuenta'],
  ['fr', 'Elle lit un conte.', 'lit', 'lire'],
  ['fr', 'Il la porte.', 'porte', 'porter'],
  ['fr', 'Les poules de la ferme.', 'ferme', 'ferme'],
])('%s: in "%s", %s is first a form of %s', async (language, text, word, headword) => {
  const { entries } = await lookUpInContext(language, text, word);

  expect(entries[0].headword).toBe(headword);
});

test.each([
  ['She lives here.', 'lives', 'lɪvz'],
  ['It saved their lives.', 'lives', 'laɪvz'],
  ['We will record it.', 'record', 'rɪˈkɔːd'],
  ['He broke the record.', 'record', 'ˈrekɔːd'],
  ['He has read it.', 'read', 'red'],
  ['She read it last week.', 'read', 'red'],
  ['Have you ever read it?', 'read', 'red'],
  ['I read it two days ago.', 'read', 'red'],
  ['Yesterday, we read a poem.', 'read', 'red'],
  ['It was read aloud.', 'read', 'red'],
  ['I read every day.', 'read', 'riːd'],
  ['Did she read it yesterday?', 'read', 'riːd'],
  ['He had to read it last week.', 'read', 'riːd'],
  ["Let's read it.", 'read', 'riːd'],
  ['Read the page from last week.', 'Read', 'riːd'],
  ['They lead the way.', 'lead', 'liːd'],
  ['It is made of lead.', 'lead', 'led'],
  ['Actors bow at the end.', 'bow', 'baʊ'],
  ['She tied a red bow.', 'bow', 'bəʊ'],
  ['He took a bow.', 'bow', 'baʊ'],
  ['Sit in a row.', 'row', 'rəʊ'],
  ['They had a big row.', 'row', 'raʊ'],
  ['We have a row of trees.', 'row', 'rəʊ'],
  ['Tear the paper.', 'Tear', 'teə'],
  ['A tear fell.', 'tear', 'tɪə'],
  ['Wind it up.', 'Wind', 'waɪnd'],
  ['A cold wind blew.', 'wind', 'wɪnd'],
  ['Close the door.', 'Close', 'kləʊz'],
  ['We live close to school.', 'close', 'kləʊs'],
  ['It is very close.', 'close', 'kləʊs'],
  ['It is no use.', 'use', 'juːs'],
  ['You use a pen.', 'use', 'juːz'],
])('in "%s", the homograph %s is %s', async (text, word, expectedIpa) => {
  expect((await lookUpInContext('en', text, word)).ipa).toBe(expectedIpa);
});
