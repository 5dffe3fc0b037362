import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, ListRow, ModalSheet, RadioMark, RowGroup } from '../design-system';
import { LANGUAGES, type Language } from '../domain/text/language';
import { LANGUAGE_NAMES } from './labels';

const NATIVE_NAMES: Record<Language, string | undefined> = {
  en: undefined,
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  es: 'Español',
  fr: 'Français',
};

interface LanguageSheetProps {
  selectedLanguage: Language;
  onSelect: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({
  selectedLanguage,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  return (
    <ModalSheet label="languages" onClose={onClose}>
      <AppText variant="heading" role="heading">
        Choose a language
      </AppText>
      <View role="radiogroup" aria-label="Language">
        <RowGroup>
          {LANGUAGES.map((language) => (
            <ListRow
              key={language}
              role="radio"
              aria-label={LANGUAGE_NAMES[language]}
              aria-checked={language === selectedLanguage}
              title={LANGUAGE_NAMES[language]}
              value={NATIVE_NAMES[language]}
              trailing={<RadioMark isSelected={language === selectedLanguage} />}
              onPress={() => {
                onClose();
                if (language !== selectedLanguage) onSelect(language);
              }}
            />
          ))}
        </RowGroup>
      </View>
    </ModalSheet>
  );
}
