import type { ReactElement } from 'react';

import { AppText, Column, NoticeBanner, Row, Tag } from '../../design-system';
import type { DictionaryEntry } from '../../domain/dictionary/types';
import { getWordKey } from '../../domain/sessions/classifyWords';

interface DefinitionsProps {
  word: string;
  entries: readonly DictionaryEntry[];
}

interface EntryProps {
  entry: DictionaryEntry;
  /** Whether the headword differs from the printed word. */
  hasHeadword: boolean;
  /** Whether the entry's reading distinguishes it from another entry. */
  hasReading: boolean;
}

function Entry({ entry, hasHeadword, hasReading }: EntryProps): ReactElement {
  const { headword, reading, partOfSpeech, definitions } = entry;
  return (
    <Column gap="sm" role="listitem">
      <Row isWrapping>
        <Tag label={partOfSpeech} />
        {hasHeadword && (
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
          {definitions.length > 1 && (
            <AppText tone="secondaryText" style={{ fontVariant: ['tabular-nums'] }}>
              {index + 1}.
            </AppText>
          )}
          <AppText style={{ flex: 1 }}>{definition}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function Definitions({ word, entries }: DefinitionsProps): ReactElement {
  if (entries.length === 0) return <NoticeBanner icon="book" message="Not in offline dictionary" />;

  const hasHeadword = ({ headword }: DictionaryEntry): boolean =>
    getWordKey(headword) !== getWordKey(word);
  const hasReading = new Set(entries.map((entry) => entry.reading)).size > 1;
  return (
    <Column gap="lg" role="list">
      {entries.map((entry, index) => (
        <Entry key={index} entry={entry} hasHeadword={hasHeadword(entry)} hasReading={hasReading} />
      ))}
    </Column>
  );
}
