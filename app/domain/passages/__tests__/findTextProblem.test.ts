import { findTextProblem } from '../findTextProblem';

test.each([
  ['', 'en', 'empty'],
  ['— ____ ?! 🙂', 'en', 'noWords'],
  ['。「」', 'ja', 'noWords'],
  ['你好。', 'en', 'wrongScript'],
  ['Hello.', 'zh', 'wrongScript'],
  ['こんにちは', 'ko', 'wrongScript'],
  ['a', 'en', null],
  ['1 2 3', 'ko', null],
  ['ひらがな', 'ja', null],
  ['我的 iPad', 'zh', null],
])('"%s" in %s has the problem %s', (text, language, expectedProblem) => {
  expect(findTextProblem(text, language)).toBe(expectedProblem);
});

test('rejects a long text if one of its passages would have no word', () => {
  expect(findTextProblem(`Start ${'_'.repeat(12_000)} end`, 'en')).toBe('noWords');
});
