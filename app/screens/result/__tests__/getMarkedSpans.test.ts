import { tokenizeText } from '../../../domain/text/tokenizeText';
import { getMarkedSpans } from '../getMarkedSpans';

function markText(text, statuses, { language = 'en', tokenStart = 0 } = {}) {
  const { tokens } = tokenizeText(text, language);
  const results = statuses.map((status, index) => ({ ...tokens[tokenStart + index], status }));
  return getMarkedSpans(text, results);
}

test('joins consecutive tokens of one status', () => {
  const statuses = ['correct', 'correct', 'missed', 'pending', 'pending'];

  expect(markText('Owls hunt, mice hide. Run!', statuses)).toEqual([
    { status: 'correct', text: 'Owls hunt', trailingText: ', ' },
    { status: 'missed', text: 'mice', trailingText: ' ' },
    { status: 'pending', text: 'hide. Run', trailingText: '!' },
  ]);
});

test('covers only the tokens of a partial reading', () => {
  const spans = markText('Owls hunt. Mice hide. Run!', ['correct', 'correct'], { tokenStart: 2 });

  expect(spans).toEqual([{ status: 'correct', text: 'Mice hide', trailingText: '.' }]);
});

test('marks single characters in Chinese', () => {
  expect(markText('小猫睡。', ['correct', 'missed', 'correct'], { language: 'zh' })).toEqual([
    { status: 'correct', text: '小', trailingText: '' },
    { status: 'missed', text: '猫', trailingText: '' },
    { status: 'correct', text: '睡', trailingText: '。' },
  ]);
});

test.each([
  ['¿Dónde estás?', 'es'],
  ['“Come here!”', 'en'],
])('keeps the opening punctuation of %s', (text, language) => {
  const spans = markText(text, ['correct', 'missed'], { language });

  expect(spans.map((span) => span.text + span.trailingText).join('')).toBe(text);
});

test('returns no span without word results', () => {
  expect(getMarkedSpans('Owls hunt.', [])).toEqual([]);
});
