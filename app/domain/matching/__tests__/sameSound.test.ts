import { createEmptyTable, getPendingText, loadPronunciations } from './startReading';

/** Each row is a language and two ways to write the same speech. */
const TABLE_DEPENDENT_CASES = {
  homophones: [
    ['en', 'their hair', 'there hare'],
    ['en', 'I ate 2', 'eye 8 too'],
    ['es', 'hola vaca', 'ola baca'],
    ['fr', 'il parle', 'ils parlent'],
    ['fr', 'un verre vert', 'un ver vers'],
    ['zh', '他在', '她再'],
    ['ko', '같이 무리', '가치 물이'],
    ['ko', '나의 모래', '나에 모레'],
  ],
  'second readings': [
    ['zh', '幼崽', '幼仔'],
    ['zh', '写', '血'],
  ],
  'loanwords and names': [
    ['es', 'el jóquey y el iodo', 'el hockey y el yodo'],
    ['es', 'Glen bebe güisqui', 'Glenn bebe whisky'],
    ['fr', 'Zorbaque et Phaldou', 'Zorback et Faldoo'],
  ],
  'a prefix that merges with its vowel': [['es', 'antiinflamatorio', 'antinflamatorio']],
  'tone sandhi': [['zh', '你手', '泥手']],
  'kana and kanji': [
    ['ja', 'すべて', '全て'],
    ['ja', '今日は学校に行きます', 'きょうはがっこうにいきます'],
    ['ja', '子供が食べる', '子どもがたべる'],
    ['ja', 'ひとりで', '1人で'],
    ['ja', 'みっつ', '3つ'],
  ],
  'Traditional and Simplified characters': [['zh', '妈妈去图书馆', '媽媽去圖書館']],
};

