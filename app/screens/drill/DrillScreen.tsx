import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PendingPage } from '../../components/PendingPage';
import type { MissedWord } from '../../domain/sessions/session';
import type { ScreenProps } from '../../navigators/routes';
import { useAppContext } from '../../stores/AppContext';
import { createDrillStore } from '../../stores/drill/createDrillStore';
import { useDrillWords } from '../../stores/drill/useDrillWords';
import { DrillSummary } from './DrillSummary';
import { DrillWordStep } from './DrillWordStep';

function Drill({ words }: { words: readonly MissedWord[] }): ReactElement {
  const context = useAppContext();
  const [store] = useState(() => createDrillStore(context, words));
  const wordIndex = useStore(store, (state) => state.wordIndex);
  const correctWordIndexes = useStore(store, (state) => state.correctWordIndexes);
  const missedWord = words[wordIndex];

  useFocusEffect(useCallback(() => store.getState().stopAttempt, [store]));

  if (!missedWord) return <DrillSummary words={words} correctWordIndexes={correctWordIndexes} />;
  return (
    <DrillWordStep
      store={store}
      missedWord={missedWord}
      wordIndex={wordIndex}
      wordCount={words.length}
    />
  );
}

export function DrillScreen({ route }: ScreenProps<'Drill'>): ReactElement {
  const query = useDrillWords(route.params.words);
  return query.data ? <Drill words={query.data} /> : <PendingPage query={query} />;
}
