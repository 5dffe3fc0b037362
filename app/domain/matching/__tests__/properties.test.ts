import fc from 'fast-check';

import { isCharacterLanguage, LANGUAGES } from '../../text/language';
import { loadPronunciations, startReading } from './startReading';

const PARAMETERS = { seed: 20_260_114, numRuns: 150 };
/** Small vocabularies, so that passages repeat themselves, with numerals and contractions. */
const VOCABULARIES = {
  en: "the cat cat. a every day everyday don't do not two to 2 6:00 o'clock $2.50 20% percent 000",
  es: 'la casa casa. a anotación ola hola 1 uno 2,5 21 000 3.º km y',
  fr: "le les chat chat. l'eau vert verre 22 h 00 10 000 1er et",
  zh: '我 他 她 的 一 行 银行 。 20 % 二十 两 2 km',
  ja: 'の は わ 全て すべて ー コンピュータ 時々 。 1 人 一 つ',
  ko: '나는 화학 물질 화학물질 간다. 3개 세 개 20% TV 나의 나에',
};

describe.each(LANGUAGES)('in %s', (language) => {
  const separator = isCharacterLanguage(language) ? '' : ' ';
  const words = fc.array(fc.constantFrom(...VOCABULARIES[language].split(' ')), { maxLength: 30 });
  const text = words.map((items) => items.join(separator));
  const hypotheses = fc.array(fc.record({ transcript: text, isFinal: fc.boolean() }));
  let pronunciations;

  beforeAll(async () => {
    pronunciations = await loadPronunciations(language);
  });

  test('a token turns correct once, and is never expected or reported as misread again', () => {
    const property = fc.property(text, hypotheses, (passageText, results) => {
      const { matcher, passage } = startReading(passageText, pronunciations);
      const correctIndexes = new Set();

      for (const hypothesis of results) {
        const { correctTokenIndexes, nextTokenIndex } = matcher.matchHypothesis(hypothesis);

        for (const index of correctTokenIndexes) {
          expect(passage.tokens[index] && !correctIndexes.has(index)).toBe(true);
          correctIndexes.add(index);
        }
        expect(correctIndexes.has(nextTokenIndex)).toBe(false);
        expect([...correctIndexes].filter(matcher.getHeardText)).toEqual([]);
      }
    });

    fc.assert(property, PARAMETERS);
  });

  test('an exact reading scores 100%, however the results are split', () => {
    const boundaries = fc.infiniteStream(fc.constantFrom('none', 'partial', 'final', 'restart'));
    const property = fc.property(text, boundaries, (passageText, boundaryStream) => {
      const reading = startReading(passageText, pronunciations);
      let segmentStart = 0;

      for (const { charEnd } of reading.passage.tokens) {
        const boundary = boundaryStream.next().value;
        const transcript = passageText.slice(segmentStart, charEnd);
        if (boundary !== 'none') reading.sendPartial(transcript);
        if (boundary === 'final') reading.sendFinal(transcript);
        if (boundary === 'restart') reading.matcher.endSegment();
        if (boundary === 'final' || boundary === 'restart') segmentStart = charEnd;
      }
      reading.sendSegments(passageText.slice(segmentStart));

      expect(reading.getPendingText()).toBe('');
    });

    fc.assert(property, PARAMETERS);
  });

  test('repeating a hypothesis changes nothing', () => {
    const property = fc.property(text, hypotheses, (passageText, results) => {
      const once = startReading(passageText, pronunciations).matcher;
      const twice = startReading(passageText, pronunciations).matcher;

      for (const hypothesis of results) {
        const update = once.matchHypothesis(hypothesis);

        expect(twice.matchHypothesis(hypothesis)).toEqual(update);
        expect(twice.matchHypothesis(hypothesis)).toEqual({ ...update, correctTokenIndexes: [] });
      }
    });

    fc.assert(property, PARAMETERS);
  });

  test('any text is accepted as a passage or a transcript', () => {
    const anyText = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\d.,:$€%° ehtsº]{0,40}$/),
    );
    const property = fc.property(anyText, anyText, (passageText, transcript) => {
      const reading = startReading(passageText, pronunciations);

      const { nextTokenIndex } = reading.sendFinal(transcript);

      expect(nextTokenIndex).toBeLessThanOrEqual(reading.passage.tokens.length);
    });

    fc.assert(property, PARAMETERS);
  });
});
