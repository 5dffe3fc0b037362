import { useEffect, useState } from 'react';

import type { Playback, PlaybackStatus } from '../services/audio-player/AudioPlayer';
import { useAppContext } from './AppContext';

type RecordingState =
  { kind: 'loading' } | { kind: 'missing' } | { kind: 'ready'; playback: Playback };

/** Loads a session's recording for as long as the component is mounted. */
export function useRecordingPlayback(paths: readonly string[]): {
  recording: RecordingState;
  status: PlaybackStatus;
} {
  const { audioPlayer, fileStorage } = useAppContext().services;
  const [recording, setRecording] = useState<RecordingState>({ kind: 'loading' });
  const [status, setStatus] = useState<PlaybackStatus>({ isPlaying: false, positionSec: 0 });

  useEffect(() => {
    const loading = audioPlayer
      .loadRecording(paths.map(fileStorage.getUri), setStatus)
      .catch(() => null);
    void loading.then((playback) =>
      setRecording(playback ? { kind: 'ready', playback } : { kind: 'missing' }),
    );
    return () => void loading.then((playback) => playback?.release());
  }, [audioPlayer, fileStorage, paths]);

  return { recording, status };
}
