import { createAudioPlayer, type AudioPlayer as NativePlayer } from 'expo-audio';

import { createDeferred } from '../promises/createDeferred';
import { waitForFirst } from '../promises/waitForFirst';

const LOAD_TIMEOUT_MS = 5_000;
const STATUS_INTERVAL_MS = 100;

export function releasePlayer(player: NativePlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** Resolves to a paused player whose duration is known. Rejects if `uri` cannot be loaded. */
export async function loadPlayer(uri: string): Promise<NativePlayer> {
  // By default, pausing deactivates the iOS session 100 ms later, which would stop a recognition.
  const player = createAudioPlayer(
    { uri },
    { keepAudioSessionActive: true, updateInterval: STATUS_INTERVAL_MS },
  );
  const loadError = createDeferred<string | null>();
  const subscription = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
    if (error || isLoaded) loadError.resolve(error ?? null);
  });
  if (player.isLoaded) loadError.resolve(null);

  const error = await waitForFirst([loadError.promise], LOAD_TIMEOUT_MS);
  subscription.remove();
  if (error === null) return player;
  releasePlayer(player);
  throw new Error(`Cannot load the audio file at uri ${uri}: ${error}`);
}
