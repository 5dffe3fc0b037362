import type { ReactElement } from 'react';

import {
  AppText,
  Column,
  LoadingIndicator,
  ModalSheet,
  NoticeBanner,
  PillButton,
  Row,
} from '../../design-system';
import type { WordContext } from '../../domain/dictionary/types';
import type { Language } from '../../domain/text/language';
import { useWordLookup } from '../../stores/queries/dictionaryQueries';
import { useSettings } from '../../stores/settingsStore';
import { ACCENT_NAMES } from '../labels';
import { SpeakButtons } from '../SpeakButtons';
import { Definitions } from './Definitions';

const LONG_WORD_LENGTH = 11;

interface WordSheetProps {
  word: string;
  language: Language;
  wordContext: WordContext | undefined;
  onSpeak: (rate?: number) => void;
  onPlayFromHere?: () => void;
  onClose: () => void;
}

export function WordSheet({
  word,
  language,
  wordContext,
  onSpeak,
  onPlayFromHere,
  onClose,
}: WordSheetProps): ReactElement {
  const { accent } = useSettings().settings;
  const query = useWordLookup(word, language, wordContext);
  const lookup = query.data;

  return (
    <ModalSheet label="word" onClose={onClose}>
      <Row align="flex-start">
        <Column isFlexible gap="xs">
          <AppText variant={word.length > LONG_WORD_LENGTH ? 'heading' : 'title'} role="heading">
            {word}
          </AppText>
          {lookup?.reading != null && lookup.reading !== word && (
            <AppText variant="lead">{lookup.reading}</AppText>
          )}
          {lookup?.ipa != null && (
            <Row gap="sm" align="baseline" isWrapping>
              <AppText
                variant="lead"
                tone="accentText"
                style={{ flexShrink: 1 }}
              >{`/${lookup.ipa}/`}</AppText>
              {language === 'en' && (
                <AppText variant="caption" tone="secondaryText">
                  {ACCENT_NAMES[accent]}
                </AppText>
              )}
            </Row>
          )}
        </Column>
        <SpeakButtons variant="primary" onSpeak={onSpeak} />
      </Row>
      {onPlayFromHere && (
        <Row>
          <PillButton
            label="Play from here"
            icon="play"
            variant="neutral"
            isCompact
            onPress={onPlayFromHere}
          />
        </Row>
      )}
      {query.isPending && <LoadingIndicator />}
      {query.isError && (
        <NoticeBanner
          tone="error"
          message="The dictionary did not open."
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
      {lookup && <Definitions word={word} entries={lookup.entries} />}
    </ModalSheet>
  );
}
