import type { AudioPlayer as NativePlayer, AudioStatus } from 'expo-audio';

import { loadPlayer, releasePlayer } from './nativePlayer';

/** One file of a recording, with its times in the whole recording. */
export interface RecordingPart {
  uri: string;
  startSec: number;
  endSec: number;
}

interface PartCursor {
  /** Resolves to the player of the part at `positionSec`, paused if that part was not loaded. */
  moveTo: (positionSec: number) => Promise<NativePlayer>;
  pause: () => void;
  release: () => void;
}

/**
 * Keeps only the current part loaded, because a recording can have dozens of parts and a phone has
 * few decoders. Calls must not overlap.
 */
export function createPartCursor(
  parts: readonly RecordingPart[],
  onStatus: (status: AudioStatus, part: RecordingPart) => void,
): PartCursor {
  let current: { part: RecordingPart; player: NativePlayer; unsubscribe: () => void } | null = null;

  function release(): void {
    if (!current) return;
    current.unsubscribe();
    releasePlayer(current.player);
    current = null;
  }

  async function moveTo(positionSec: number): Promise<NativePlayer> {
    const part = parts.find(({ endSec }) => positionSec < endSec) ?? parts.at(-1);
    if (!part) throw new Error('Cannot seek because parts is empty');
    if (current?.part !== part) {
      release();
      const player = await loadPlayer(part.uri);
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        onStatus(status, part),
      );
      current = { part, player, unsubscribe: () => subscription.remove() };
    }
    const { player } = current;
    // Without tolerances of 0, iOS can seek to any nearby time.
    await player.seekTo(positionSec - part.startSec, 0, 0);
    return player;
  }

  return { moveTo, pause: () => current?.player.pause(), release };
}
