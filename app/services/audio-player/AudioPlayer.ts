export interface PlaybackStatus {
  isPlaying: boolean;
  positionSec: number;
}

export interface Playback {
  durationSec: number;
  /** Starts again from 0 after the end. */
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  release: () => void;
}

export interface AudioPlayer {
  /** Loads the files at `uris` as one paused recording. Rejects if one is missing or unreadable. */
  loadRecording: (
    uris: readonly string[],
    onStatus: (status: PlaybackStatus) => void,
  ) => Promise<Playback>;
}
