import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useStore } from 'zustand';

import { LANGUAGE_NAMES } from '../../components/labels';
import { LanguageSheet } from '../../components/LanguageSheet';
import { MessagePage } from '../../components/MessagePage';
import { SOURCE_TILES } from '../../components/sourceTiles';
import { useAppStateListener } from '../../components/useAppStateListener';
import type { ButtonAction } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import type { Import } from '../../stores/import/createImport';
import type { ImportFailure, ScannedPage } from '../../stores/import/importState';

interface FailureText {
  title: string;
  message: string;
  retryLabel?: string;
}

const CHOOSE_PDF_LABEL = 'Choose another PDF';

const CAMERA_DENIED: FailureText = {
  title: 'The camera is switched off',
  message: 'Readlark needs the camera to see your page. It never uploads your photos.',
};

const FAILURE_TEXTS: Record<ImportFailure, FailureText> = {
  permissionDenied: {
    title: 'Photos are switched off',
    message: 'Readlark needs to open the picture of your page. It never uploads your photos.',
  },
  noText: {
    title: 'No readable text; try better light',
    message: 'Keep the page flat and fill the picture with it.',
  },
  locked: {
    title: 'This PDF is locked',
    message: 'Readlark cannot open a PDF that needs a password.',
    retryLabel: CHOOSE_PDF_LABEL,
  },
  corrupt: {
    title: 'This PDF is damaged',
    message: 'Readlark cannot open it. Try downloading it again.',
    retryLabel: CHOOSE_PDF_LABEL,
  },
  empty: {
    title: 'This PDF is empty',
    message: 'It has no pages to read.',
    retryLabel: CHOOSE_PDF_LABEL,
  },
  unreadable: {
    title: 'That page did not open',
    message: 'Try again. If your device is full, free some space first.',
  },
};

interface FailureStepProps {
  textImport: Import;
  failure: ImportFailure;
  pages?: readonly ScannedPage[];
}

export function FailureStep({ textImport, failure, pages }: FailureStepProps): ReactElement {
  const navigation = useAppNavigation();
  const language = useStore(textImport.store, (state) => state.language);
  const isFirstPage = useStore(textImport.store, (state) => state.pages.length === 0);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const isDenied = failure === 'permissionDenied';
  const {
    title,
    message,
    retryLabel = 'Retry',
  } = isDenied && textImport.source === 'camera' ? CAMERA_DENIED : FAILURE_TEXTS[failure];

  useAppStateListener('active', () => hasOpenedSettings && textImport.pickPage());

  function openSettings(): void {
    setHasOpenedSettings(true);
    void Linking.openSettings();
  }

  function getSecondaryAction(): ButtonAction {
    if (!isFirstPage) return { label: 'Back to your text', onPress: textImport.cancelStep };
    if (pages)
      return {
        label: `The page is not in ${LANGUAGE_NAMES[language]}`,
        onPress: () => setIsChoosingLanguage(true),
      };
    return {
      label: 'Paste text instead',
      onPress: () => navigation.replace('Import', { source: 'paste' }),
    };
  }

  return (
    <>
      <MessagePage
        title={title}
        message={message}
        badge={{ icon: SOURCE_TILES[textImport.source].icon, color: 'red' }}
        actions={[
          isDenied
            ? { label: 'Open Settings', onPress: openSettings }
            : { label: retryLabel, onPress: textImport.pickPage },
          getSecondaryAction(),
        ]}
        onBack={textImport.cancelStep}
      />
      {isChoosingLanguage && pages && (
        <LanguageSheet
          selectedLanguage={language}
          onSelect={(selectedLanguage) => textImport.recognizeAgain(pages, selectedLanguage)}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </>
  );
}
