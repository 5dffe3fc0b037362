import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppStateListener } from '../../components/useAppStateListener';
import type { Passage } from '../../domain/passages/passage';
import { useAppNavigation } from '../../navigators/routes';
import { useAppContext } from '../../stores/AppContext';
import { createPractice, type Practice } from '../../stores/practice/createPractice';

const KEEP_AWAKE_TAG = 'practice';

function useKeepAwakeWhile(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    // Both calls reject if Android has no current activity, which is harmless.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  }, [isActive]);
}

/** Creates the practice of `passage`, and ties it to the screen's life cycle. */
export function usePractice(passage: Passage): Practice {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [practice] = useState(() => createPractice(context, passage));
  const phase = useStore(practice.store, (state) => state.phase);

  useKeepAwakeWhile(phase.kind === 'playing' || phase.kind === 'listening');
  useAppStateListener('background', practice.pausePlayback);
  useFocusEffect(useCallback(() => practice.leavePractice, [practice]));

  useEffect(() => {
    if (phase.kind !== 'completed' || !navigation.isFocused()) return;
    const origin = phase.wasInterrupted ? 'interruptedReading' : 'reading';
    navigation.replace('Result', { sessionId: phase.sessionId, origin });
  }, [navigation, phase]);

  return practice;
}
