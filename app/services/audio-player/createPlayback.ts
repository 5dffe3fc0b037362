import { Mutex } from 'async-mutex';
import type { AudioStatus } from 'expo-audio';

import { clamp } from '../../domain/utils/clamp';
import type { AudioSession } from '../audio-session/createAudioSession';
import type { Playback, PlaybackStatus } from './AudioPlayer';
import { createPartCursor, type RecordingPart } from './createPartCursor';

/** Creates the controls that play `parts` in sequence as one recording. */
export function createPlayback(
  parts: readonly RecordingPart[],
  audioSession: AudioSession,
  onStatus: (status: PlaybackStatus) => void,
): Playback {
  const durationSec = parts.at(-1)?.endSec ?? 0;
  const cursor = createPartCursor(parts, handleNativeStatus);
  const cursorMutex = new Mutex();
  let status: PlaybackStatus = { isPlaying: false, positionSec: 0 };
  // Unlike `status.isPlaying`, this stays true when the native player stops at the end of a part.
  let isPlayRequested = false;
  let isReleased = false;

  function setStatus(nextStatus: PlaybackStatus): void {
    status = nextStatus;
    if (!isReleased) onStatus(status);
  }

  async function applyStatus(): Promise<void> {
    const player = await cursor.moveTo(status.positionSec);
    if (!status.isPlaying) return;
    audioSession.preparePlayback();
    player.play();
  }

  function requestStatus(nextStatus: PlaybackStatus): void {
    if (isReleased) return;
    isPlayRequested = nextStatus.isPlaying;
    setStatus(nextStatus);
    if (!status.isPlaying) cursor.pause();
    // While a slider is dragged, only the latest request is applied.
    cursorMutex
      .runExclusive(async () => {
        if (status === nextStatus) await applyStatus();
      })
      .catch(() => setStatus({ ...status, isPlaying: false }));
  }

  function moveTo(positionSec: number, isPlaying: boolean): void {
    const clampedSec = clamp(positionSec, 0, durationSec);
    requestStatus({ isPlaying: isPlaying && clampedSec < durationSec, positionSec: clampedSec });
  }

  function handleNativeStatus(native: AudioStatus, part: RecordingPart): void {
    // During a seek, the native player still reports its previous position.
    if (cursorMutex.isLocked()) return;
    if (native.didJustFinish) return moveTo(part.endSec, isPlayRequested);
    const positionSec = Math.min(part.startSec + native.currentTime, part.endSec);
    // A status that follows the end can be a few milliseconds short of it.
    if (status.positionSec < durationSec) setStatus({ isPlaying: native.playing, positionSec });
  }

  function release(): void {
    isReleased = true;
    status = { ...status, isPlaying: false };
    cursor.pause();
    void cursorMutex.runExclusive(cursor.release);
  }

  return {
    durationSec,
    play: () => moveTo(status.positionSec < durationSec ? status.positionSec : 0, true),
    pause: () => moveTo(status.positionSec, false),
    seekTo: (positionSec) => moveTo(positionSec, status.isPlaying),
    release,
  };
}
