import { getLibraryItems } from '../../library/library';
import { getDisplayWidth } from '../getDisplayWidth';
import { isCharacterLanguage, LANGUAGES } from '../language';
import { normalizeText } from '../normalizeText';
import { tokenizeText } from '../tokenizeText';

const WIDTHS = [40, 45, 50, 60, 66, 72, 80];
const CHARACTER_UNIT_PATTERN = /[「『“（]*(?:[!-~]+|.)[。、，！？：；」』”）]*/gu;
const WORD_UNIT_PATTERN = /[^ ]+ */g;

function wrapLine(line, width, language) {
  const pattern = isCharacterLanguage(language) ? CHARACTER_UNIT_PATTERN : WORD_UNIT_PATTERN;
  const lines = [''];
  for (const unit of line.match(pattern) ?? []) {
    if (getDisplayWidth(lines.at(-1) + unit.trimEnd()) > width) lines.push('');
    lines[lines.length - 1] += unit;
  }
  return lines.join('\r\n');
}

function listSentences(text, language) {
  const { tokens, sentences } = tokenizeText(text, language);
  return sentences.map(({ tokenStart, tokenEnd }) =>
    tokens
      .slice(tokenStart, tokenEnd)
      .map((token) => token.text)
      .join(' '),
  );
}

describe.each(LANGUAGES)('the %s library', (language) => {
  const texts = getLibraryItems(language).map((item) => item.text);

  test('keeps its lines when it is pasted', () => {
    const normalizedTexts = texts.map((text) => normalizeText(text, language));

    expect(normalizedTexts).toEqual(texts.map((text) => text.replace(/[\u00a0\u202f]/g, ' ')));
  });

  test.each(WIDTHS)('has the same tokens and sentences after wrapping at %i columns', (width) => {
    const wrappedTexts = texts.map((text) =>
      text.replace(/.+/g, (line) => wrapLine(line, width, language)),
    );

    const sentences = wrappedTexts.flatMap((text) =>
      listSentences(normalizeText(text, language), language),
    );

    expect(sentences).toEqual(texts.flatMap((text) => listSentences(text, language)));
  });
});
