import type { TextStyle, ViewStyle } from 'react-native';

import { FONT_FAMILY, getPassageFontFamily, RADIUS, type Theme } from '../../../design-system';
import type { Settings, TextSize } from '../../../domain/settings/settings';
import { isCharacterLanguage, type Language } from '../../../domain/text/language';
import type { TokenMark } from '../useSentenceMarks';

const FONT_SIZES: Record<TextSize, number> = { small: 20, medium: 23, large: 28, huge: 34 };
const CHARACTER_SCALE = 1.15;

export interface PassageStyles {
  text: TextStyle;
  /** Null if no pinyin or furigana is shown. */
  ruby: TextStyle | null;
  token: ViewStyle;
  cluster: ViewStyle;
  space: ViewStyle;
  /** Closes the gap that the tokens' padding leaves inside twenty-six. */
  noSpace: ViewStyle;
  paragraph: ViewStyle;
  dimmedText: TextStyle;
  marks: Record<TokenMark, { token?: ViewStyle; text?: TextStyle }>;
}

/** A mark changes only colours, so that the passage never reflows while it is read. */
export function getPassageStyles(
  language: Language,
  settings: Settings,
  colors: Theme,
): PassageStyles {
  const isCharacters = isCharacterLanguage(language);
  const fontSize = Math.round(FONT_SIZES[settings.textSize] * (isCharacters ? CHARACTER_SCALE : 1));
  const spacing = settings.hasWideSpacing ? 2.5 : 1;
  const hasRuby = isCharacters && settings.hasRuby;
  const rubySize = Math.max(12, Math.round(fontSize * 0.45));
  const hasPinyin = hasRuby && language === 'zh';
  const tokenPadding = isCharacters && !hasPinyin ? 0.5 : fontSize * 0.11;

  return {
    text: {
      fontFamily: getPassageFontFamily(language),
      fontSize,
      lineHeight: Math.round(fontSize * 1.4),
      letterSpacing: settings.hasWideSpacing ? fontSize * 0.06 : 0,
      color: colors.text,
    },
    ruby: hasRuby
      ? {
          fontFamily: FONT_FAMILY.regular,
          fontSize: rubySize,
          lineHeight: rubySize + 4,
          textAlign: 'center',
          color: colors.secondaryText,
        }
      : null,
    token: {
      flexShrink: 1,
      paddingHorizontal: tokenPadding,
      borderRadius: isCharacters ? RADIUS.word / 2 : RADIUS.word,
    },
    cluster: {
      marginBottom: fontSize * 0.35 * spacing,
      marginRight: hasPinyin ? fontSize * 0.16 : 0,
    },
    space: { marginRight: fontSize * (isCharacters ? 0.3 : 0.09) * spacing * spacing },
    noSpace: isCharacters ? {} : { marginRight: -2 * tokenPadding },
    paragraph: { paddingTop: fontSize * 0.6 },
    dimmedText: { color: colors.dimmedText },
    marks: {
      none: {},
      next: {},
      spoken: {
        token: { backgroundColor: colors.spoken.fill },
        text: { color: colors.spoken.text },
      },
      correct: {
        token: { backgroundColor: colors.correct.fill },
        text: { color: colors.correct.text },
      },
    },
  };
}
