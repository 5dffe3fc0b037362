import type { AudioSession } from '../audio-session/createAudioSession';
import { createDeferred, type Deferred } from '../promises/createDeferred';
import { createLocaleCatalog } from './createLocaleCatalog';
import { createRecording } from './createRecording';
import { createRunExecutor } from './createRunExecutor';
import { listenUntilEnd } from './listenUntilEnd';
import { getPermission, requestPermission } from './permissions';
import type {
  Recognition,
  RecognitionEndReason,
  RecognitionOptions,
  SpeechRecognizer,
} from './SpeechRecognizer';
import { subscribeToInterruptions } from './subscribeToInterruptions';

/** Creates the on-device recogniser. Create only one: it aborts runs that it did not start. */
export function createDeviceRecognizer(audioSession: AudioSession): SpeechRecognizer {
  const { getAvailability, downloadLanguage, isLocaleInstalled } = createLocaleCatalog();
  const executeRun = createRunExecutor();
  let lastEndRequest: Deferred<RecognitionEndReason> | null = null;

  /** Resolves to the recording's URIs, once `endRequest` is resolved and the microphone closed. */
  async function recognizeSpeech(
    { locale, shouldRecord, onEvent }: RecognitionOptions,
    endRequest: Deferred<RecognitionEndReason>,
  ): Promise<string[]> {
    const recording = createRecording(shouldRecord);
    try {
      const isInstalled = await Promise.race([isLocaleInstalled(locale), endRequest.promise]);
      if (!isInstalled) endRequest.resolve('unavailable');
      await listenUntilEnd({ locale, executeRun, recording, endRequest, onEvent });
    } catch {
      endRequest.resolve('failed');
    }
    return recording.finish();
  }

  function startRecognition(options: RecognitionOptions): Recognition {
    const endRequest = createDeferred<RecognitionEndReason>();
    lastEndRequest?.resolve('interrupted');
    lastEndRequest = endRequest;
    const unsubscribe = subscribeToInterruptions(() => endRequest.resolve('interrupted'));

    void audioSession
      .runWithMicrophone(() => recognizeSpeech(options, endRequest))
      .then(async (recordingUris) => {
        unsubscribe();
        options.onEvent({ type: 'ended', reason: await endRequest.promise, recordingUris });
      });
    return { stop: () => endRequest.resolve('stopped') };
  }

  return { getPermission, requestPermission, getAvailability, downloadLanguage, startRecognition };
}
