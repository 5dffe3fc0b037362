import { createEmptyTable, getPendingText, loadPronunciations } from './startReading';

function expectPending(text, transcript, tables) {
  for (const table of tables) expect(getPendingText(text, transcript, table)).not.toBe('');
}

test.each([
  ['en', 'ship', 'sheep'],
  ['en', 'three', 'tree'],
  ['en', 'walk', 'walked'],
  ['en', 'cat', 'cats'],
  ['en', 'through', 'true'],
  ['en', "we'll", 'well'],
  ['en', "can't", 'can'],
  ['en', 'scoured', 'scored'],
  ['en', 'filled', 'filed'],
  ['en', '13', 'thirty'],
  ['en', '3rd', '3'],
  ['en', '2.5', '25'],
  ['en', '15', '1 5'],
  ['en', '6:00', '6:30'],
  ['es', 'pero', 'perro'],
  ['es', 'año', 'ano'],
  ['es', 'casa', 'casas'],
  ['es', '60', 'setenta'],
  ['fr', 'poisson', 'poison'],
  ['fr', 'petit', 'petite'],
  ['fr', 'fille', 'file'],
  ['fr', 'dessus', 'dessous'],
  ['fr', 'le', 'les'],
  ['fr', '100,25', '125'],
  ['zh', '买', '卖'],
  ['zh', '妈', '马'],
  ['zh', '4', '十'],
  ['ja', 'かき', 'かぎ'],
  ['ja', 'はな', 'わな'],
  ['ja', 'ビル', 'ベル'],
  ['ko', '달', '딸'],
  ['ko', '불', '풀'],
  ['ko', '3개', '삼 개'],
  ['ko', '3년', '세 년'],
])('%s: "%s" and "%s" do not match in either direction', async (language, first, second) => {
  const tables = [await loadPronunciations(language), createEmptyTable(language)];

  expectPending(first, second, tables);
  expectPending(second, first, tables);
});

test.each([
  ['en', '21', 'twenty'],
  ['en', 'everyday', 'every'],
  ['es', 'vamos a la', 'vamos la'],
  ['es', 'lee', 'le'],
  ['es', 'hola', 'jola'],
  ['fr', 'Zorbaque', 'Zorbique'],
  ['zh', '银行', '银形'],
  ['zh', '去哪儿', '去哪'],
  ['zh', '女儿', '女'],
  ['ja', '山に登る', 'さんに登る'],
  ['ja', 'ビール', 'ビル'],
  ['ja', 'きって', 'きて'],
])('%s: "%s" is not matched by "%s"', async (language, text, transcript) => {
  expectPending(text, transcript, [await loadPronunciations(language)]);
});
