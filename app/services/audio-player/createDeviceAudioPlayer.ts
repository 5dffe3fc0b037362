import type { AudioSession } from '../audio-session/createAudioSession';
import type { AudioPlayer } from './AudioPlayer';
import type { RecordingPart } from './createPartCursor';
import { createPlayback } from './createPlayback';
import { loadPlayer, releasePlayer } from './nativePlayer';

/** Loads one file at a time for its duration, and omits files with no samples. */
async function measureParts(uris: readonly string[]): Promise<RecordingPart[]> {
  const parts: RecordingPart[] = [];
  for (const uri of uris) {
    const player = await loadPlayer(uri);
    const startSec = parts.at(-1)?.endSec ?? 0;
    if (player.duration > 0) parts.push({ uri, startSec, endSec: startSec + player.duration });
    releasePlayer(player);
  }
  return parts;
}

export function createDeviceAudioPlayer(audioSession: AudioSession): AudioPlayer {
  return {
    loadRecording: async (uris, onStatus) => {
      const parts = await measureParts(uris);
      if (parts.length === 0) throw new Error(`None of the ${uris.length} uris contains audio`);
      return createPlayback(parts, audioSession, onStatus);
    },
  };
}
