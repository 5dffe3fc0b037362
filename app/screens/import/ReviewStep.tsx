import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatNumber, LANGUAGE_NAMES, STORAGE_ADVICE } from '../../components/labels';
import { useAsyncAction } from '../../components/useAsyncAction';
import {
  LabeledInput,
  NoticeBanner,
  PageLayout,
  PillButton,
  ScreenFooter,
  ScrollContent,
} from '../../design-system';
import type { TextProblem } from '../../domain/passages/findTextProblem';
import {
  MAXIMUM_IMPORT_LENGTH,
  MAXIMUM_PASSAGE_LENGTH,
  MAXIMUM_TITLE_LENGTH,
} from '../../domain/passages/passage';
import { splitText } from '../../domain/passages/splitText';
import type { Language } from '../../domain/text/language';
import { normalizeText } from '../../domain/text/normalizeText';
import { useAppNavigation } from '../../navigators/routes';
import type { Import } from '../../stores/import/createImport';
import { LanguageField } from './LanguageField';
import { PagePreview } from './PagePreview';

type InputProblem = TextProblem | 'tooLong' | 'emptyClipboard';

const PASSAGE_LIMIT_LABEL = formatNumber(MAXIMUM_PASSAGE_LENGTH);

function getProblemMessage(problem: InputProblem, language: Language): string {
  return {
    empty: 'Add some text first.',
    noWords: 'There are no words to read here. Add some, or remove the symbols.',
    wrongScript: `This text is not in ${LANGUAGE_NAMES[language]}. Change the language to save it.`,
    tooLong: `That is too much text at once. Paste up to ${formatNumber(MAXIMUM_IMPORT_LENGTH)} characters.`,
    emptyClipboard: 'There is nothing to paste. Copy some text first, or type it.',
  }[problem];
}

function usePartCount(text: string, language: Language): number {
  const deferredText = useDeferredValue(text);
  return useMemo(
    () =>
      deferredText.length > MAXIMUM_PASSAGE_LENGTH
        ? splitText(normalizeText(deferredText, language), language).length
        : 1,
    [deferredText, language],
  );
}

export function ReviewStep({ textImport }: { textImport: Import }): ReactElement {
  const navigation = useAppNavigation();
  const { title, language, text, unreadablePageNumbers } = useStore(textImport.store);
  const [problem, setProblem] = useState<InputProblem | null>(null);
  const partCount = usePartCount(text, language);
  const save = useAsyncAction(async () => setProblem(await textImport.saveDraft()));

  function changeText(newText: string): void {
    const isTooLong = newText.length > Math.max(MAXIMUM_IMPORT_LENGTH, text.length);
    setProblem(isTooLong ? 'tooLong' : null);
    if (!isTooLong) textImport.updateDraft({ text: newText });
  }

  const paste = useAsyncAction(async () => {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText === '') setProblem('emptyClipboard');
    else changeText(clipboardText);
  });

  return (
    <PageLayout title="Check your text" onBack={() => navigation.goBack()}>
      <ScrollContent>
        {unreadablePageNumbers.length > 0 && (
          <NoticeBanner
            message={`Readlark could not read page ${unreadablePageNumbers.join(', ')}. The other pages are here.`}
          />
        )}
        <PagePreview textImport={textImport} />
        <LabeledInput
          label="Text"
          counter={`${formatNumber(text.length)} / ${PASSAGE_LIMIT_LABEL}`}
          placeholder="Paste or type your text here"
          value={text}
          multiline
          autoCorrect={false}
          onChangeText={changeText}
        />
        {text === '' && (
          <PillButton
            label="Paste from clipboard"
            icon="clipboard"
            variant="neutral"
            isCompact
            onPress={paste.runAction}
          />
        )}
        {partCount > 1 && (
          <NoticeBanner
            icon="cut"
            message={`A text holds ${PASSAGE_LIMIT_LABEL} characters. Save this one in ${partCount} parts, or make it shorter.`}
          />
        )}
        <LabeledInput
          label="Title"
          value={title}
          maxLength={MAXIMUM_TITLE_LENGTH}
          returnKeyType="done"
          onChangeText={(newTitle) => textImport.updateDraft({ title: newTitle })}
        />
        <LanguageField textImport={textImport} />
      </ScrollContent>
      <ScreenFooter>
        {problem && <NoticeBanner tone="error" message={getProblemMessage(problem, language)} />}
        {save.hasFailed && (
          <NoticeBanner tone="error" message={`Your text is not saved yet. ${STORAGE_ADVICE}`} />
        )}
        <PillButton
          label={partCount > 1 ? `Save in ${partCount} parts` : 'Save'}
          isBusy={save.isPending}
          onPress={save.runAction}
        />
      </ScreenFooter>
    </PageLayout>
  );
}
