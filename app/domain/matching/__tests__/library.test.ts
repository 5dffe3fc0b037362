import { LANGUAGES } from '../../text/language';
import { createEmptyTable, getPendingText, loadPronunciations, startReading } from './startReading';

describe.each(LANGUAGES)('each %s library passage scores 100%%', (language) => {
  const texts = require(`../../../../content/library/${language}.json`).map((item) => item.text);

  test('when it is read exactly, without punctuation, as one cumulative transcript', async () => {
    const pronunciations = await loadPronunciations(language);

    const pendingTexts = texts.map((text) =>
      getPendingText(text, text.replace(/[“”"!?;«»。、，！？「」]/g, ' '), pronunciations),
    );

    expect(pendingTexts).toEqual(texts.map(() => ''));
  });

  test('when it is read a sentence at a time, with an empty table', () => {
    const pendingTexts = texts.map((text) => {
      const reading = startReading(text, createEmptyTable(language));
      reading.sendSegments(
        ...reading.passage.sentences.map(({ charStart, charEnd }) =>
          text.slice(charStart, charEnd),
        ),
      );
      return reading.getPendingText();
    });

    expect(pendingTexts).toEqual(texts.map(() => ''));
  });
});
