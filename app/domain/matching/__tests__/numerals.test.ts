import { getPendingText, loadPronunciations } from './startReading';

test.each([
  'my mum is tired she has 21 cats I want two',
  'one my mum is tired two she has twenty one cats three I want two',
  'number 1 my mum is tired number 2 she has 21 cats number 3 I want 2',
])('a numbered list is fully read as "%s"', async (transcript) => {
  const text = '1. My mum is tired.\n2. She has 21 cats.\n3. I want two.';

  expect(getPendingText(text, transcript, await loadPronunciations('en'))).toBe('');
});

test.each([
  ['4月1日', '四月ついたち', ''],
  ['四月ついたち', '4月1日', ''],
  ['4月1日', '四月一日', ''],
  ['5日に行く', 'いつかに行く', ''],
  ['2日間', 'ふつかかん', ''],
  ['20歳です', 'はたちです', ''],
  ['20歳です', 'にじゅっさいです', ''],
  ['3つある', 'みっつある', ''],
  ['8日に行く', 'よっかに行く', '8 日'],
])('the Japanese %s heard as %s leaves "%s" pending', async (text, transcript, expectedText) => {
  expect(getPendingText(text, transcript, await loadPronunciations('ja'))).toBe(expectedText);
});
