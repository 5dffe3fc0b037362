import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LANGUAGE_NAMES } from '../../components/labels';
import { LanguageSheet } from '../../components/LanguageSheet';
import { ListRow, ModalDialog, RowGroup } from '../../design-system';
import type { Language } from '../../domain/text/language';
import type { Import } from '../../stores/import/createImport';

/** Changes the text's language. Scanned pages are recognised again, which replaces any edits. */
export function LanguageField({ textImport }: { textImport: Import }): ReactElement {
  const { store } = textImport;
  const language = useStore(store, (state) => state.language);
  const [isChoosing, setIsChoosing] = useState(false);
  const [unconfirmedLanguage, setUnconfirmedLanguage] = useState<Language | null>(null);

  function selectLanguage(selectedLanguage: Language): void {
    const { pages, text, recognized } = store.getState();
    if (pages.length === 0) textImport.updateDraft({ language: selectedLanguage });
    else if (text === recognized.text) textImport.recognizeAgain(pages, selectedLanguage);
    else setUnconfirmedLanguage(selectedLanguage);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Language"
          value={LANGUAGE_NAMES[language]}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <LanguageSheet
          selectedLanguage={language}
          onSelect={selectLanguage}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {unconfirmedLanguage && (
        <ModalDialog
          title={`Read the page again in ${LANGUAGE_NAMES[unconfirmedLanguage]}?`}
          message="The changes that you made to the text will be replaced."
          confirm={{
            label: 'Read it again',
            onPress: () => textImport.recognizeAgain(store.getState().pages, unconfirmedLanguage),
          }}
          cancel={{ label: 'Cancel', onPress: () => setUnconfirmedLanguage(null) }}
        />
      )}
    </>
  );
}
