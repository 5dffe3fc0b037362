/**
 * A scripted `expo-audio` player, modelled on its Swift and Kotlin source.
 *
 *   jest.mock('expo-audio', () => require('<path>/expoAudio'));
 *
 * Call `nativeAudio.reset()` before each test. Playback moves only with `advancePlayback`.
 */
import { Platform } from 'react-native';

import { createEmitter } from './createEmitter';

function createInitialState() {
  return {
    /** Returns the duration of a file, or undefined if the file is unreadable. */
    getDurationSec: (_uri: string): number | undefined => 10,
    /** While false, a new player neither loads nor fails. */
    respondsToLoad: true,
    /** The players that have not been released. */
    players: [],
  };
}

export const nativeAudio = {
  ...createInitialState(),
  getPlayingPlayer: () => nativeAudio.players.find((player) => player.playing),
  /** Plays for `elapsedSec`, or to the end of the current file if that is sooner. */
  advancePlayback(elapsedSec: number) {
    nativeAudio.getPlayingPlayer()?.advance(elapsedSec);
  },
  reset() {
    Object.assign(nativeAudio, createInitialState());
  },
};

export function createAudioPlayer({ uri }, options) {
  const { addListener, emit } = createEmitter();
  // ExoPlayer resumes by itself on a seek after the end, unless it was paused.
  let playsWhenReady = false;

  function emitStatus(overrides = {}) {
    const { isLoaded, duration, currentTime, playing } = player;
    const status = { isLoaded, duration, currentTime, playing, didJustFinish: false, error: null };
    Promise.resolve().then(() => emit('playbackStatusUpdate', { ...status, ...overrides }));
  }

  function updateState(state) {
    if (!nativeAudio.players.includes(player)) throw new Error(`The player of ${uri} is released`);
    Object.assign(player, state);
    emitStatus();
  }

  function setPlaying(playing: boolean) {
    playsWhenReady = playing && Platform.OS === 'android';
    updateState({ playing });
  }

  function loadFile() {
    const duration = nativeAudio.getDurationSec(uri);
    if (duration === undefined) emitStatus({ error: 'Source error' });
    else updateState({ isLoaded: true, duration });
  }

  const player = {
    uri,
    options,
    isLoaded: false,
    duration: 0,
    currentTime: 0,
    playing: false,
    addListener,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seekTo: async (currentTime: number) =>
      updateState({ currentTime, playing: player.playing || playsWhenReady }),
    advance(elapsedSec: number) {
      const currentTime = Math.min(player.currentTime + elapsedSec, player.duration);
      updateState({ currentTime, playing: currentTime < player.duration });
      if (!player.playing) emitStatus({ didJustFinish: true });
    },
    remove: () => {},
    release() {
      nativeAudio.players = nativeAudio.players.filter((other) => other !== player);
    },
  };
  nativeAudio.players.push(player);
  if (nativeAudio.respondsToLoad) Promise.resolve().then(loadFile);
  return player;
}