const TABLE_INDEPENDENT_CASES = {
  'accent marks': [
    ['es', 'habló', 'hablo'],
    ['fr', 'le cœur élevé', 'le coeur eleve'],
  ],
  'kana spellings': [
    ['ja', 'ネコ', 'ねこ'],
    ['ja', 'ケーキ', 'けいき'],
    ['ja', 'コンピューターを', 'コンピュータを'],
    ['ja', 'こんにちは', 'こんにちわ'],
  ],
  'British and American spellings': [
    ['en', 'my favourite colour is grey', 'my favorite color is gray'],
    ['en', 'we travelled to the theatre', 'we traveled to the theater'],
    ['en', 'organise the programme', 'organize the program'],
  ],
  'alternative pronouns': [['zh', '他/她来了', '他来了']],
  'spellings of names': [['fr', 'Sintra Hira', 'Cintra Ira']],
  'spacing and hyphens': [
    ['en', 'every day', 'everyday'],
    ['en', 'a well-known ice-cream', 'a well known icecream'],
    ['ko', '화학 물질', '화학물질'],
    ['ko', '할 수있다', '할수 있다'],
    ['es', 'la anotación', 'la notación'],
    ['es', 'mira a la niña', 'mira la niña'],
  ],
  'apostrophes and contractions': [
    ['en', 'I don’t know', 'I do not know'],
    ['en', "we'll see, it's fine", 'we will see it is fine'],
    ['en', "I can't and won't", 'I cannot and will not'],
    ['en', "the dog's bowl", 'the dogs bowl'],
    ['fr', 'Aujourd’hui, l’ours dort', "aujourd'hui l'ours dort"],
  ],
  abbreviations: [
    ['en', 'Dr. Lee and Mrs Oak', 'doctor Lee and missus Oak'],
    ['en', '21 km', 'twenty-one kilometres'],
    ['en', '70km/h', 'seventy kilometers per hour'],
    ['en', 'fish & chips', 'fish and chips'],
    ['es', 'la Sra. Ruiz', 'la señora Ruiz'],
    ['fr', 'M. Roux et Mme Blanc', 'monsieur Roux et madame Blanc'],
    ['en', 'No. 9, e.g. this', 'number nine for example this'],
    ['es', '300 a. C.', 'trescientos antes de Cristo'],
    ['fr', 'av. J.-C.', 'avant Jésus-Christ'],
    ['es', 'vitamina D', 'vitamina de'],
    ['zh', '5km', '五公里'],
    ['zh', '70 km/h', '七十公里每小时'],
    ['zh', '8 km²', '八平方公里'],
    ['ja', '3kg', '三キロ'],
    ['ko', '5km를', '오 킬로미터를'],
    ['ko', 'TV를', '티브이를'],
  ],
  cardinals: [
    ['en', '101', 'a hundred and one'],
    ['en', '1,500', 'fifteen hundred'],
    ['en', '1,000', '1000'],
    ['en', '303', 'three zero three'],
    ['es', '21 años y 200 casas', 'veintiún años y doscientas casas'],
    ['es', '21.000', 'veintiún mil'],
    ['fr', '71 et 10 000', 'soixante et onze et dix mille'],
    ['zh', '15个和2只', '十五个和两只'],
    ['ja', '３００円', '三百円'],
    ['es', '123', 'uno dos tres'],
    ['ko', '1만 원', '만 원'],
    ['ko', '25층', '이십오 층'],
  ],
  ordinals: [
    ['en', 'the 21st', 'the twenty-first'],
    ['en', 'Henry VIII', 'Henry the eighth'],
    ['en', 'May 3', 'May third'],
    ['es', 'el 3.º y la 1ª', 'el tercero y la primera'],
    ['es', 'siglo XIX', 'siglo diecinueve'],
    ['fr', 'le 1er et le XIXe', 'le premier et le dix-neuvième'],
    ['zh', '第2名', '第二名'],
    ['ko', '1번째', '첫 번째'],
  ],
  years: [
    ['en', '1905 and 2024', 'nineteen oh five and twenty twenty-four'],
    ['en', 'the 1990s', 'the nineteen nineties'],
    ['fr', 'en 1789', 'en dix-sept cent quatre-vingt-neuf'],
    ['zh', '2008年', '二零零八年'],
    ['ja', '1964年', '千九百六十四年'],
    ['ko', '1988년 6월', '천구백팔십팔 년 유월'],
  ],
  times: [
    ['en', "at six o'clock", 'at 6:00'],
    ['en', '7:05 a.m.', 'seven oh five AM'],
    ['en', '6:45', 'quarter to seven'],
    ['es', 'a las 6:30', 'a las seis y media'],
    ['fr', 'à 8h15', 'à huit heures et quart'],
    ['fr', 'à 22 h 00', 'à vingt-deux heures'],
    ['zh', '2:30', '两点半'],
    ['ja', '7:30', '7時半'],
    ['ko', '3:10', '세 시 십 분'],
  ],
  'decimals and ratios': [
    ['en', '3.142', 'three point one four two'],
    ['en', '3:2', 'three to two'],
    ['es', '2,5 y 1,80', 'dos coma cinco y uno ochenta'],
    ['fr', '2,5', 'deux virgule cinq'],
    ['zh', '6.5', '六点五'],
    ['ko', '3.5', '삼 점 오'],
  ],
  arithmetic: [
    ['en', '3 + 2 = 5', 'three plus two equals five'],
    ['es', '3 × 4', 'tres por cuatro'],
    ['fr', '9 - 4', 'neuf moins quatre'],
    ['zh', '8÷2=4', '八除以二等于四'],
    ['ja', '3+2', '三たす二'],
    ['ko', '3 + 2', '삼 더하기 이'],
  ],
  fractions: [
    ['en', 'add 1/2 and ¾', 'add a half and three quarters'],
    ['es', '3/4', 'tres cuartos'],
    ['fr', '2/3', 'deux tiers'],
    ['zh', '1/3', '三分之一'],
    ['ja', '1/3', '3分の1'],
    ['ko', '1/3', '삼분의 일'],
  ],
  'percentages and degrees': [
    ['en', '20% of', 'twenty per cent of'],
    ['en', '-5°C', 'minus five degrees Celsius'],
    ['es', '20 %', 'veinte por ciento'],
    ['fr', '20 %', 'vingt pour cent'],
    ['zh', '20%', '百分之二十'],
    ['zh', '10-20%', '百分之十到二十'],
    ['zh', '90°F', '九十华氏度'],
    ['ja', '20%', '20パーセント'],
    ['ko', '20%가', '이십 퍼센트가'],
  ],
  money: [
    ['en', '$2.50', 'two dollars and fifty cents'],
    ['en', '£2.50', 'two pounds fifty'],
    ['en', '$0.75', '75 cents'],
    ['en', '$3 million', 'three million dollars'],
    ['en', '$1.5 billion', '1.5 billion dollars'],
    ['es', '2,50 €', 'dos euros con cincuenta'],
    ['fr', '2,50 €', 'deux euros cinquante'],
    ['zh', '¥5', '五元'],
    ['ja', '¥500', '500円'],
    ['ko', '₩1,000', '천 원'],
  ],
  'native Korean numerals': [
    ['ko', '사과 3개', '사과 세 개'],
    ['ko', '20살', '스무 살'],
    ['ko', '21명', '스물한 명'],
  ],
};

function expectMatchInBothDirections(first, second, pronunciations) {
  expect(getPendingText(first, second, pronunciations)).toBe('');
  expect(getPendingText(second, first, pronunciations)).toBe('');
}

describe.each(Object.entries(TABLE_DEPENDENT_CASES))('%s', (_, rows) => {
  test.each(rows)('%s: "%s" matches "%s"', async (language, first, second) => {
    expectMatchInBothDirections(first, second, await loadPronunciations(language));
  });
});

describe.each(Object.entries(TABLE_INDEPENDENT_CASES))('%s, with or without a table', (_, rows) => {
  test.each(rows)('%s: "%s" matches "%s"', async (language, first, second) => {
    expectMatchInBothDirections(first, second, await loadPronunciations(language));
    expectMatchInBothDirections(first, second, createEmptyTable(language));
  });
});

test('the 儿 of an erhua word is credited with its syllable', async () => {
  expect(getPendingText('有一点儿冷', '有一点冷', await loadPronunciations('zh'))).toBe('');
});
