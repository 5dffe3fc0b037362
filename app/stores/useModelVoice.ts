import { useCallback, useEffect, useRef } from 'react';

import type { Language } from '../domain/text/language';
import { useAppContext } from './AppContext';
import { speakText } from './speakText';

/** Returns a function that speaks a short text. Unmounting stops the speech that it started. */
export function useModelVoice(): (text: string, language: Language, rate?: number) => void {
  const context = useAppContext();
  const utteranceCount = useRef(0);

  useEffect(
    () => () => {
      if (utteranceCount.current > 0) context.services.synthesizer.stop();
    },
    [context],
  );

  return useCallback(
    (text, language, rate) => {
      utteranceCount.current += 1;
      void speakText(context, text, language, { rate }).then(() => (utteranceCount.current -= 1));
    },
    [context],
  );
}
