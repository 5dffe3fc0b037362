import fc from 'fast-check';

import { LANGUAGES } from '../language';
import { sliceText } from '../ranges';
import { tokenizeText } from '../tokenizeText';

test.each([
  ['en', 'Tom — run ____ !', 'Tom|run'],
  ['en', "Don't say 'no' to the dogs’ owner", "Don't|say|no|to|the|dogs|owner"],
  ['en', 'It’s $2.50, or 1,000 at 6:30.', 'It’s|2.50|or|1,000|at|6:30'],
  ['en', 'A well-known cat/dog🙂story', 'A|well|known|cat|dog|story'],
  ['es', '¿Qué pasó, niño? ¡Mira!', 'Qué|pasó|niño|Mira'],
  ['fr', "Aujourd’hui, l'ours dort.", "Aujourd’hui|l'ours|dort"],
  ['fr', '«\u00a0Où vas-tu\u202f?\u00a0»', 'Où|vas|tu'],
  ['ko', '나는 3시에 학교에 가요.', '나는|3시에|학교에|가요'],
  ['zh', '我有3.5个iPad。', '我|有|3.5|个|iPad'],
  ['zh', '𠮷祥，〇', '𠮷|祥|〇'],
  ['ja', '時々 ice cream を食べる', '時|々|ice|cream|を|食|べ|る'],
  ['ja', 'コーヒー・２．５杯', 'コ|ー|ヒ|ー|２．５|杯'],
])('finds the tokens of %s "%s"', (language, text, expectedTokens) => {
  const { tokens } = tokenizeText(text, language);

  expect(tokens.map((token) => token.text).join('|')).toBe(expectedTokens);
});

test.each([
  ['en', ['Mrs. Oak paid $2.50.', 'We left.']],
  ['en', ['We woke at 6 a.m.', 'It was dark.']],
  ['en', ['We woke at 6 a.m. and ate eggs, toast, etc. in bed.']],
  ['en', ['J. K. Lee met Dr. Ito in the U.S. Navy.', 'So did I.', 'Nobody knew.']],
  ['en', ['We chose plan B.', 'Then it rained.']],
  ['en', ['St. Paul lived on Baker St.', 'It was quiet.']],
  ['en', ['See No. 5 on p. 12.', 'She said no.', 'We stopped.']],
  ['en', ['“Run!” she said.', '“Why?”', 'He waited... and waited…', 'Nothing came.']],
  ['en', ['i like cats.', 'they weigh approx. four kilos.']],
  ['en', ['We won!🎉', 'It was fun. 🙂', 'Come again.']],
  ['en', ['Visit example.com today.']],
  ['es', ['La Sra. Ruiz vive en EE. UU. desde 2010.', '¿Y tú?', '¡Yo no!']],
  ['es', ['—¿Vienes? —preguntó el Dr. Gil.', 'Nadie habló.']],
  ['fr', ['M. Le Goff a couru 100 m.', 'Il est fatigué.']],
  ['fr', ['« Où vas-tu ? » dit-il.', '« Ici ! »', 'Elle rit.']],
  ['fr', ['«\u00a0Viens\u202f!\u00a0»', 'Elle rit.']],
  ['ko', ['“안녕!” 하고 말했어요.', '값은 3.5달러예요.', '비싸요?']],
])('splits spaced %s sentences: %j', (language, expectedSentences) => {
  const { text, sentences } = tokenizeText(expectedSentences.join(' '), language);

  expect(sentences.map((sentence) => sliceText(text, sentence))).toEqual(expectedSentences);
});

test.each([
  ['en', ['We went home.', 'The door was open.']],
  ['zh', ['他说：“你好！”', '我笑了。', '真的吗？！', '是3.5元。']],
  ['zh', ['你好!', '我是小明.', '你呢?']],
  ['ja', ['「おはよう。」と言った。', '「はい。」', 'ところが、雨だ。']],
  ['ja', ['値は２．５である．', '次に進む．']],
  ['ja', ['これを買った。', 'iPadです。']],
])('splits unspaced %s sentences: %j', (language, expectedSentences) => {
  const { text, sentences } = tokenizeText(expectedSentences.join(''), language);

  expect(sentences.map((sentence) => sliceText(text, sentence))).toEqual(expectedSentences);
});

test.each([
  ['a line break ends a sentence', 'Rules\nSit down', ['Rules', 'Sit down']],
  ['a list number ends no sentence', '1. Sit down\n2. Listen', ['1. Sit down', '2. Listen']],
  ['a divider is no sentence', 'Rules\n* * *\n1. Sit down', ['Rules', '1. Sit down']],
])('%s', (_name, text, expectedSentences) => {
  const { sentences } = tokenizeText(text, 'en');

  expect(sentences.map((sentence) => sliceText(text, sentence))).toEqual(expectedSentences);
});

test('every token of any text lies in exactly one sentence', () => {
  const unit = fc.constantFrom(...'aZ1 .,!?\n\'"»。」山あ가😀\u0301-', 'Mr', 'The');
  const property = fc.property(
    fc.string({ unit, maxLength: 40, size: 'max' }),
    fc.constantFrom(...LANGUAGES),
    (text, language) => {
      const { tokens, sentences } = tokenizeText(text, language);

      const enclosedTokens = sentences.flatMap((sentence) =>
        tokens
          .slice(sentence.tokenStart, sentence.tokenEnd)
          .filter(
            (token) => token.charStart >= sentence.charStart && token.charEnd <= sentence.charEnd,
          ),
      );
      expect(enclosedTokens).toEqual(tokens);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['en', '1. My mum is tired.\n2. She has 21 cats.', 'My|mum|is|tired|She|has|21|cats'],
  ['en', 'a) Sit\n(b) Stand\nc. Run\n(10) Hop\n11.Stop', 'Sit|Stand|Run|Hop|Stop'],
  ['en', '① Sit\n②Stand', 'Sit|Stand'],
  ['en', 'A: A cat?\nB: ... Yes.\n3. A: Good.', 'A|cat|Yes|Good'],
  ['fr', 'A : Salut !', 'Salut'],
  ['zh', '1、你好\n（2）好\n三、来\nA：走', '你|好|好|来|走'],
  ['ja', '１．山\n2．川', '山|川'],
  ['ko', '①사과\n2) 배', '사과|배'],
])('a %s list marker is in its sentence, but is no token: %j', (language, text, expectedTokens) => {
  const { tokens, sentences } = tokenizeText(text, language);

  expect(tokens.map((token) => token.text).join('|')).toBe(expectedTokens);
  expect(sentences.map((sentence) => sliceText(text, sentence))).toEqual(text.split('\n'));
});

test.each([
  ['en', '1.\n2.5 kilos\n3 cats', '1|2.5|kilos|3|cats'],
  ['en', 'She said: take plan B: run', 'She|said|take|plan|B|run'],
  ['en', 'A. Lee came', 'A|Lee|came'],
  ['zh', '1、2、3\n一、二、三', '1|2|3|一|二|三'],
  ['ja', '２．５杯', '２．５|杯'],
])('the %s text %j has no list marker', (language, text, expectedTokens) => {
  const { tokens } = tokenizeText(text, language);

  expect(tokens.map((token) => token.text).join('|')).toBe(expectedTokens);
});
