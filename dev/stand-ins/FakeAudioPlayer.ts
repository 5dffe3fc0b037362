import type {
  AudioPlayer,
  Playback,
  PlaybackStatus,
} from '../../app/services/audio-player/AudioPlayer';

const DURATION_SEC = 31;

/** A silent player whose position advances once a second. */
export class FakeAudioPlayer implements AudioPlayer {
  loadRecording(
    uris: readonly string[],
    onStatus: (status: PlaybackStatus) => void,
  ): Promise<Playback> {
    if (uris.includes('')) return Promise.reject(new Error('A file in uris does not exist.'));
    let positionSec = 0;
    let timer: ReturnType<typeof setInterval> | undefined;

    function seekTo(newPositionSec: number): void {
      positionSec = newPositionSec;
      if (positionSec >= DURATION_SEC) stopTimer();
      onStatus({ isPlaying: timer !== undefined, positionSec });
    }

    function stopTimer(): void {
      clearInterval(timer);
      timer = undefined;
    }

    return Promise.resolve({
      durationSec: DURATION_SEC,
      play: () => {
        timer ??= setInterval(() => seekTo(positionSec + 1), 1000);
        seekTo(positionSec % DURATION_SEC);
      },
      pause: () => {
        stopTimer();
        seekTo(positionSec);
      },
      seekTo,
      release: stopTimer,
    });
  }
}
