import type { ReactElement } from 'react';

import { AppText, Column, NoticeBanner, Row, Tag } from '../../design-system';
import type { DictionaryEntry } from '../../domain/dictionary/types';
import { getWordKey } from '../../domain/sessions/classifyWords';

interface DefinitionsProps {
  word: string;
  entries: readonly DictionaryEntry[];
}

interface EntryProps {
  word: string;
  entry: DictionaryEntry;
  /** Whether the entry's reading distinguishes it from another entry. */
  hasReading: boolean;
}

function Entry({ word, entry, hasReading }: EntryProps): ReactElement {
  const { headword, reading, partOfSpeech, definitions } = entry;
  return (
    <Column gap="sm">
      <Row isWrapping>
        <Tag label={partOfSpeech} />
        {getWordKey(headword) !== getWordKey(word) && (
          <AppText variant="secondary" tone="secondaryText">
            A form of <AppText variant="label">{headword}</AppText>
          </AppText>
        )}
        {hasReading && (
          <AppText variant="secondary" tone="accentText">
            {reading}
          </AppText>
        )}
      </Row>
      {definitions.map((definition, index) => (
        <Row key={index} gap="sm" align="flex-start">
          {definitions.length > 1 && <AppText tone="secondaryText">{index + 1}.</AppText>}
          <AppText style={{ flex: 1 }}>{definition}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function Definitions({ word, entries }: DefinitionsProps): ReactElement {
  if (entries.length === 0) return <NoticeBanner icon="book" message="Not in offline dictionary" />;

  const hasReading = new Set(entries.map((entry) => entry.reading)).size > 1;
  return (
    <Column gap="lg">
      {entries.map((entry, index) => (
        <Entry key={index} word={word} entry={entry} hasReading={hasReading} />
      ))}
    </Column>
  );
}
