import { measureOrderAccuracy } from '../../../../test/fixtures/ocr/measureOrderAccuracy';
import { readOcrFixtures } from '../../../../test/fixtures/ocr/readOcrFixtures';
import { normalizeText } from '../../text/normalizeText';
import { tokenizeText } from '../../text/tokenizeText';
import { scanPages } from './scanHelpers';

describe.each(readOcrFixtures())('Tesseract output for $name', (fixture) => {
  const { page, language, expectedText } = fixture;

  test('has at least 98% of the recognised words in the right order and sentence', () => {
    const { correctCount, recognizedCount } = measureOrderAccuracy(
      scanPages([page], language).text,
      fixture,
    );

    expect(correctCount / recognizedCount).toBeGreaterThanOrEqual(0.98);
  });

  test('gains no page number, furigana or split words', () => {
    const { tokens } = tokenizeText(scanPages([page], language).text, language);

    expect(tokens.filter((token) => /^2[67]$/.test(token.text))).toEqual([]);
    expect(tokens.length).toBeLessThan(tokenizeText(expectedText, language).tokens.length * 1.05);
  });

  test('gives a normalised text', () => {
    const { text } = scanPages([page], language);

    expect(normalizeText(text, language)).toBe(text);
  });
});
