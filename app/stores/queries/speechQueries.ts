import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { Language } from '../../domain/text/language';
import type {
  PermissionStatus,
  RecognizerAvailability,
} from '../../services/speech-recognizer/SpeechRecognizer';
import type { VoiceStatus } from '../../services/speech-synthesizer/SpeechSynthesizer';
import { useAppContext, type AppContext } from '../AppContext';
import { useSettings } from '../settingsStore';

const SPEECH_KEY = 'speech';

/** Each status is undefined while it loads. */
export interface SpeechSupport {
  permission: PermissionStatus | undefined;
  availability: RecognizerAvailability | undefined;
  voiceStatus: VoiceStatus | undefined;
  refreshSupport: () => void;
}

/** Asks the device again, for example after the learner has been in its Settings. */
export function refreshSpeechSupport({ queryClient }: AppContext): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SPEECH_KEY] });
}

export function useSpeechSupport(language: Language): SpeechSupport {
  const context = useAppContext();
  const { recognizer, synthesizer } = context.services;
  const { accent } = useSettings().settings;
  const permission = useQuery({
    queryKey: [SPEECH_KEY, 'permission'],
    queryFn: () => recognizer.getPermission(),
  });
  const availability = useQuery({
    queryKey: [SPEECH_KEY, 'recognizer', language, accent],
    queryFn: () => recognizer.getAvailability(language, accent),
  });
  const voiceStatus = useQuery({
    queryKey: [SPEECH_KEY, 'voice', language, accent],
    queryFn: () => synthesizer.getVoiceStatus(language, accent),
  });
  return {
    permission: permission.data,
    availability: availability.data,
    voiceStatus: voiceStatus.data,
    refreshSupport: () => void refreshSpeechSupport(context),
  };
}

export function isReadingBlocked({ permission, availability }: SpeechSupport): boolean {
  return permission === 'denied' || availability?.kind === 'unavailable';
}

export function useLanguageDownload(
  language: Language,
): UseMutationResult<'requested' | 'failed', Error, void> {
  const context = useAppContext();
  const { accent } = useSettings().settings;
  return useMutation({
    mutationFn: () => context.services.recognizer.downloadLanguage(language, accent),
    onSettled: () => refreshSpeechSupport(context),
  });
}
